import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';

/** Returns the device's `share` and `links` methods, which show a toast instead of rejecting. */
export default function useExternalApps() {
  const { links, share } = useDevice();
  const showToast = useToast();
  const withErrorToast = (openApp, appName) => (argument) => openApp(argument).catch(() => {
    showToast(`We couldn't open ${appName} on this phone.`, { isError: true });
  });
  return {
    openLink: withErrorToast(links.open, 'a browser'),
    openMaps: withErrorToast(links.openMaps, 'a maps app'),
    openSettings: withErrorToast(links.openSettings, 'the settings'),
    shareText: withErrorToast(share.shareText, 'an app to share that'),
    shareFile: withErrorToast(share.shareFile, 'an app for that file'),
  };
}
