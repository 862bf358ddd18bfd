import sql from 'sql-template-tag';
import { formatMoney } from '@teeward/rules/money/format';
import { ConflictError, PaymentFailedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { createIntent } from '../payments/gateway.js';
import { getOwnPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import lockPurchase from './purchases.js';
import settle from './settle.js';

const needsAttempt = (payment) => !payment.succeededAt && !payment.pendingSince;

// The attempt is committed before the gateway is asked to charge, so no crash can lose a charge.
const startAttempt = async (ctx, unlocked) => {
  const intent = await createIntent(ctx, unlocked);
  return inTransaction(ctx, async (tx) => {
    const { purchase, subject, payment } = await lockPurchase(tx, unlocked);
    if (!needsAttempt(payment)) return payment;
    await purchase.hold(tx, payment, subject);
    if (payment.closedAt) throw new ConflictError('wrong_state', 'This checkout has ended. Please start again.');
    return tx.db.row(sql`
      UPDATE payments SET status = 'created', failure_message = NULL, pending_since = ${tx.clock.now()},
        provider_intent_id = ${intent.intentId}, pay_url = ${intent.payUrl}
      WHERE id = ${payment.id} RETURNING *`);
  });
};

/** Pays, or reports on the attempt already made. Gives a succeeded or a pending payment. */
export default async function confirmPayment(ctx, viewer, paymentId) {
  let row = await getOwnPayment(ctx, viewer.id, paymentId);
  if (needsAttempt(row)) row = await startAttempt(ctx, row);
  if (row.pendingSince) row = await settle(ctx, row);

  const payment = paymentView(row);
  if (payment.status === 'failed') throw new PaymentFailedError(payment.failureMessage, { payment });
  if (payment.refundReason) {
    const message = `${payment.refundReason} You'll get ${formatMoney(payment.amountMinor, payment.currency)} back.`;
    throw new ConflictError(payment.refusalCode ?? 'wrong_state', message, { payment });
  }
  return payment;
}
