import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { SECOND } from '@teeward/rules/time';
import useOnline from '../../hooks/useOnline';
import usePagedQuery from '../../hooks/usePagedQuery';
import { EVENT_LISTS_KEY, listEvents } from '../../services/eventsService';
import EventList from './EventList';

// A refetch requests every loaded page, so a longer list is refetched less often.
const STALE_TIME_PER_PAGE = 5 * SECOND;

export default function DiscoverList({ params, toolbar, empty }) {
  const isDefaultSearch = Object.keys(params).length === 0;
  const isOnline = useOnline();
  const query = usePagedQuery(
    [...EVENT_LISTS_KEY, 'discover', params],
    'events',
    (api, cursor) => listEvents(api, { ...params, cursor }),
    {
      subscribed: useIsFocused(),
      staleTime: ({ state }) => (state.data?.pages.length ?? 1) * STALE_TIME_PER_PAGE,
      // Offline, the previous rows would stay on screen as if they matched the new `params`.
      placeholderData: isOnline ? keepPreviousData : undefined,
      meta: { persist: isDefaultSearch ? 'always' : 'never' },
    },
  );
  return <EventList query={query} ListHeaderComponent={toolbar} empty={empty} />;
}
