import { onlineManager } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import useOnline from '../../hooks/useOnline';
import Banner from './Banner';

export default function OfflineBanner() {
  const { network } = useDevice();
  const showToast = useToast();
  if (useOnline()) return null;

  const checkConnection = async () => {
    if (await network.check()) onlineManager.setOnline(true);
    else showToast('Still no connection.', { isError: true });
  };
  return <Banner icon="cloud-offline-outline" title="Offline" retryLabel="Retry connection" onRetry={checkConnection} />;
}
