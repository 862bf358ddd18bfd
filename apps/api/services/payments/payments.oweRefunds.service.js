import sql from 'sql-template-tag';
import { voidEarnings } from './earnings.js';
import { announcePayment } from './paymentView.js';

/**
 * Records refunds as owed, in the transaction that causes them, and queues their sending. Payments
 * that never succeeded or are already owed are passed over. Gives the payments newly owed.
 *
 * @param {string} reason a sentence for the payer that names nobody
 */
export default async function oweRefunds(tx, paymentIds, reason) {
  const owed = await tx.db.rows(sql`
    UPDATE payments SET refund_owed_at = ${tx.clock.now()}, refund_reason = ${reason}
    WHERE id = ANY(${paymentIds}) AND status = 'succeeded' AND refund_owed_at IS NULL
    RETURNING *`);
  // A payment whose purchase was refused has no earnings.
  await voidEarnings(tx, owed.filter(({ refusalCode }) => !refusalCode).map(({ id }) => id));
  await tx.jobs.enqueue(tx, 'refund', owed.map(({ id }) => ({ paymentId: id })));
  owed.forEach((payment) => announcePayment(tx, payment));
  return owed;
}
