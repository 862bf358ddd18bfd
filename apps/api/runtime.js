import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '@teeward/rules/time';
import createApp from './app.js';
import handlers from './jobs/handlers.js';
import startQueue from './jobs/queue.js';
import { createDb, createPool } from './lib/database.js';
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
 */
export default async function startApi({
  config, clock, mailer, gateway, log, createHandler = createApp,
}) {
  await migrate(config.databaseUrl, log);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, log);
  const backgroundPool = createPool(config.databaseUrl, BACKGROUND_POOL_SIZE, log);
  const jobs = await startQueue(backgroundPool, Object.keys(handlers), log);
  const disconnect = async () => {
    await jobs.stop();
    await Promise.all([pool.end(), backgroundPool.end()]);
  };

  // Longer than a proxy's usual minute, so that the proxy is the one to close idle connections.
  const server = createServer({ keepAliveTimeout: 65 * SECOND });
  await once(server.listen(config.port, config.host), 'listening').catch(async (error) => {
    await disconnect();
    throw error;
  });

  const io = createIo(backgroundPool, log);
  const db = createDb(pool);
  const ctx = {
    config, clock, mailer, gateway, log, jobs, io, db, viewerLoader: createViewerLoader(db),
  };
  server.on('request', createHandler(ctx));
  io.attach(server);
  acceptSockets(ctx);

  const stop = async () => {
    // In-flight requests finish, and each connection is closed once it is idle.
    const idleCloseTimer = setInterval(() => server.closeIdleConnections(), 50);
    await io.close();
    clearInterval(idleCloseTimer);
    await disconnect();
  };
  return { ctx, port: server.address().port, stop };
}
