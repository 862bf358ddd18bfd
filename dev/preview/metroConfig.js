import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

const PREVIEW_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const ROOT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

export const ENTRY_FILE = 'src/index.js';

// The only resolver rule: react-native-web is the renderer. The entry point injects the stand-ins.
const resolveRequest = (context, moduleName, platform) => context.resolveRequest(
  { ...context, preferNativePlatform: false },
  moduleName === 'react-native' ? 'react-native-web' : moduleName,
  platform,
);

export const metroConfig = mergeConfig(getDefaultConfig(PREVIEW_DIRECTORY), {
  watchFolders: ['dev/preview', 'apps/phone', 'packages', 'node_modules']
    .map((name) => path.join(ROOT_DIRECTORY, name)),
  // Build errors reach the caller as a rejection or an HTTP 500; progress output is not needed.
  reporter: { update: () => {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // 'react-native' selects the builds that Metro can load: obscenity's ESM wrapper throws.
    unstable_conditionNames: ['browser', 'react-native'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    publicPath: '/assets/?unstable_path=.',
  },
});
