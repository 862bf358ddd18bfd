import { act, renderHook, screen } from '@testing-library/react-native';
import { DeviceContext } from '../src/context/DeviceContext';
import { ThemeProvider } from '../src/context/ThemeContext';
import { ToastProvider, useToast } from '../src/context/ToastContext';
import createTestDevice from './support/testDevice';

const device = createTestDevice();

function Providers({ children }) {
  return (
    <DeviceContext value={device}>
      <ThemeProvider><ToastProvider>{children}</ToastProvider></ThemeProvider>
    </DeviceContext>
  );
}

describe('Toast', () => {
  it('should not be dismissed by the timer of the toast that it replaces', () => {
    jest.useFakeTimers();
    const showToast = renderHook(useToast, { wrapper: Providers }).result.current;
    act(() => { showToast('Saved'); });

    act(() => {
      showToast('Not sent', { isError: true });
      jest.advanceTimersByTime(3000);
    });

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});
