import { Platform } from 'react-native';
import nativeModules from './nativeModules';
import location from '../../src/device/location';

const { request } = nativeModules.RNPermissions;
const { getCurrentPosition } = nativeModules.RNFusedLocation;

describe('location.getCurrentPosition', () => {
  beforeEach(() => {
    request.mockResolvedValue('granted');
    getCurrentPosition.mockImplementation((_options, onSuccess) => {
      onSuccess({ coords: { latitude: 33.49, longitude: -111.93 } });
    });
  });

  it('should return the coordinates when permission is granted', async () => {
    expect(await location.getCurrentPosition()).toEqual({ status: 'granted', lat: 33.49, lng: -111.93 });
  });

  it('should request the narrowest location permission', async () => {
    await location.getCurrentPosition();
    expect(request).toHaveBeenCalledWith(Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }));
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('should map the permission result %s to %s', async (result, expectedStatus) => {
    request.mockResolvedValue(result);
    expect(await location.getCurrentPosition()).toEqual({ status: expectedStatus });
  });

  it.each([
    ['PERMISSION_DENIED', 'denied', 1],
    ['POSITION_UNAVAILABLE', 'unavailable', 2],
    ['TIMEOUT', 'unavailable', 3],
    ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable', 4],
    ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
    ['INTERNAL_ERROR', 'unavailable', -1],
  ])('should map the position error %s to %s', async (_name, expectedStatus, code) => {
    getCurrentPosition.mockImplementation((_options, _onSuccess, onError) => onError({ code }));
    expect(await location.getCurrentPosition()).toEqual({ status: expectedStatus });
  });
});
