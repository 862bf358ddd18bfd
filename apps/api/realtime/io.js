import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { BROADCASTS_EVENT, emitToLocalSockets } from './emit.js';

/** A socket server whose broadcasts reach every node through PostgreSQL. */
export default function createIo(pool, log) {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'socket fan-out failed') }),
  });
  io.on(BROADCASTS_EVENT, (broadcasts) => emitToLocalSockets(io, broadcasts));
  return io;
}
