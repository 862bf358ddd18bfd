import { StyleSheet, useWindowDimensions } from 'react-native';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';
import { spacing } from './tokens';

// In a shorter window the full size would put the action under a tab's floating button.
const MIN_FULL_SIZE_HEIGHT = 650;

/** `action` holds the Button props for the next step. */
export default function EmptyState({
  icon, tone, title, body, action,
}) {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <Column gap="lg" align="center" style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" role="heading" center>{title}</Text>
        {body ? <Text color="muted" center>{body}</Text> : null}
      </Column>
      {action ? <Button variant="soft" {...action} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  compact: { paddingVertical: spacing.md, gap: spacing.md },
  text: { alignSelf: 'stretch' },
});
