import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

/** Returns a connected socket that records each received event in `eventLog`. */
export const connectRecordingSocket = async (url, token) => {
  const socket = io(url, {
    transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true,
  });
  const eventLog = [];
  socket.onAny((event, payload) => eventLog.push({ event, payload }));
  await new Promise((resolve, reject) => { socket.on('connect', resolve).on('connect_error', reject); });

  const received = (name) => (
    eventLog.filter(({ event }) => event === name).map(({ payload }) => payload)
  );
  const waitFor = (name, matches = () => true) => (
    vi.waitUntil(() => received(name).find(matches), { timeout: 10_000, interval: 10 })
  );
  return Object.assign(socket, { eventLog, received, waitFor });
};

/** `connectRecordingSocket`, closed when the current test finishes. */
export const openSocket = async (url, token) => {
  const socket = await connectRecordingSocket(url, token);
  onTestFinished(() => socket.close());
  return socket;
};
