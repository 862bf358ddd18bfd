import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import useBottomInset from '../../src/components/layout/useBottomInset';

const INSETS = { top: 47, bottom: 34 };

// Android emits no "will" events.
const emitKeyboardEvent = (change) => act(() => {
  DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, {});
});

const renderInset = (tabBarHeight) => renderHook(useBottomInset, {
  wrapper: ({ children }) => (
    <SafeAreaInsetsContext value={INSETS}>
      <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
    </SafeAreaInsetsContext>
  ),
}).result;

describe('useBottomInset', () => {
  it('should be 0 above the tab bar', () => {
    expect(renderInset(83).current).toBe(0);
  });

  it('should be 0 only while the keyboard is open', () => {
    const inset = renderInset();
    emitKeyboardEvent('Show');
    expect(inset.current).toBe(0);
    emitKeyboardEvent('Hide');
    expect(inset.current).toBe(34);
  });
});
