import { useState } from 'react';
import Announcements from '../../components/events/Announcements';
import DeclineInviteSheet from '../../components/events/DeclineInviteSheet';
import EventActionBar from '../../components/events/EventActionBar';
import EventFacts from '../../components/events/EventFacts';
import EventHeaderActions from '../../components/events/EventHeaderActions';
import EventHeading from '../../components/events/EventHeading';
import EventNotices from '../../components/events/EventNotices';
import EventOptions from '../../components/events/EventOptions';
import LeaveSheet from '../../components/events/LeaveSheet';
import SeatsCard from '../../components/events/SeatsCard';
import useEventWatch from '../../components/events/useEventWatch';
import VenueSheet from '../../components/events/VenueSheet';
import InviteSheet from '../../components/hosting/InviteSheet';
import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import MapPreview from '../../components/map/MapPreview';
import { Notice, Text } from '../../design-system';
import useEventQuery from '../../components/events/useEventQuery';

function EventDetail({ event, query }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openVenueSheet = () => setOpenSheet('venue');
  const openInviteSheet = () => setOpenSheet('invite');
  const openLeaveSheet = () => setOpenSheet('leave');
  const isActive = event.status === 'open' || event.status === 'full';

  return (
    <>
      <Body query={query}>
        <EventHeading event={event} />
        <EventNotices event={event} />
        <EventFacts event={event} onOpenMap={openVenueSheet} />
        <Announcements announcements={event.announcements} />
        <SeatsCard event={event} onInvite={openInviteSheet} />
        {!query.isPlaceholderData && (
          <>
            {event.description ? <Text selectable>{event.description}</Text> : null}
            {isActive && event.refundTerms ? <Notice icon="shield-checkmark">{event.refundTerms}</Notice> : null}
            <MapPreview point={event} icon="map-outline" title="Open the map" onPress={openVenueSheet} />
            <EventOptions event={event} onInvite={openInviteSheet} onLeave={openLeaveSheet} />
          </>
        )}
      </Body>
      <EventActionBar
        event={event}
        onInvite={openInviteSheet}
        onLeave={openLeaveSheet}
        onDecline={() => setOpenSheet('decline')}
      />
      <VenueSheet event={event} visible={openSheet === 'venue'} onClose={closeSheet} />
      <InviteSheet event={event} visible={openSheet === 'invite'} onClose={closeSheet} />
      {openSheet === 'decline' && <DeclineInviteSheet event={event} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveSheet event={event} onClose={closeSheet} />}
    </>
  );
}

export default function EventScreen({ route }) {
  const { id } = route.params;
  const query = useEventQuery(id);
  useEventWatch(id);
  const hasDetail = query.data && !query.isPlaceholderData && query.error?.code !== 'not_found';
  return (
    <Screen actions={hasDetail && <EventHeaderActions event={query.data} />}>
      <QueryBoundary query={query} skeleton={{ rows: 3, height: 160 }}>
        {(event) => <EventDetail key={event.id} event={event} query={query} />}
      </QueryBoundary>
    </Screen>
  );
}
