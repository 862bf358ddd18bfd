import { Linking, Platform } from 'react-native';

const MAPS_SEARCH_URL = Platform.select({ ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' });

export default {
  open: (url) => Linking.openURL(url),
  openMaps: (query) => Linking.openURL(MAPS_SEARCH_URL + encodeURIComponent(query)),
  openSettings: () => Linking.openSettings(),
};
