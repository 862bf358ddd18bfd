import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, inject } from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import createHttpClient from '../../../apps/api/tests/support/httpClient.js';
import startDevApi from '../../api/devApi.js';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../databases.js';

const START_TIMEOUT = 3 * MINUTE;

/** Runs the dev API on its own database for the enclosing suite. */
export default function useDevApi({ seed = false } = {}) {
  const databaseUrl = scratchDatabaseUrl('test');
  const api = { databaseUrl };

  const startServer = async () => {
    const server = await startDevApi({
      databaseUrl, seed, port: 0, rateLimitFactor: 1000, logLevel: 'error',
    });
    Object.assign(api, server, createHttpClient(server.url));
  };

  api.restart = async () => {
    await api.stop();
    await startServer();
  };

  beforeAll(async () => {
    await createDatabase(databaseUrl, { templateUrl: inject('templateUrl') });
    await startServer();
  }, START_TIMEOUT);

  afterAll(async () => {
    await api.stop();
    await rm(api.ctx.config.photoDir, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  });

  return api;
}
