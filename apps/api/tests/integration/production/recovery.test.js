import { createServer } from 'node:http';
import sql from 'sql-template-tag';
import {
  describe, expect, it, onTestFinished, vi,
} from 'vitest';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../../../../dev/databases.js';
import handlers from '../../../jobs/handlers.js';
import startQueue from '../../../jobs/queue.js';
import { drainQueues } from '../../../jobs/workers.js';
import { createDb, createPool } from '../../../lib/database.js';
import failureReply from '../../../lib/failureReply.js';
import createLogger from '../../../lib/logger.js';
import createSmtpMailer from '../../../lib/mailer.js';
import { inTransaction } from '../../../lib/transaction.js';
import createIo from '../../../realtime/io.js';
import { createSale } from '../../support/shop.js';
import startSmtpServer from '../../support/smtpServer.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi({ log: createLogger('silent') });

const MAIL = { to: 'sam@example.com', subject: 'Saturday', text: 'See you there.' };

const listJobs = (name) => api.db.rows(sql`
  SELECT retry_count, extract(epoch FROM start_after - now()) AS delay_seconds
  FROM pgboss.job WHERE name = ${name} AND state = 'retry'`);

const deleteJobs = () => api.db.run(sql`DELETE FROM pgboss.job`);

describe('a failing job', () => {
  it('should be retried within 15 seconds, however long it has been failing', async () => {
    onTestFinished(deleteJobs);
    await api.gateway.behave({ refund: 'fail' });
    await createSale(api, 'refunded');
    await api.db.run(sql`UPDATE pgboss.job SET retry_count = 500000 WHERE name = 'refund'`);

    await drainQueues(api.ctx);

    const [job] = await listJobs('refund');
    expect(job.delaySeconds).toBeLessThanOrEqual(15);
  });

  it.each([
    [550, '5.1.1 No such mailbox', 0],
    [550, '5.7.1 Relaying denied', 1],
    [451, '4.3.0 Try again later', 1],
  ])('should, after the SMTP response %i %s, leave %i mails queued', async (responseCode, message, expected) => {
    onTestFinished(deleteJobs);
    const smtp = await startSmtpServer({
      onRcptTo: (_address, _session, respond) => {
        respond(Object.assign(new Error(message), { responseCode }));
      },
    });
    onTestFinished(smtp.stop);
    const mailer = createSmtpMailer({ ...api.ctx.config, smtpUrl: smtp.url }, api.ctx.log);
    onTestFinished(mailer.close);
    await api.ctx.jobs.enqueue(api.ctx, 'mail', [MAIL]);

    await drainQueues({ ...api.ctx, mailer });

    expect(await listJobs('mail')).toHaveLength(expected);
  });
});

describe('a lost database connection', () => {
  const terminateBackend = (pid) => api.db.run(sql`SELECT pg_terminate_backend(${pid}, 10000)`);

  const waitForListener = () => vi.waitUntil(() => api.db.row(sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'fan-out' AND query LIKE 'LISTEN%'`), 20_000);

  it("should not cost the socket adapter's pool a connection", async () => {
    const url = new URL(api.ctx.config.databaseUrl);
    url.searchParams.set('application_name', 'fan-out');
    const pool = createPool(url.href, 1, api.ctx.log);
    const io = createIo(pool, api.ctx.log).attach(createServer());
    onTestFinished(() => io.close().then(() => { pool.end(); }));
    const first = await waitForListener();

    await terminateBackend(first.pid);

    expect((await waitForListener()).pid).not.toBe(first.pid);
  });

  it('should be a 503 when it interrupts the queueing of a job', async () => {
    const error = await inTransaction(api.ctx, async (tx) => {
      await terminateBackend((await tx.db.row(sql`SELECT pg_backend_pid() AS pid`)).pid);
      await tx.jobs.enqueue(tx, 'mail', [MAIL]);
    }).catch((failure) => failure);

    expect(failureReply(error, api.ctx.log).status).toBe(503);
  });

  it("should release a frozen node's locks after 30 seconds", async () => {
    const { timeout } = await api.db.row(sql`SELECT current_setting('idle_in_transaction_session_timeout') AS timeout`);

    expect(timeout).toBe('30s');
  });
});

describe("a column added by another node's migration", () => {
  it('should cost each connection one 503 and then be served', async () => {
    const pool = createPool(api.ctx.config.databaseUrl, 1, api.ctx.log);
    onTestFinished(() => pool.end());
    const selectHolds = (tx) => tx.db.rows(sql`SELECT * FROM holds`);
    const getStatus = () => inTransaction({ ...api.ctx, db: createDb(pool) }, selectHolds)
      .then(() => 200, (error) => failureReply(error, api.ctx.log).status);
    await getStatus();

    await api.db.run(sql`ALTER TABLE holds ADD COLUMN added_later text`);

    expect([await getStatus(), await getStatus()]).toEqual([503, 200]);
  });
});

describe('nodes that start together on an empty database', () => {
  it('should all create the job queues', async () => {
    const url = scratchDatabaseUrl('test');
    await createDatabase(url);
    onTestFinished(() => dropDatabase(url));
    const startAndStopQueue = async () => {
      const pool = createPool(url, 2, api.ctx.log);
      onTestFinished(() => pool.end());
      await (await startQueue(pool, Object.keys(handlers), api.ctx.log)).stop();
    };

    const results = await Promise.allSettled(Array.from({ length: 4 }, startAndStopQueue));

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});
