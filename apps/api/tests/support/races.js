import sql, { raw } from 'sql-template-tag';
import { vi } from 'vitest';
import { inTransaction } from '../../lib/transaction.js';

export const waitForLockWaiters = (api, expectedCount) => vi.waitUntil(async () => {
  const { count } = await api.db.row(sql`
    SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return count >= expectedCount;
}, { timeout: 20_000, interval: 10 });

/** Sends `requests` and blocks writes to `table` until all are waiting, so that they overlap. */
export const sendOverlapping = async (api, table, requests) => {
  let responses;
  await inTransaction(api.ctx, async (tx) => {
    await tx.db.run(sql`LOCK TABLE ${raw(table)} IN SHARE MODE`);
    responses = Promise.all(requests);
    await waitForLockWaiters(api, requests.length);
  });
  return responses;
};
