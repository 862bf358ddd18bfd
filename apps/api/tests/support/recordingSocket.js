import { onTestFinished, vi } from 'vitest';
import connectSocket from './connectSocket.js';

/** Returns a connected socket that records each received event in `eventLog`. */
export const connectRecordingSocket = async (url, token) => {
  const eventLog = [];
  const recordEvent = (event, payload) => eventLog.push({ event, payload });
  const socket = await connectSocket(url, token, recordEvent);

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
