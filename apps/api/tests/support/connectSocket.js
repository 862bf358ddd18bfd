import { io } from 'socket.io-client';

/** Returns a connected socket that never reconnects. `onEvent` receives `(event, payload)`. */
export default async function connectSocket(url, token, onEvent) {
  const socket = io(url, {
    transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true,
  });
  if (onEvent) socket.onAny(onEvent);
  await new Promise((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
    // Deferred, because a rejected handshake emits 'close' just before its 'connect_error'.
    socket.io.on('close', (reason) => setImmediate(reject, new Error(`The socket closed during the handshake: ${reason}.`)));
  }).catch((error) => {
    socket.close();
    throw error;
  });
  return socket;
}
