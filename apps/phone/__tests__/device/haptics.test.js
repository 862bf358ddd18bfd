import nativeModules from './nativeModules';
import haptics from '../../src/device/haptics';

describe('haptics', () => {
  it.each([
    ['playTap', 'impactLight'],
    ['playSuccess', 'notificationSuccess'],
    ['playWarning', 'notificationWarning'],
  ])('should map %s to %s, subject to the system setting', (method, expectedType) => {
    haptics[method]();
    expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      expectedType,
      expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    );
  });
});
