import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The events that KeyboardAvoidingView uses, so that both layout changes happen in one frame.
const [SHOW_EVENT, HIDE_EVENT] = Platform.OS === 'ios'
  ? ['keyboardWillShow', 'keyboardWillHide']
  : ['keyboardDidShow', 'keyboardDidHide'];

/** Returns the bottom safe-area inset, or 0 where the keyboard or the tab bar already covers it. */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isAboveTabBar || isKeyboardVisible ? 0 : bottom;
}
