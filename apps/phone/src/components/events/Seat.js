import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar, spacing, Text, Touchable,
} from '../../design-system';
import EmptySeat from './EmptySeat';

const AVATAR_SIZE = 52;
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.2;

/**
 * One cell of the seat grid: the avatar of `golfer`, or an empty seat with `icon`. With `onPress`
 * the circle is a button, and screen readers read its `label` instead of the text below it.
 */
export default function Seat({
  golfer, icon, title, captions = [], label, onPress,
}) {
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS;
  const circle = golfer
    ? <Avatar golfer={golfer} size={AVATAR_SIZE} />
    : <EmptySeat icon={icon} size={AVATAR_SIZE} />;
  return (
    <View style={[styles.seat, { width: hasLargeText ? '50%' : '25%' }]}>
      {onPress
        ? <Touchable label={label} style={styles.circle} onPress={onPress}>{circle}</Touchable>
        : <View style={styles.circle}>{circle}</View>}
      <View aria-hidden={Boolean(onPress)} style={styles.text}>
        <Text variant="label" center numberOfLines={1}>{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted" center numberOfLines={1} style={styles.caption}>{caption}</Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { marginBottom: spacing.md },
  // The touch target extends under the title.
  circle: { alignItems: 'center', paddingBottom: spacing.xl, marginBottom: -spacing.xl },
  text: { marginTop: spacing.xs, pointerEvents: 'none' },
  // Leaves a gap between two "Intermediate" captions on a 320 pt screen.
  caption: { fontSize: 11, letterSpacing: -0.3 },
});
