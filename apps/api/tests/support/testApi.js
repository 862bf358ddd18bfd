import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  afterAll, beforeAll, beforeEach, inject,
} from 'vitest';
import { after } from '@teeward/rules/time';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../../dev/databases.js';
import createGateway, { USUAL_BEHAVIOUR } from '../../../../dev/stand-ins/gateway.js';
import sweep from '../../jobs/sweep.js';
import { drainQueues } from '../../jobs/workers.js';
import readConfig from '../../lib/config.js';
import createLogger from '../../lib/logger.js';
import startApi from '../../runtime.js';
import sendOwedRefunds from '../../services/payments/payments.sendOwedRefunds.service.js';
import { openSocket } from './recordingSocket.js';
import {
  blockGolfer, connectGolfers, createGolfer, createSignedInAccount,
} from './golfers.js';
import createHttpClient from './httpClient.js';
import { REQUIRED_SETTINGS } from './settings.js';

/** Stands still until moved, so that a test can sit a millisecond either side of a deadline. */
const createStillClock = () => {
  let now = new Date('2030-05-01T15:00:00Z');
  return {
    now: () => now,
    set: (instant) => { now = new Date(instant); },
    advance: (ms) => { now = after(now, ms); },
  };
};

const addSocketFactory = ({ url }, account) => (
  { ...account, socket: () => openSocket(url, account.accessToken) }
);

/**
 * Starts the real API on a new database for one test file. Nothing runs in the background: the
 * sweep and the queues run when a test calls `advance` or `mailsTo`.
 */
export default function useTestApi({ gateway = createGateway(), config, log = createLogger('error') } = {}) {
  const databaseUrl = scratchDatabaseUrl('test');
  const clock = createStillClock();
  const mails = [];
  const mailer = {
    async send(mail) {
      mails.push(mail);
      return true;
    },
  };

  const api = {
    clock,
    gateway,
    account: async () => addSocketFactory(api, await createSignedInAccount(api)),
    golfer: async (overrides) => addSocketFactory(api, await createGolfer(api, overrides)),
    golfers: (length, overrides) => (
      Promise.all(Array.from({ length }, () => api.golfer(overrides)))
    ),
    connect: (one, other) => connectGolfers(api, one, other),
    block: (blocker, blocked) => blockGolfer(api, blocker, blocked),
    /** Moves the clock, sweeps, and tries every owed refund and queued mail once. */
    advance: async (ms = 0) => {
      clock.advance(ms);
      await sweep(api.ctx);
      await sendOwedRefunds(api.ctx);
      await drainQueues(api.ctx);
    },
    mailsTo: async (email) => {
      await drainQueues(api.ctx);
      return mails.filter(({ to }) => to === email);
    },
  };

  beforeAll(async () => {
    await createDatabase(databaseUrl, { templateUrl: inject('templateUrl') });
    const settings = readConfig({
      DATABASE_URL: databaseUrl,
      ...REQUIRED_SETTINGS,
      DATABASE_POOL_SIZE: '10',
      RATE_LIMIT_FACTOR: '1000',
      PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'teeward-photos-')),
    });
    const { ctx, port, stop } = await startApi({
      config: { ...settings, passwordCost: 4, ...config }, clock, mailer, gateway, log,
    });
    const url = `http://127.0.0.1:${port}`;
    Object.assign(api, {
      ctx, stop, url, db: ctx.db, anonymous: createHttpClient(url),
    });
  });

  beforeEach(async () => { await gateway?.behave(USUAL_BEHAVIOUR); });

  afterAll(async () => {
    await api.stop();
    await rm(api.ctx.config.photoDir, { recursive: true });
    await dropDatabase(databaseUrl);
  });

  return api;
}
