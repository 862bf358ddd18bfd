import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAuth } from '../../context/AuthContext';
import useOnline from '../../hooks/useOnline';
import { markNotificationsRead, NOTIFICATION_LIST_KEY, UNREAD_NOTIFICATIONS_KEY } from '../../services/notificationsService';

/** Marks the inbox read up to `newestNotification` while the screen is focused and online. */
export default function useMarkNotificationsRead(newestNotification) {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  // Not `useApiMutation`: an error here needs no toast, and overlapping calls must not be dropped.
  const { mutate } = useMutation({
    mutationFn: (upToId) => markNotificationsRead(api, upToId),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATIONS_KEY });
      // Without a refetch, the rows keep their "New" tag until the next visit.
      queryClient.invalidateQueries({ queryKey: NOTIFICATION_LIST_KEY, refetchType: 'none' });
    },
  });

  const unreadId = newestNotification?.read === false ? newestNotification.id : null;
  useEffect(() => {
    if (unreadId && isFocused && isOnline) mutate(unreadId);
  }, [isFocused, isOnline, mutate, unreadId]);
}
