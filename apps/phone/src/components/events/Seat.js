import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar, Column, makeStyles, spacing, Text, Touchable,
} from '../../design-system';
import EmptySeat from './EmptySeat';

const AVATAR_SIZE = 52;
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.2;

/**
 * One cell of the seat grid: the avatar of `golfer`, or an empty seat with `icon`. With `onPress`
 * a button covers the cell, and screen readers read its `label` instead of the abbreviated text.
 */
export default function Seat({
  golfer, icon, title, captions = [], label, onPress,
}) {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS;
  return (
    <View style={[styles.seat, { width: hasLargeText ? '50%' : '25%' }]}>
      <Column align="center" aria-hidden={Boolean(onPress)}>
        {golfer
          ? <Avatar golfer={golfer} size={AVATAR_SIZE} />
          : <EmptySeat icon={icon} size={AVATAR_SIZE} />}
        <Text variant="label" numberOfLines={1} style={styles.title}>{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted" numberOfLines={1} style={styles.caption}>{caption}</Text>
        ))}
      </Column>
      {onPress && (
        <Touchable label={label} style={StyleSheet.absoluteFill} onPress={onPress}>
          {({ pressed }) => pressed && <View style={styles.pressedOverlay} />}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  seat: { marginBottom: spacing.md },
  title: { marginTop: spacing.xs },
  // Leaves a gap between two "Intermediate" captions on a 320 pt screen.
  caption: { fontSize: 11, letterSpacing: -0.3 },
  pressedOverlay: { flex: 1, opacity: 0.4, backgroundColor: colors.surface },
}));
