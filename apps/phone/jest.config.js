const path = require('node:path');

// These packages ship ES modules or JSX, so Babel has to transform them.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*', '@react-navigation', '@gorhom', '@notifee', '@shopify', 'uuid', 'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  rootDir: path.resolve(__dirname, '../..'),
  roots: [__dirname],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['**/__tests__/**/*.test.js'],
  resolver: path.join(__dirname, '__tests__/support/resolver.js'),
  setupFilesAfterEnv: [path.join(__dirname, '__tests__/support/setup.js')],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', {
      configFile: path.join(__dirname, 'babel.config.js'),
      // Metro implements `import()` itself, so the app's Babel config leaves it untransformed.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run also transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
