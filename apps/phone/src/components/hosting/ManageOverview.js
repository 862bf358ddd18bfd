import { useNavigation } from '@react-navigation/native';
import {
  Button, Column, Notice, Row, Text,
} from '../../design-system';
import { joinWithDots } from '../../utils/text';
import { formatVenueTime } from '../../utils/venueTime';
import AttendanceCard from './AttendanceCard';
import FindPlayersCard from './FindPlayersCard';
import Takings from './Takings';

export default function ManageOverview({ event, takings, onAnnounce }) {
  const navigation = useNavigation();
  const { announce, edit } = event.actions;
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="title" role="heading">{event.title}</Text>
        <Text variant="small" color="muted">
          {joinWithDots(formatVenueTime(event.startsAt), event.venueName)}
        </Text>
      </Column>
      {event.cancelReason ? <Notice tone="danger">{`Cancelled: ${event.cancelReason}`}</Notice> : null}
      <AttendanceCard event={event}>
        {event.priceMinor > 0 && <Takings takings={takings} />}
      </AttendanceCard>
      {announce.allowed && (
        <Row>
          <Button grow small requiresNetwork variant="secondary" icon="megaphone-outline" title="Announce" onPress={onAnnounce} />
          {edit.allowed && (
            <Button grow small variant="secondary" icon="create-outline" title="Edit" onPress={() => navigation.navigate('EventEditor', { id: event.id })} />
          )}
        </Row>
      )}
      <FindPlayersCard event={event} />
    </Column>
  );
}
