import { POSITION_MAX_AGE_MS, POSITION_TIMEOUT_MS } from '@teeward/rules/device/limits';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { PERMISSIONS } from 'react-native-permissions';
import requestPermission from './requestPermission';

const COARSE_POSITION_OPTIONS = {
  accuracy: { ios: 'kilometer', android: 'balanced' },
  timeout: POSITION_TIMEOUT_MS,
  maximumAge: POSITION_MAX_AGE_MS,
  // Requests a position even if the user declines Android's "improve accuracy" dialog.
  forceRequestLocation: true,
};

async function getCurrentPosition() {
  const status = await requestPermission({
    ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  });
  if (status !== 'granted') return { status };

  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status, lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      COARSE_POSITION_OPTIONS,
    );
  });
}

export default { getCurrentPosition };
