import { onlineManager } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';

/** Returns `checkConnection`, which probes the API immediately and resolves to `isOnline`. */
export default function useConnectionCheck() {
  const { network } = useDevice();
  return async () => {
    const isOnline = await network.check();
    if (isOnline) onlineManager.setOnline(true);
    return isOnline;
  };
}
