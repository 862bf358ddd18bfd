import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
  direction: 'up',
  migrationsTable: 'migrations',
  // Nodes that start together migrate one at a time.
  advisoryLockMode: 'wait',
};

export default function migrate(databaseUrl, log) {
  return runner({ ...MIGRATION_OPTIONS, databaseUrl, log: (message) => log.debug(message) });
}
