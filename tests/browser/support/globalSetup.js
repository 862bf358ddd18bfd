import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createLogger from '../../../apps/api/lib/logger.js';
import migrate from '../../../apps/api/lib/migrate.js';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../dev/databases.js';
import buildBundle from '../../../dev/preview/buildBundle.js';

/** Builds the preview bundle and migrates a template database, once for all workers. */
export default async function setUpBrowserTests() {
  const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'teeward-preview-'));
  const bundleFile = path.join(bundleDirectory, 'bundle.js');
  await buildBundle(bundleFile);

  const templateUrl = scratchDatabaseUrl('browser');
  await createDatabase(templateUrl);
  await migrate(templateUrl, createLogger('error'));

  process.env.PREVIEW_BUNDLE_FILE = bundleFile;
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => Promise.all([dropDatabase(templateUrl), rm(bundleDirectory, { recursive: true })]);
}
