import { MINUTE, SECOND } from '@teeward/rules/time';
import handlers from './handlers.js';
import repeat from './repeat.js';
import sweep from './sweep.js';

const QUEUE_POLL = 2 * SECOND;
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
      if (await runBatch(ctx, name) > 0) loop.wake();
    }, QUEUE_POLL, ctx.log);
    ctx.jobs.arrivals.on(name, loop.wake);
    return loop;
  });
  loops.push(repeat(() => sweep(ctx), SWEEP_INTERVAL, ctx.log));
  return () => Promise.all(loops.map((loop) => loop.stop()));
};
