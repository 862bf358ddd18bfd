const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root holds the hoisted modules and the shared rules.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Metro's cache key omits environment variables, so a build could reuse another build's URL.
  cacheVersion: `api:${process.env.TEEWARD_API_URL ?? ''}`,
});
