import { View } from 'react-native';
import {
  Avatar, Column, makeStyles, radii, Row, Text,
} from '../../design-system';
import EmptySeat from './EmptySeat';

const AVATAR_SIZE = 28;
const MAX_CIRCLES = 4;

/** Overlapping circles: the first players, a count of the rest, then open seats. */
export default function PlayerStack({ event }) {
  const styles = useStyles();
  const unlistedCount = event.goingCount - event.players.length;
  const usedCircleCount = event.players.length + (unlistedCount > 0 ? 1 : 0);
  const openSeatCount = event.status === 'open' ? Math.min(event.spotsLeft, MAX_CIRCLES - usedCircleCount) : 0;
  return (
    <Row gap="none" aria-hidden style={styles.stack}>
      {event.players.map((player) => (
        <View key={player.id} style={styles.outline}>
          <Avatar golfer={player} size={AVATAR_SIZE} />
        </View>
      ))}
      {unlistedCount > 0 && (
        <View style={styles.outline}>
          <Column align="center" justify="center" style={styles.count}>
            <Text variant="tag" color="primary" allowFontScaling={false}>{`+${unlistedCount}`}</Text>
          </Column>
        </View>
      )}
      {Array.from({ length: openSeatCount }, (_seat, index) => (
        <View key={index} style={styles.outline}><EmptySeat size={AVATAR_SIZE} icon="add" /></View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { paddingLeft: 5 },
  outline: {
    marginLeft: -7, padding: 2, borderRadius: radii.round, backgroundColor: colors.surface,
  },
  count: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    paddingHorizontal: 3,
    borderRadius: radii.round,
    backgroundColor: colors.primarySoft,
  },
}));
