import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import { acquireLock } from '../lib/advisoryLocks.js';
import { createDb } from '../lib/database.js';
import { afterCommit, inTransaction } from '../lib/transaction.js';

export const BATCH_SIZE = 20;

// Jobs are retried without limit. A job whose node crashed is retried once it expires.
// The delay is fixed because pg-boss's backoff cannot be capped below 18 hours.
const QUEUE_OPTIONS = {
  retryLimit: 2 ** 31 - 1,
  retryDelay: 15,
  expireInSeconds: 60,
  retentionMinutes: 10 * 365 * 24 * 60,
};

export default async function startQueue(pool, names, log) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue maintenance failed'));
  await inTransaction({ db: createDb(pool), log }, async (tx) => {
    // Concurrent `createQueue` calls deadlock, so nodes that start together are serialised.
    acquireLock(tx, 'queue-setup');
    await tx.db.waitForSent();
    await boss.start();
    for (const name of names) await boss.createQueue(name, QUEUE_OPTIONS);
  });
  const arrivals = new EventEmitter();

  return {
    arrivals,

    /** Adds one job per item, in the transaction that `ctx` has open, if any. */
    async enqueue(ctx, name, items) {
      if (!names.includes(name)) throw new Error(`Unknown queue "${name}". Expected one of ${names.join(', ')}.`);
      if (items.length === 0) return;
      const jobs = items.map((data) => ({ name, data }));
      const executeSql = async (text, values) => ({ rows: await ctx.db.rows({ text, values }) });
      await boss.insert(jobs, { db: { executeSql } });
      afterCommit(ctx, () => arrivals.emit(name));
    },

    /**
     * Runs one batch of due jobs and returns the job count. pg-boss's own `work` fails a
     * batch as a whole, and leaves a rejection unhandled when the database drops mid-job.
     */
    async runBatch(name, handle) {
      const jobs = await boss.fetch(name, { batchSize: BATCH_SIZE });
      const completedIds = [];
      await Promise.all(jobs.map(async (job) => {
        try {
          await handle(job.data);
          completedIds.push(job.id);
        } catch (err) {
          log.warn({ err, queue: name }, 'job failed and will be retried');
          await boss.fail(name, job.id, { message: err.message });
        }
      }));
      // Deleted rather than archived: a mail can hold a sign-in code.
      if (completedIds.length > 0) await boss.deleteJob(name, completedIds);
      return jobs.length;
    },

    stop: () => boss.stop({ graceful: false }),
  };
}
