import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { startWorkers } from '../../apps/api/jobs/workers.js';
import readConfig from '../../apps/api/lib/config.js';
import { createDb, createPool } from '../../apps/api/lib/database.js';
import createLogger from '../../apps/api/lib/logger.js';
import createSmtpMailer from '../../apps/api/lib/mailer.js';
import startApi from '../../apps/api/runtime.js';
import { createDatabase, devDatabaseUrl } from '../databases.js';
import { formatUrl } from '../ports.js';
import seedOnce from '../seed/seedOnce.js';
import createGateway from '../stand-ins/gateway.js';
import devRoutes from './dev.routes.js';
import startInbox from './inbox.js';
import { LOOPBACK_ORIGIN } from './loopback.js';
import startMovableClock from './movableClock.js';
import openStore from './store.js';

// The clock listens on one of these, and the seed holds its lock on another.
const STAND_IN_POOL_SIZE = 4;
const PASSWORD_COST = 4;
const PREFLIGHT_CACHE_SECONDS = 7200;

const allowPreview = cors({
  origin: LOOPBACK_ORIGIN, exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SECONDS,
});

const getPhotoDirectory = (databaseUrl) => (
  fileURLToPath(new URL(`../../.data/photos${new URL(databaseUrl).pathname}`, import.meta.url))
);

/** Every request, including /health, awaits `ready`, so that none reads a partial seed. */
const createAppWrapper = (standIns, ready) => (app, ctx) => {
  const devApp = express().use('/dev', devRoutes(ctx, standIns));
  devApp.request.ctx = ctx;
  return (req, res) => allowPreview(req, res, async () => {
    await ready;
    // The preview shifts its own clock by this offset.
    res.setHeader('Dev-Clock-Offset-Ms', ctx.clock.offsetMs());
    if (req.url.startsWith('/dev/')) devApp(req, res, () => app(req, res));
    else app(req, res);
  });
};

/**
 * The real API with a local inbox, the stand-in gateway, a movable clock and the /dev routes.
 * `settings` are further server settings, such as CURRENCY. `onProgress` receives each step.
 */
export default async function startDevApi({
  databaseUrl = devDatabaseUrl(), port, host = '127.0.0.1', seed = true, rateLimitFactor,
  logLevel = 'warn', settings = {}, onProgress = () => {},
} = {}) {
  const stopCallbacks = [];
  const stop = async () => {
    while (stopCallbacks.length > 0) await stopCallbacks.pop()();
  };
  const createConfig = (secret, smtpUrl) => readConfig({
    MAIL_FROM: 'Teeward <hello@teeward.example>',
    ...settings,
    PUBLIC_URL: settings.PUBLIC_URL || formatUrl(host, port),
    DATABASE_URL: databaseUrl,
    PHOTO_DIR: getPhotoDirectory(databaseUrl),
    JWT_SECRET: secret,
    SMTP_URL: smtpUrl,
    HOST: host,
    PORT: port?.toString(),
    RATE_LIMIT_FACTOR: rateLimitFactor?.toString(),
    LOG_LEVEL: logLevel,
  });

  try {
    const freshSecret = randomBytes(32).toString('hex');
    // Validates the settings before any resource is created.
    const log = createLogger(createConfig(freshSecret, 'smtp://127.0.0.1').logLevel);

    onProgress('Preparing the database');
    await createDatabase(databaseUrl);
    const db = createDb(createPool(databaseUrl, STAND_IN_POOL_SIZE, log));
    stopCallbacks.push(() => db.connection.end());
    const store = await openStore({ db, log });
    const clock = await startMovableClock({ db, store, log });
    stopCallbacks.push(clock.stop);
    const inbox = await startInbox({ db, clock, log });
    stopCallbacks.push(inbox.stop);

    const secret = await store.update('secret', (stored = freshSecret) => stored);
    const config = { ...createConfig(secret, inbox.smtpUrl), passwordCost: PASSWORD_COST };
    const mailer = createSmtpMailer(config, log);
    stopCallbacks.push(mailer.close);
    const seeding = new EventEmitter();
    const api = await startApi({
      config,
      clock,
      log,
      mailer,
      gateway: createGateway(store),
      wrapApp: createAppWrapper({ inbox, store }, once(seeding, 'finished')),
    });
    stopCallbacks.push(api.stop);
    // With port 0, the address is known only now.
    const url = formatUrl(host, api.port);
    if (!settings.PUBLIC_URL) config.publicUrl = url;

    const seeded = await seedOnce(api.ctx, {
      db, store, shouldSeed: seed, onProgress,
    }).finally(() => seeding.emit('finished'));
    stopCallbacks.push(startWorkers(api.ctx));
    return {
      url, ctx: api.ctx, seeded, stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
