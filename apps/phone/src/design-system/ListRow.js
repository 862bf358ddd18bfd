import { StyleSheet, View } from 'react-native';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import { MIN_TARGET, spacing } from './tokens';
import Touchable from './Touchable';

/** A row with an `icon` or a `leading` element, a title, a subtitle and a `trailing` element. */
export default function ListRow({
  icon, tone, leading, title, subtitle, trailing, onPress, chevron = Boolean(onPress), ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column grow>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? <Text variant="small" color="muted">{subtitle}</Text> : null}
      </Column>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return onPress
    ? <Touchable onPress={onPress} style={styles.row} {...props}>{content}</Touchable>
    : <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md,
  },
});
