import { useIsFocused } from '@react-navigation/native';
import { MY_EVENT_LISTS } from '@teeward/rules/events/labels';
import { useState } from 'react';
import { ChipGroup } from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import { EVENT_LISTS_KEY, listOwnEvents } from '../../services/eventsService';
import EventList from './EventList';

const EMPTY_STATES = {
  upcoming: { title: 'Nothing coming up', body: 'Events that you join, host or are invited to show here.' },
  hosting: { title: "You aren't hosting anything", body: 'Got a tee time? Tap Create and fill it.' },
  going: { title: "You haven't joined an event", body: 'Find a round with an open seat near you.' },
  invited: { title: 'No invitations', body: 'Invitations from your connections show here.' },
  requested: { title: 'No requests waiting', body: "When you ask to join a private event, it waits here for the host's answer." },
  waitlisted: { title: "You aren't on a waitlist", body: 'When an event is full, you can queue for the next free seat.' },
  past: { title: 'No past events', body: 'Events show here once they end or are cancelled.' },
};

export default function MyEvents({ onDiscover }) {
  const [state, setState] = useState(null);
  const query = usePagedQuery(
    [...EVENT_LISTS_KEY, 'mine', state],
    'events',
    (api, cursor) => listOwnEvents(api, { state, cursor }),
    { subscribed: useIsFocused(), meta: state ? undefined : { persist: 'always' } },
  );
  return (
    <EventList
      query={query}
      ListHeaderComponent={<ChipGroup scroll label="Your events" anyTitle="All upcoming" options={MY_EVENT_LISTS} value={state} onChange={setState} />}
      empty={{ icon: 'calendar-outline', ...EMPTY_STATES[state ?? 'upcoming'], action: { title: 'Discover events', onPress: onDiscover } }}
    />
  );
}
