import { SECOND } from '@teeward/rules/time';

const MAX_RECONNECT_DELAY = 30 * SECOND;

/** socket.io retries after a transport error, but not after the server rejects or closes it. */
export default function connectWithRetry(socket, refreshToken) {
  let retryCount = 0;
  let timer;
  let stopped = false;

  const scheduleReconnect = () => {
    if (stopped || socket.active) return;
    const delay = Math.min(MAX_RECONNECT_DELAY, (2 ** retryCount - 1) * SECOND);
    timer = setTimeout(() => socket.connect(), delay);
    retryCount += 1;
  };
  const listeners = Object.entries({
    connect: () => { retryCount = 0; },
    disconnect: scheduleReconnect,
    connect_error: async (error) => {
      if (error.data?.code === 'unauthenticated') await refreshToken().catch(() => {});
      scheduleReconnect();
    },
  });

  listeners.forEach(([event, listener]) => socket.on(event, listener));
  socket.connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    listeners.forEach(([event, listener]) => socket.off(event, listener));
    socket.disconnect();
  };
}
