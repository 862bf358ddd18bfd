import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import ScreenErrorBoundary from '../components/layout/ScreenErrorBoundary';
import { useTheme } from '../context/ThemeContext';
import { SheetProvider } from '../design-system';

const Stack = createNativeStackNavigator();

// Editors animate like modals but are stack cards: a native modal would cover sheets and toasts.
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

/** A navigation container with one stack of `screens`. `children` render next to the navigator. */
export default function ScreenStack({ screens, linking, children }) {
  const { colors, scheme } = useTheme();
  const theme = useMemo(() => ({
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...colors, card: colors.surface, border: colors.line, notification: colors.flag,
    },
  }), [colors, scheme]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={ScreenErrorBoundary}>
          {screens.map(({ name, load, isEditor }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={() => load().default}
              options={isEditor ? EDITOR_OPTIONS : undefined}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
