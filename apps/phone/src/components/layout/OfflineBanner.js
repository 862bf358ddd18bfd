import { useToast } from '../../context/ToastContext';
import useConnectionCheck from '../../hooks/useConnectionCheck';
import useOnline from '../../hooks/useOnline';
import Banner from './Banner';

export default function OfflineBanner() {
  const checkConnection = useConnectionCheck();
  const showToast = useToast();
  if (useOnline()) return null;

  const retryConnection = async () => {
    if (!await checkConnection()) showToast('Still no connection.', { isError: true });
  };
  return <Banner icon="cloud-offline-outline" title="Offline" retryLabel="Retry connection" onRetry={retryConnection} />;
}
