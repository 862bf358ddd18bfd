const shared = {
  'import/extensions': ['error', 'ignorePackages', {
    pathGroupOverrides: [{ pattern: '{@teeward/**,@*/*/*,vitest/*,node:*/*}', action: 'ignore' }],
  }],
  'import/no-cycle': ['error', { ignoreExternal: true }],
  'import/prefer-default-export': 'off',
  // Locks and money move in a fixed order, which takes sequential awaits in plain loops.
  'no-await-in-loop': 'off',
  'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
  'no-console': 'error',
};

// Server areas from top to bottom. An area imports its own layer or a lower one.
const layers = [
  ['checkout', 'chat', 'safety', 'admin', 'audit'],
  ['events', 'shop', 'academy', 'match'],
  ['payments', 'holds', 'messages', 'notifications', 'auth'],
  ['people'],
  ['photos', 'places'],
];
const folders = (areas) => areas.map((area) => `apps/api/services/${area}`);
const downwardOnly = layers.slice(1).map((areas, index) => ({
  target: folders(areas),
  from: folders(layers.slice(0, index + 1).flat()),
  message: 'Server areas import only downward.',
}));

const tooling = ['dev/**', 'tests/**', 'benchmarks/**', '**/tests/**', '**/__tests__/**', '**/*.config.{js,cjs}'];

module.exports = {
  root: true,
  ignorePatterns: ['build/', '.data/', 'apps/phone/android/', 'apps/phone/ios/', '!.eslintrc*.cjs'],
  extends: ['airbnb-base'],
  env: { node: true, es2022: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  settings: { 'import/resolver': { exports: {}, node: {} } },
  rules: {
    ...shared,
    'import/no-restricted-paths': ['error', {
      basePath: __dirname,
      zones: [
        { target: ['apps', 'packages'], from: 'dev', message: 'Shipped source works without dev/.' },
        ...downwardOnly,
      ],
    }],
  },
  overrides: [
    {
      files: ['apps/phone/**', 'dev/preview/src/**'],
      extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime'],
      parserOptions: { ecmaVersion: 'latest' },
      settings: { 'import/resolver': { exports: {}, node: {} } },
      rules: {
        ...shared,
        'import/extensions': ['error', 'never', { json: 'always', png: 'always', cjs: 'always' }],
        'no-use-before-define': ['error', { variables: false }],
        'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
        'react/jsx-props-no-spreading': 'off',
        // React 19 ignores propTypes and defaultProps.
        'react/prop-types': 'off',
        'react/require-default-props': 'off',
      },
    },
    { files: ['apps/phone/{App,index}.js', 'apps/phone/src/**', 'packages/rules/src/**'], extends: ['./.eslintrc.hermes.cjs'] },
    { files: ['benchmarks/phone/inPage.js', 'dev/panel/**', 'dev/preview/src/**', 'tests/**'], env: { browser: true } },
    // Screens are required on first use, which keeps them out of start-up.
    { files: ['apps/phone/src/navigation/**'], rules: { 'global-require': 'off' } },
    // Alerts stand in for the system share sheet, maps app and settings.
    { files: ['dev/preview/src/device/**'], rules: { 'no-alert': 'off' } },
    { files: ['apps/phone/__tests__/**'], env: { jest: true } },
    {
      files: tooling,
      rules: {
        'no-console': 'off',
        'import/no-relative-packages': 'off',
        'import/no-restricted-paths': 'off',
        'import/no-extraneous-dependencies': ['error', { devDependencies: true }],
      },
    },
    {
      // dev/preview/package.json only marks Metro's project root.
      files: ['dev/preview/**'],
      rules: { 'import/no-extraneous-dependencies': ['error', { packageDir: __dirname }] },
    },
  ],
};
