import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@teeward/rules/time';
import adviceFor from './advice.js';

const STOP_PATIENCE = 5 * SECOND;

/**
 * Runs a dev command. `start(onStop)` names what to stop on Ctrl-C, or when the start fails. A
 * failure that has a known cure is told in one sentence, and any other with its stack.
 */
export default async function runUntilStopped(start) {
  const stops = [];
  let stopping = false;
  const exit = async (code) => {
    // npm passes Ctrl-C on, so the signal arrives twice.
    if (stopping) return;
    stopping = true;
    await Promise.race([Promise.allSettled(stops.map((stop) => stop())), pause(STOP_PATIENCE)]);
    process.exit(code);
  };
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => exit(0)));

  try {
    await start((stop) => stops.push(stop));
  } catch (error) {
    if (!stopping) console.error(adviceFor(error) ?? error);
    await exit(1);
  }
}
