import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';

/** `data` is whether notifications are allowed. It refetches on return from the system settings. */
export default function useNotificationPermission() {
  const { notifications } = useDevice();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.isAllowed(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: 'never' },
  });
}
