import { useQueryClient } from '@tanstack/react-query';
import useApiQuery from '../../hooks/useApiQuery';
import { findCachedRow } from '../../hooks/usePagedQuery';
import { EVENT_LISTS_KEY, getEvent, getEventKey } from '../../services/eventsService';

/** While `isPlaceholderData`, `data` is the summary from a cached list, without `actions`. */
export default function useEventQuery(id) {
  const queryClient = useQueryClient();
  return useApiQuery(getEventKey(id), (api) => getEvent(api, id), {
    placeholderData: () => findCachedRow(queryClient, EVENT_LISTS_KEY, 'events', id),
  });
}
