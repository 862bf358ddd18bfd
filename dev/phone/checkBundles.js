// Builds both release bundles, compiles them to Hermes bytecode, and fails if either includes dev/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import findDevSources from './findDevSources.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const REACT_NATIVE_CLI = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_BY_OS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_BY_OS[process.platform]);

function buildBundle(platform, bundlePath) {
  execFileSync(process.execPath, [
    REACT_NATIVE_CLI, 'bundle', '--platform', platform, '--entry-file', 'index.js',
    // Gradle and Xcode also skip minification when the target is Hermes.
    '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`,
    '--assets-dest', path.join(OUTPUT_DIRECTORY, platform),
  ], {
    cwd: path.join(ROOT_DIRECTORY, 'apps/phone'),
    env: { TEEWARD_API_URL: 'https://api.teeward.example', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBundle(bundlePath, bytecodePath) {
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

const formatFileSize = (filePath) => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  console.log(`${platform}: bundling…`);
  buildBundle(platform, bundlePath);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = findDevSources(sources);
  if (devSources.length > 0) {
    console.error(`${platform}: the release bundle includes files from dev/:\n${devSources.join('\n')}`);
    process.exit(1);
  }

  compileBundle(bundlePath, bytecodePath);
  console.log(`${platform}: ${sources.length} modules, none from dev/; ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`);
}
