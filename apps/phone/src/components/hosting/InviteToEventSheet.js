import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, Sheet } from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import { EVENTS_KEY } from '../../services/eventsService';
import { listInvitableEvents } from '../../services/hostingService';
import { getFirstName } from '../../utils/golfers';
import { joinWithDots } from '../../utils/text';
import { formatVenueTime } from '../../utils/venueTime';
import QueryFallback from '../layout/QueryFallback';
import InviteOption from './InviteOption';
import useAllPages from './useAllPages';
import useSendInvites from './useSendInvites';

function OpenInviteToEventSheet({ golfer, onClose }) {
  const navigation = useNavigation();
  const [checkedId, setCheckedId] = useState(null);
  const query = usePagedQuery([...EVENTS_KEY, 'invitable', golfer.id], 'events', (api, cursor) => listInvitableEvents(api, golfer.id, cursor));
  useAllPages(query);
  const send = useSendInvites(onClose);

  const events = query.data ?? [];
  const hasSelection = events.some(({ id, canInvite }) => canInvite && id === checkedId);
  const openEditor = () => {
    onClose();
    navigation.navigate('EventEditor', {});
  };
  const prompt = events.some(({ canInvite }) => canInvite) ? 'Choose an event' : 'No other event to offer';
  const sendButton = (
    <Button
      requiresNetwork
      title={hasSelection ? 'Send invite' : prompt}
      disabled={!hasSelection}
      busy={send.isPending}
      onPress={() => send.mutate({ eventId: checkedId, toUserIds: [golfer.id] })}
    />
  );

  return (
    <Sheet tall title={`Invite ${getFirstName(golfer.displayName)}`} footer={events.length > 0 && sendButton} onClose={onClose}>
      {!query.data && <QueryFallback query={query} skeleton={{ height: 44 }} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="golf-outline"
          title="Nothing to invite them to yet"
          body="You can invite friends to any event you host or join."
          action={{ title: 'Create an event', onPress: openEditor }}
        />
      )}
      {events.map((event) => (
        <InviteOption
          key={event.id}
          option={event}
          role="radio"
          icon="golf-outline"
          title={event.title}
          subtitle={joinWithDots(formatVenueTime(event.startsAt), event.spotsLeft === 0 && 'Full')}
          isSelected={event.id === checkedId}
          onPress={() => setCheckedId(event.id)}
        />
      ))}
    </Sheet>
  );
}

/** Invites the connection `golfer` to one event that the viewer hosts or is going to. */
export default function InviteToEventSheet({ visible, ...props }) {
  return visible ? <OpenInviteToEventSheet {...props} /> : null;
}
