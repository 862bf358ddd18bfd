import { useNavigation } from '@react-navigation/native';
import { formatHandicap } from '@teeward/rules/golfers/handicap';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button, Card, Row, spacing, Text,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import { describeSkill, getFirstName } from '../../utils/golfers';
import GroupFit from './GroupFit';
import Seat from './Seat';
import SpotsTag from './SpotsTag';

const COLLAPSED_SEAT_COUNT = 12;
const SEATS_PER_ROW = 4;

const repeatSeat = (count, seat) => (
  Array.from({ length: count }, (_seat, index) => ({ ...seat, key: `${seat.title}:${index}` }))
);

/** Returns Seat props for the guests and hidden players, then the held and open seats. */
const listOtherSeats = (event, openSeatProps) => {
  const guests = event.guests ?? [];
  const takenSeats = [
    ...guests.map((displayName, index) => ({
      key: `guest:${index}`, golfer: { displayName }, title: getFirstName(displayName), captions: ['Guest'],
    })),
    ...repeatSeat(event.goingCount - event.players.length - guests.length, { title: 'Taken', icon: 'person' }),
  ];
  if (event.status !== 'open') return takenSeats;
  const cellsLeftInRow = SEATS_PER_ROW - ((event.capacity - event.spotsLeft) % SEATS_PER_ROW);
  return [
    ...takenSeats,
    ...repeatSeat(event.capacity - event.goingCount - event.spotsLeft, { title: 'Held', icon: 'timer-outline' }),
    ...repeatSeat(Math.min(event.spotsLeft, cellsLeftInRow), { title: 'Open', icon: 'person-outline', ...openSeatProps }),
  ];
};

export default function SeatsCard({ event, onInvite }) {
  const navigation = useNavigation();
  const me = useMe();
  const [isExpanded, setIsExpanded] = useState(false);

  const toPlayerSeat = (player) => ({
    key: player.id,
    golfer: player,
    title: player.id === me.id ? 'You' : getFirstName(player.displayName),
    captions: [player.handicap === null ? 'No handicap' : formatHandicap(player.handicap), LEVELS[player.level]],
    label: `${player.displayName}, ${describeSkill(player)}`,
    onPress: () => (player.id === me.id ? navigation.navigate('Profile') : navigation.navigate('Golfer', { id: player.id })),
  });
  const openSeatProps = event.actions?.invite.allowed
    && { icon: 'add', label: 'Open seat: ask a friend', onPress: onInvite };
  const seats = [...event.players.map(toPlayerSeat), ...listOtherSeats(event, openSeatProps)];
  const visibleSeats = isExpanded ? seats : seats.slice(0, COLLAPSED_SEAT_COUNT);

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="subheading" role="heading" aria-live="polite">{`${event.goingCount} of ${event.capacity} going`}</Text>
        <SpotsTag event={event} />
      </Row>
      <Row wrap gap="none" align="flex-start" style={styles.grid}>
        {visibleSeats.map(({ key, ...seat }) => <Seat key={key} {...seat} />)}
      </Row>
      {event.goingCount > COLLAPSED_SEAT_COUNT && (
        <Button small variant="link" title={isExpanded ? 'Show fewer' : `Show all ${event.goingCount} players`} onPress={() => setIsExpanded(!isExpanded)} />
      )}
      {event.fit && <GroupFit fit={event.fit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md, marginBottom: -spacing.md },
});
