import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../../dev/databases.js';
import createLogger from '../../lib/logger.js';
import migrate from '../../lib/migrate.js';

/** Migrates one database for the run. Each test file works in a copy of it. */
export default async function setup(project) {
  const url = scratchDatabaseUrl('test');
  await createDatabase(url);
  await migrate(url, createLogger('error'));
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
