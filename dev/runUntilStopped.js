import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@teeward/rules/time';
import getAdvice from './advice.js';

const STOP_TIMEOUT = 5 * SECOND;

/**
 * Runs `start(onStop)`. `onStop` registers a callback that runs on Ctrl-C or if `start` throws.
 * An error with a known fix is printed as one sentence, and any other with its stack trace.
 */
export default async function runUntilStopped(start) {
  const stops = [];
  let isStopping = false;
  const exit = async (code) => {
    // npm passes Ctrl-C on, so the signal arrives twice.
    if (isStopping) return;
    isStopping = true;
    await Promise.race([Promise.allSettled(stops.map((stop) => stop())), sleep(STOP_TIMEOUT)]);
    process.exit(code);
  };
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => exit(0)));

  try {
    await start((stop) => stops.push(stop));
  } catch (error) {
    if (!isStopping) console.error(getAdvice(error) ?? error);
    await exit(1);
  }
}
