import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Metro from 'metro';
import { ENTRY_FILE, metroConfig } from './metroConfig.js';

/** Writes the preview bundle to `outputFile`. A production bundle is minified, without warnings. */
export default async function buildBundle(outputFile, { isProduction = false } = {}) {
  const { code } = await Metro.runBuild(metroConfig, {
    entry: ENTRY_FILE, platform: 'web', dev: !isProduction, minify: isProduction,
  });
  await mkdir(path.dirname(outputFile), { recursive: true });
  await writeFile(outputFile, code);
}
