import { useDevice } from '../context/DeviceContext';
import useCachedState from './useCachedState';
import useNotificationPermission from './useNotificationPermission';

/**
 * Returns `promptForNotifications`, which requests the permission once per sign-in. Call it after
 * an action that leads to notifications, so that the user can tell why the system dialog appears.
 */
export default function useNotificationPrompt() {
  const { notifications } = useDevice();
  const { refetch: refetchPermission } = useNotificationPermission();
  const [hasPrompted, setHasPrompted] = useCachedState('hasPromptedForNotifications', false, { persist: 'always' });
  return () => {
    if (hasPrompted) return;
    setHasPrompted(true);
    notifications.requestPermission().then(() => refetchPermission());
  };
}
