import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { palettes } from './tokens';

/** Returns a hook for theme-dependent styles. `createStyles(colors)` runs once per scheme. */
export default function makeStyles(createStyles) {
  const sheets = {};
  return function useStyles() {
    const { scheme } = useTheme();
    sheets[scheme] ??= StyleSheet.create(createStyles(palettes[scheme]));
    return sheets[scheme];
  };
}
