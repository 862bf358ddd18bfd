import { useState } from 'react';
import { NEARBY_ALERTS_PER_EVENT } from '@teeward/rules/events/limits';
import { countOf } from '@teeward/rules/text';
import {
  Button, Card, ListRow, Notice,
} from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import { EVENTS_KEY } from '../../services/eventsService';
import { findPlayers } from '../../services/hostingService';

export default function FindPlayersCard({ event }) {
  const [alertedCount, setAlertedCount] = useState(null);
  const alert = useApiMutation(findPlayers, {
    invalidates: [EVENTS_KEY],
    onSuccess: (response) => setAlertedCount(response.alertedCount),
  });

  if (alertedCount > 0 && event.status === 'open') {
    return <Notice icon="checkmark-circle">{`We alerted ${countOf(alertedCount, 'golfer')} nearby. You'll hear as soon as someone joins.`}</Notice>;
  }
  if (!event.actions.findPlayers.allowed) return null;
  return (
    <Card>
      <ListRow
        icon="radio-outline"
        tone="flag"
        title={event.capacity === 4 && event.spotsLeft === 1 ? 'Find a fourth' : 'Find players'}
        subtitle={`Alert up to ${NEARBY_ALERTS_PER_EVENT} golfers nearby who fit and are free then. Once per event.`}
      />
      {alertedCount === 0 && <Notice tone="warning">Nobody nearby is free and within the limits. Invite friends, or try again later.</Notice>}
      <Button small requiresNetwork variant="soft" title="Alert nearby golfers" busy={alert.isPending} onPress={() => alert.mutate(event.id)} />
    </Card>
  );
}
