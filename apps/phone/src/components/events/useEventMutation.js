import { useQueryClient } from '@tanstack/react-query';
import useApiMutation from '../../hooks/useApiMutation';
import { EVENTS_KEY, getEventKey } from '../../services/eventsService';

/** `useApiMutation` for a request that responds with `{ event }`, which is written to the cache. */
export default function useEventMutation(sendRequest, { onSuccess, onError }) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    invalidates: [EVENTS_KEY],
    onSuccess: (response) => {
      queryClient.setQueryData(getEventKey(response.event.id), response.event);
      onSuccess(response);
    },
    onError,
  });
}
