import {
  ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE,
} from 'react-native-keychain';
import storage from './storage';

const SERVICE = 'com.teeward.app.credentials';

// The iOS Keychain survives an uninstall and storage does not, so this key detects a reinstall.
const INSTALL_MARKER_KEY = 'keychain.installMarker';

async function clear() {
  await storage.removeItem(INSTALL_MARKER_KEY);
  await resetGenericPassword({ service: SERVICE });
}

async function save(credentials) {
  const result = await setGenericPassword('credentials', JSON.stringify(credentials), {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`setGenericPassword returned false for service ${SERVICE}.`);
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

async function readCredentials() {
  if (!await storage.getItem(INSTALL_MARKER_KEY)) {
    await resetGenericPassword({ service: SERVICE });
    return null;
  }
  const entry = await getGenericPassword({ service: SERVICE });
  return entry ? JSON.parse(entry.password) : null;
}

// Android's Keystore can invalidate its key. The only recovery is to sign in again.
const load = () => readCredentials().catch(() => null);

export default { load, save, clear };
