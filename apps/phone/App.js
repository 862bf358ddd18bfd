import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthProvider } from './src/context/AuthContext';
import CacheProvider from './src/context/CacheProvider';
import { DeviceContext } from './src/context/DeviceContext';
import { ServerContext } from './src/context/ServerContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import RootNavigator from './src/navigation/RootNavigator';
import useLinking from './src/navigation/useLinking';

/** The entry point injects `device` (native modules) and `server` (HTTP client and socket). */
export default function App({ device, server }) {
  const linking = useLinking();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <ServerContext value={server}>
            <ThemeProvider>
              <AuthProvider>
                <ToastProvider>
                  <CacheProvider>
                    <RootNavigator linking={linking} />
                  </CacheProvider>
                </ToastProvider>
              </AuthProvider>
            </ThemeProvider>
          </ServerContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
