import sql from 'sql-template-tag';
import { formatMoney } from '@teeward/rules/money/format';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { listPayoutLines } from './payoutQueries.js';

export default function markPayoutBatchPaid(ctx, batchId) {
  return inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const rowCount = await tx.db.run(sql`
      UPDATE payout_batches SET paid_at = ${now} WHERE id = ${batchId} AND paid_at IS NULL`);
    if (rowCount === 0) throw new ConflictError('wrong_state', 'This batch is already marked paid.');

    await tx.db.run(sql`
      UPDATE earnings SET status = 'paid_out', paid_out_at = ${now} WHERE payout_batch_id = ${batchId}`);
    for (const line of await listPayoutLines(tx, batchId)) {
      await notify(tx, [line.userId], {
        kind: 'money',
        title: `${formatMoney(line.netMinor, line.currency)} paid out`,
        body: 'Your earnings have been sent to your payout account.',
      });
    }
  });
}
