import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useSocketEvent } from '../../context/SocketContext';
import useOpenSubject from '../../navigation/useOpenSubject';
import { NOTIFICATION_LIST_KEY, UNREAD_NOTIFICATIONS_KEY } from '../../services/notificationsService';
import { PROFILE_KEY } from '../../services/profileService';

export default function NotificationListener() {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const openSubject = useOpenSubject();

  useSocketEvent('notification:new', async ({ notification, muted }) => {
    queryClient.invalidateQueries({ queryKey: UNREAD_NOTIFICATIONS_KEY });
    queryClient.invalidateQueries({ queryKey: NOTIFICATION_LIST_KEY });
    // An admin's decision changes `isInstructor` or `isShop`.
    if (notification.kind === 'account') queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
    // `useEventReminders` has scheduled the same reminder on the device.
    if (notification.kind === 'reminder' && notification.subject?.type === 'event') return;
    if (!muted && await notifications.isAllowed()) await notifications.show(notification);
  });

  useEffect(() => notifications.onOpen(openSubject), [notifications, openSubject]);

  return null;
}
