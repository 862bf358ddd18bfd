import { Appearance } from 'react-native';

export default {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
