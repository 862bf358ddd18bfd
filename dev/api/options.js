import { parseArgs } from 'node:util';
import { devDatabaseUrl } from '../databases.js';

/** What `npm run dev` and `npm run dev:api` hand to startDevApi. */
export default function optionsFromCommandLine() {
  const { env } = process;
  const { values } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
  return {
    databaseUrl: devDatabaseUrl(),
    port: env.PORT,
    host: env.HOST || undefined,
    seed: !values['no-seed'],
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    logLevel: env.LOG_LEVEL || undefined,
    settings: env,
    onProgress: (step) => console.log(`${step}…`),
  };
}
