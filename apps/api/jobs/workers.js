import { setTimeout } from 'node:timers/promises';
import { MINUTE, SECOND } from '@teeward/rules/time';
import handlers from './handlers.js';
import { BATCH_SIZE } from './queue.js';
import repeat from './repeat.js';
import sweep from './sweep.js';

const QUEUE_POLL = 2 * SECOND;
// Fetching costs the same for one job as for a full batch, so jobs accumulate after a partial one.
const PARTIAL_BATCH_DELAY_MS = 50;
const SWEEP_INTERVAL = MINUTE;

const runBatch = (ctx, name) => ctx.jobs.runBatch(name, (data) => handlers[name](ctx, data));

/** Works every job that is due now. */
export const drainQueues = async (ctx) => {
  let worked = 0;
  for (const name of Object.keys(handlers)) worked += await runBatch(ctx, name);
  if (worked > 0) await drainQueues(ctx);
};

/** Starts the queue workers and the deadline sweep, and gives the function that stops them. */
export const startWorkers = (ctx) => {
  const loops = Object.keys(handlers).map((name) => {
    const loop = repeat(async () => {
      const jobCount = await runBatch(ctx, name);
      if (jobCount === BATCH_SIZE) loop.wake();
      else if (jobCount > 0) await setTimeout(PARTIAL_BATCH_DELAY_MS);
    }, QUEUE_POLL, ctx.log);
    ctx.jobs.arrivals.on(name, loop.wake);
    return loop;
  });
  loops.push(repeat(() => sweep(ctx), SWEEP_INTERVAL, ctx.log));
  return () => Promise.all(loops.map((loop) => loop.stop()));
};
