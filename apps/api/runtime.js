import { once } from 'node:events';
import createApp from './app.js';
import handlers from './jobs/handlers.js';
import startQueue from './jobs/queue.js';
import createBatchQueue from './lib/batchQueue.js';
import { createDb, createPool } from './lib/database.js';
import createHttpServer from './lib/httpServer.js';
import migrate from './lib/migrate.js';
import createIo from './realtime/io.js';
import { acceptSockets } from './realtime/sockets.js';
import { createViewerLoader } from './services/auth/viewer.js';

// The socket adapter keeps one of these to listen on. They are apart from the requests' pool, so
// that fan-out and jobs never wait behind a queue of transactions.
const BACKGROUND_POOL_SIZE = 4;

/**
 * Migrates the database and serves the API and its sockets with the dependencies that an entry
 * point injects. The entry point starts the workers, and stops them before it calls `stop`.
 * `wrapApp(app, ctx)` returns the request listener.
 */
export default async function startApi({
  config, clock, mailer, gateway, log, wrapApp = (app) => app,
}) {
  await migrate(config.databaseUrl, log);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, log);
  const backgroundPool = createPool(config.databaseUrl, BACKGROUND_POOL_SIZE, log);
  const jobs = await startQueue(backgroundPool, Object.keys(handlers), log);
  const disconnect = async () => {
    await jobs.stop();
    await Promise.all([pool.end(), backgroundPool.end()]);
  };

  const db = createDb(pool);
  const viewerLoader = createViewerLoader(db);
  const ctx = {
    config, clock, mailer, gateway, log, jobs, db, viewerLoader, joinQueue: createBatchQueue(),
  };
  const app = createApp(ctx);
  const server = createHttpServer(app);
  await once(server.listen(config.port, config.host), 'listening').catch(async (error) => {
    await disconnect();
    throw error;
  });

  server.on('request', wrapApp(app, ctx));
  ctx.io = createIo(backgroundPool, log).attach(server);
  acceptSockets(ctx);

  const stop = async () => {
    // In-flight requests finish, and each connection is closed once it is idle.
    const idleCloseTimer = setInterval(() => server.closeIdleConnections(), 50);
    await ctx.io.close();
    clearInterval(idleCloseTimer);
    await disconnect();
  };
  return { ctx, port: server.address().port, stop };
}
