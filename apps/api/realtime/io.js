import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { BROADCASTS_EVENT, emitToLocalSockets } from './emit.js';

// The adapter reconnects after losing its LISTEN connection but never releases the lost one, so
// each database restart would take a slot of `pool` permanently.
const releaseLostConnections = (pool) => ({
  query: (text, values) => pool.query(text, values),
  async connect() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  },
});

/** A socket server whose broadcasts reach every node through PostgreSQL. */
export default function createIo(pool, log) {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(releaseLostConnections(pool), {
      errorHandler: (err) => log.warn({ err }, 'socket fan-out failed'),
    }),
  });
  io.on(BROADCASTS_EVENT, (broadcasts) => emitToLocalSockets(io, broadcasts));
  return io;
}
