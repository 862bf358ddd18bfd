import {
  createContext, useContext, useEffect, useMemo, useState,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { palettes } from '../design-system/tokens';
import { useDevice } from './DeviceContext';

const STORAGE_KEY = 'teeward.theme';

const ThemeContext = createContext(null);

/** `preference` is 'system', 'light' or 'dark'; `scheme` is the resolved 'light' or 'dark'. */
export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }) {
  const { appearance, storage } = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState('system');

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then((stored) => stored && setPreference(stored));
  }, [storage]);

  useEffect(() => { appearance.setColorScheme(preference); }, [appearance, preference]);

  const theme = useMemo(() => {
    const scheme = preference in palettes ? preference : systemScheme;
    const savePreference = (next) => {
      setPreference(next);
      storage.setItem(STORAGE_KEY, next);
    };
    return {
      scheme, colors: palettes[scheme], preference, savePreference,
    };
  }, [preference, storage, systemScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
