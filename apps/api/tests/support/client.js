import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

/** A connected socket that remembers what it receives, and closes with the test. */
export const openSocket = async (url, token) => {
  const socket = io(url, {
    transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true,
  });
  onTestFinished(() => socket.close());
  const log = [];
  socket.onAny((event, payload) => log.push({ event, payload }));
  await new Promise((resolve, reject) => { socket.on('connect', resolve).on('connect_error', reject); });

  const received = (name) => log.filter(({ event }) => event === name).map((item) => item.payload);
  const waitFor = (name, matches = () => true) => (
    vi.waitUntil(() => received(name).find(matches), { timeout: 10_000, interval: 10 })
  );
  return Object.assign(socket, { received, waitFor });
};
