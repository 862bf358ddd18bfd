import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar, spacing, Text, Touchable,
} from '../../design-system';
import EmptySeat from './EmptySeat';

const AVATAR_SIZE = 52;
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.2;

/** One cell of the seat grid: the avatar of `golfer`, or an empty seat with `icon`. */
export default function Seat({
  golfer, icon, title, captions = [], onPress, ...props
}) {
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS;
  const seatStyle = [styles.seat, { width: hasLargeText ? '50%' : '25%' }];
  const content = (
    <>
      {golfer
        ? <Avatar golfer={golfer} size={AVATAR_SIZE} />
        : <EmptySeat icon={icon} size={AVATAR_SIZE} />}
      <Text variant="label" numberOfLines={1} style={styles.title}>{title}</Text>
      {captions.map((caption) => (
        <Text key={caption} variant="caption" color="muted" numberOfLines={1} style={styles.caption}>{caption}</Text>
      ))}
    </>
  );
  return onPress
    ? <Touchable style={seatStyle} onPress={onPress} {...props}>{content}</Touchable>
    : <View style={seatStyle}>{content}</View>;
}

const styles = StyleSheet.create({
  seat: { alignItems: 'center', marginBottom: spacing.md },
  title: { marginTop: spacing.xs },
  // Fits "Intermediate" into a quarter of a 320 pt screen.
  caption: { letterSpacing: -0.4 },
});
