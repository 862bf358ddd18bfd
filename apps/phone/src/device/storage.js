// The default instance is the only one that the library excludes from iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

export default {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
