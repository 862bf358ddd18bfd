import { useQueryClient } from '@tanstack/react-query';
import useApiMutation from '../../hooks/useApiMutation';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import { EVENTS_KEY, getEventKey } from '../../services/eventsService';

/** `useApiMutation` for a request that responds with `{ event }`, which is written to the cache. */
export default function useEventMutation(sendRequest, { onSuccess, onError }) {
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  return useApiMutation(sendRequest, {
    invalidates: [EVENTS_KEY],
    onSuccess: (response) => {
      queryClient.setQueryData(getEventKey(response.event.id), response.event);
      if (['going', 'requested', 'waitlisted'].includes(response.event.myState)) promptForNotifications();
      onSuccess(response);
    },
    onError,
  });
}
