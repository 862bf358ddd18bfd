import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { areaScreens, tabs } from './areas';
import { legalScreens } from './areas/signedOut';

const getPaths = (screens) => Object.fromEntries(
  screens.filter((screen) => screen.path).map(({ name, path }) => [name, path]),
);

const config = {
  initialRouteName: 'Home',
  screens: {
    Home: { screens: getPaths(tabs) },
    ...getPaths([...areaScreens, ...legalScreens]),
  },
};

/** Returns React Navigation's `linking`. A URL received while signed out opens after sign-in. */
export default function useLinking() {
  const pendingUrl = useRef(null);
  const urlListener = useRef(null);

  useEffect(() => {
    pendingUrl.current = Linking.getInitialURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (urlListener.current) urlListener.current(url);
      else pendingUrl.current = url;
    });
    return () => subscription.remove();
  }, []);

  return useMemo(() => ({
    prefixes: ['teeward://'],
    config,
    getInitialURL: async () => {
      const url = pendingUrl.current;
      pendingUrl.current = null;
      return url;
    },
    subscribe: (listener) => {
      urlListener.current = listener;
      return () => { urlListener.current = null; };
    },
  }), []);
}
