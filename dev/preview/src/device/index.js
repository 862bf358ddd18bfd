import datePicker from './datePicker';
import keychain from './keychain';
import location from './location';
import network from './network';
import notifications from './notifications';
import photoPicker from './photoPicker';
import share from './share';

const skipHaptic = () => {};

/** Browser implementations of the interface in `apps/phone/src/device/index.js`. */
export default {
  appearance: {
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
  },
  clipboard: {
    copy: (text) => navigator.clipboard.writeText(text),
    paste: () => navigator.clipboard.readText(),
  },
  datePicker,
  haptics: { playTap: skipHaptic, playSuccess: skipHaptic, playWarning: skipHaptic },
  keychain,
  links: {
    open: async (url) => { window.open(url, '_blank', 'noopener'); },
    openMaps: async (query) => window.alert(`A phone opens its maps app with:\n${query}`),
    openSettings: async () => window.alert("A phone opens Teeward's settings. Here, use the browser's site settings."),
  },
  location,
  network,
  notifications,
  photoPicker,
  share,
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
};
