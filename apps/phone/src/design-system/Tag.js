import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import { radii, spacing, tones } from './tokens';

/** Wrap a Tag in a Row; a Column would stretch it to full width. */
export default function Tag({
  title, icon, tone = 'primary', style,
}) {
  const { colors } = useTheme();
  const [background, foreground] = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="tag" color={foreground}>{title}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
