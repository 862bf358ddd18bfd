import sql from 'sql-template-tag';
import { formatMoney } from '@teeward/rules/money/format';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { refundIntent } from './gateway.js';
import { announcePayment } from './paymentView.js';

/** Asks the gateway for one owed refund, and throws if it is still owed afterwards. */
export default async function sendRefund(ctx, paymentId) {
  // With `status = 'succeeded'`, the planner could scan the index of all owed refunds instead.
  const stillOwed = sql`id = ${paymentId} AND status <> 'refunded' AND refund_owed_at IS NOT NULL`;
  const owed = await ctx.db.row(sql`SELECT provider_intent_id FROM payments WHERE ${stillOwed}`);
  if (!owed) return;

  try {
    await refundIntent(ctx, owed.providerIntentId);
  } catch (error) {
    await ctx.db.run(sql`UPDATE payments SET refund_error = ${error.message} WHERE ${stillOwed}`);
    throw error;
  }

  await inTransaction(ctx, async (tx) => {
    const payment = await tx.db.row(sql`
      UPDATE payments SET status = 'refunded', refunded_at = ${tx.clock.now()}, refund_error = NULL
      WHERE ${stillOwed} RETURNING *`);
    if (!payment) return;
    announcePayment(tx, payment);
    await notify(tx, [payment.payerId], {
      kind: 'money',
      title: `${formatMoney(payment.amountMinor, payment.currency)} refunded`,
      body: `Your payment for “${payment.description}” has been sent back. ${payment.refundReason}`,
      subject: { type: payment.purpose, id: payment.subjectId },
    });
  });
}
