module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    require.resolve('./babel.apiUrl'),
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
