import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export default function migrate(databaseUrl, log) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    // Nodes that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
}
