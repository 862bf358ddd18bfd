import { systemClock } from '../lib/clock.js';
import readConfig from '../lib/config.js';
import { createDb, createPool } from '../lib/database.js';
import createLogger from '../lib/logger.js';
import migrate from '../lib/migrate.js';

/** Runs `command(ctx)` with the server's settings and prints its result. An error exits with 1. */
export default async function runCommand(command) {
  let pool;
  try {
    const config = readConfig(process.env);
    const log = createLogger('error');
    await migrate(config.databaseUrl, log);
    pool = createPool(config.databaseUrl, 1, log);
    const output = await command({
      config, log, clock: systemClock, db: createDb(pool),
    });
    process.stdout.write(`${output}\n`);
  } catch (error) {
    process.stderr.write(`${error.message || error.code}\n`);
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}
