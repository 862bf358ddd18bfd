import {
  createContext, useCallback, useContext, useEffect, useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND } from '@teeward/rules/time';
import Toast from '../components/layout/Toast';

const SHORT_DURATION = 3 * SECOND;
const LONG_DURATION = 8 * SECOND;

const ToastContext = createContext(null);

/**
 * Returns `showToast(message, { isError?, action?: { title, onPress } })`, which returns a function
 * that dismisses that toast.
 */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
  const [toastProps, setToastProps] = useState(null);
  // A timer can fire after a newer toast was set and before it has rendered.
  const dismissToast = useCallback((props) => (
    setToastProps((current) => (current === props ? null : current))
  ), []);
  const showToast = useCallback((message, options) => {
    const props = { message, ...options };
    setToastProps(props);
    return () => dismissToast(props);
  }, [dismissToast]);

  useEffect(() => {
    if (!toastProps) return undefined;
    AccessibilityInfo.announceForAccessibility(toastProps.message);
    const duration = toastProps.action || toastProps.isError ? LONG_DURATION : SHORT_DURATION;
    const timer = setTimeout(() => dismissToast(toastProps), duration);
    return () => clearTimeout(timer);
  }, [dismissToast, toastProps]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toastProps && <Toast {...toastProps} onDismiss={() => setToastProps(null)} />}
    </ToastContext>
  );
}
