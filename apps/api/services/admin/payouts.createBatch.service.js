import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';

/** Assigns every available earning that is in no batch to a new batch, and returns the batch. */
export default function createPayoutBatch(ctx) {
  return inTransaction(ctx, async (tx) => {
    const batch = await tx.db.row(sql`
      INSERT INTO payout_batches (created_at) VALUES (${tx.clock.now()}) RETURNING id, number`);
    const lineCount = await tx.db.run(sql`
      WITH entries AS (
        UPDATE earnings SET payout_batch_id = ${batch.id}
        WHERE status = 'available' AND payout_batch_id IS NULL
        RETURNING user_id, net_minor, currency
      )
      INSERT INTO payout_lines (batch_id, user_id, payout_account_id, net_minor, currency, entry_count)
      SELECT ${batch.id}, e.user_id, (SELECT payout_account_id FROM users WHERE id = e.user_id),
        sum(e.net_minor), e.currency, count(*)
      FROM entries e GROUP BY e.user_id, e.currency`);
    if (lineCount === 0) throw new ConflictError('wrong_state', 'No payouts are due.');
    await tx.db.run(sql`
      UPDATE payout_batches SET line_count = ${lineCount}, totals = ARRAY(
        SELECT jsonb_build_object('currency', currency, 'netMinor', sum(net_minor))
        FROM payout_lines WHERE batch_id = ${batch.id} GROUP BY currency
      ) WHERE id = ${batch.id}`);
    return batch;
  });
}
