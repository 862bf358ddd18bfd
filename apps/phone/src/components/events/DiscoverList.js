import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { MINUTE } from '@teeward/rules/time';
import useOnline from '../../hooks/useOnline';
import usePagedQuery from '../../hooks/usePagedQuery';
import { EVENT_LISTS_KEY, listEvents } from '../../services/eventsService';
import EventList from './EventList';

export default function DiscoverList({ params, toolbar, empty }) {
  const isDefaultSearch = Object.keys(params).length === 0;
  const isOnline = useOnline();
  const query = usePagedQuery(
    [...EVENT_LISTS_KEY, 'discover', params],
    'events',
    (api, cursor) => listEvents(api, { ...params, cursor }),
    {
      // A refetch requests every loaded page, so it waits until the list is visible again.
      subscribed: useIsFocused(),
      staleTime: MINUTE,
      // Offline, the previous rows would stay on screen as if they matched the new `params`.
      placeholderData: isOnline ? keepPreviousData : undefined,
      meta: { persist: isDefaultSearch ? 'always' : 'never' },
    },
  );
  return <EventList query={query} ListHeaderComponent={toolbar} empty={empty} />;
}
