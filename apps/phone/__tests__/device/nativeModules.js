import { NativeModules } from 'react-native';

const createModule = (...methodNames) => ({
  getConstants: () => ({}),
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
});

/**
 * Mocks of the native side only, so each library's own JavaScript and validation still run.
 * Import this file before the module under test.
 */
const nativeModules = {
  ImagePicker: createModule('launchCamera', 'launchImageLibrary'),
  NotifeeApiModule: createModule(
    'cancelAllNotifications',
    'cancelAllNotificationsWithIds',
    'cancelNotification',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotificationIds',
    'requestPermission',
  ),
  RNAsyncStorage: createModule('legacy_multiGet', 'legacy_multiRemove', 'legacy_multiSet'),
  RNCClipboard: createModule('getString', 'setString'),
  RNCDatePicker: createModule('dismiss', 'open'),
  RNCMaterialDatePicker: createModule(),
  RNCMaterialTimePicker: createModule(),
  RNCNetInfo: createModule('configure', 'getCurrentState'),
  RNCTimePicker: createModule('dismiss', 'open'),
  RNFusedLocation: createModule('getCurrentPosition'),
  RNHapticFeedback: createModule('trigger'),
  RNKeychainManager: createModule('getGenericPasswordForOptions', 'resetGenericPasswordForOptions', 'setGenericPasswordForOptions'),
  RNPermissions: createModule('request'),
  RNShare: createModule('isBase64File', 'open'),
};
nativeModules.NotifeeApiModule.ANDROID_API_LEVEL = 36;
Object.assign(NativeModules, nativeModules);

function resetNativeModules() {
  Object.values(nativeModules).flatMap(Object.values).filter(jest.isMockFunction)
    .forEach((method) => method.mockReset().mockResolvedValue());

  const { RNAsyncStorage, RNCNetInfo } = nativeModules;
  const items = new Map();
  RNAsyncStorage.legacy_multiGet.mockImplementation(async ([key]) => [[key, items.get(key)]]);
  RNAsyncStorage.legacy_multiSet.mockImplementation(async ([entry]) => items.set(...entry));
  RNAsyncStorage.legacy_multiRemove.mockImplementation(async ([key]) => items.delete(key));
  RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
}

resetNativeModules();
beforeEach(resetNativeModules);

export default nativeModules;
