import { parseArgs } from 'node:util';
import { devDatabaseUrl } from '../databases.js';

/** Returns the `startDevApi` options that the command line and the environment specify. */
export default function readDevApiOptions() {
  const { env } = process;
  const { values } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
  return {
    databaseUrl: devDatabaseUrl(),
    port: env.PORT,
    host: env.HOST || '127.0.0.1',
    seed: !values['no-seed'],
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    logLevel: env.LOG_LEVEL || undefined,
    settings: env,
    onProgress: (step) => console.log(`${step}…`),
  };
}
