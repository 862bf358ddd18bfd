import { createPipelinedDb, flagOutage } from './database.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

// A flush can add to another batch, and Map iteration includes entries added along the way.
const flushBatches = async (tx) => {
  for (const [flush, items] of tx.batches) {
    tx.batches.delete(flush);
    await flush(tx, items);
  }
};

const runTransaction = async (ctx, work) => {
  const client = await ctx.db.connection.connect().catch(flagOutage);
  const db = createPipelinedDb(client);
  const tx = {
    batches: new Map(), onCommit: [], ...ctx, db,
  };
  let result;
  let isConnectionBroken;
  try {
    // Not pipelined: statements sent behind a cancelled BEGIN would each commit on their own.
    await client.query('BEGIN').catch(flagOutage);
    result = await work(tx);
    await flushBatches(tx);
    await db.waitForSent();
    await client.query('COMMIT').catch(flagOutage);
  } catch (error) {
    isConnectionBroken = error.databaseUnreachable;
    await client.query('ROLLBACK').catch(() => { isConnectionBroken = true; });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
  tx.onCommit.forEach((effect) => effect());
  return result;
};

export const isInTransaction = (ctx) => Boolean(ctx.onCommit);

/**
 * Calls `work` with a copy of `ctx` bound to one transaction, or joins the one already open.
 * Rows are locked in one order: golfer, then event, session or listing, then order or booking,
 * then payment. Work that spans many subjects can still deadlock, and is then run again.
 */
export const inTransaction = async (ctx, work, triesLeft = MAX_TRIES) => {
  if (isInTransaction(ctx)) return work(ctx);
  try {
    return await runTransaction(ctx, work);
  } catch (error) {
    if (error.code !== DEADLOCK || triesLeft === 1) throw error;
    ctx.log.warn({ err: error }, 'deadlock, trying again');
    return inTransaction(ctx, work, triesLeft - 1);
  }
};

/** Holds `effect` back until the open transaction commits. With none open, runs it now. */
export const afterCommit = (ctx, effect) => {
  if (isInTransaction(ctx)) ctx.onCommit.push(effect);
  else effect();
};

/** Collects the items for `flush`, which is called once as `flush(tx, items)` before COMMIT. */
export const addToBatch = (tx, flush, item) => {
  if (!tx.batches.has(flush)) tx.batches.set(flush, []);
  tx.batches.get(flush).push(item);
};
