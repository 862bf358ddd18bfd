import { StyleSheet, View } from 'react-native';
import {
  Avatar, spacing, Text, Touchable,
} from '../../design-system';
import EmptySeat from './EmptySeat';

const AVATAR_SIZE = 52;

/** One cell of the seat grid: the avatar of `golfer`, or an empty seat with `icon`. */
export default function Seat({
  golfer, icon, title, captions = [], onPress, ...props
}) {
  const content = (
    <>
      {golfer
        ? <Avatar golfer={golfer} size={AVATAR_SIZE} />
        : <EmptySeat icon={icon} size={AVATAR_SIZE} />}
      <Text variant="label" numberOfLines={1} style={styles.title}>{title}</Text>
      {captions.map((caption) => <Text key={caption} variant="caption" color="muted" numberOfLines={1}>{caption}</Text>)}
    </>
  );
  return onPress
    ? <Touchable style={styles.seat} onPress={onPress} {...props}>{content}</Touchable>
    : <View style={styles.seat}>{content}</View>;
}

const styles = StyleSheet.create({
  // `minWidth` fits "Intermediate", so a 320 pt screen has three columns instead of four.
  seat: { width: '25%', minWidth: 76, alignItems: 'center' },
  title: { marginTop: spacing.xs },
});
