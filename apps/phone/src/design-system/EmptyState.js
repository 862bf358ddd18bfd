import { StyleSheet } from 'react-native';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';
import { spacing } from './tokens';

/** `action` holds the Button props for the next step. */
export default function EmptyState({
  icon, tone, title, body, action,
}) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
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
  text: { alignSelf: 'stretch' },
});
