import sql from 'sql-template-tag';
import { formatMoney } from '@teeward/rules/money/format';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { holdEarnings } from '../payments/earnings.js';
import { confirmIntent } from '../payments/gateway.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { announcePayment } from '../payments/paymentView.js';
import lockPurchase from './purchases.js';

const tellPayer = (tx, payment, title, body) => notify(tx, [payment.payerId], {
  kind: 'money', title, body, subject: { type: payment.purpose, id: payment.subjectId },
});

const recordSuccess = async (tx, { purchase, subject, payment: { id } }) => {
  const payment = await tx.db.row(sql`
    UPDATE payments SET status = 'succeeded', pending_since = NULL, succeeded_at = ${tx.clock.now()}
    WHERE id = ${id} RETURNING *`);
  await holdEarnings(tx, payment);
  const refusal = await purchase.fulfil(tx, payment, subject);
  if (!refusal) {
    announcePayment(tx, payment);
    return payment;
  }

  const code = refusal.code === 'full' ? 'full' : 'unavailable';
  await tx.db.run(sql`UPDATE payments SET refusal_code = ${code} WHERE id = ${id}`);
  const [owed] = await oweRefunds(tx, [id], refusal.message);
  const amount = formatMoney(owed.amountMinor, owed.currency);
  await tellPayer(tx, owed, 'Refund on its way', `We couldn't complete “${owed.description}”. ${refusal.message} You'll get ${amount} back.`);
  return owed;
};

const recordFailure = async (tx, { purchase, subject, payment: { id } }, message, unattended) => {
  const payment = await tx.db.row(sql`
    UPDATE payments
    SET status = 'failed', pending_since = NULL, failure_message = ${message || 'The payment was declined.'}
    WHERE id = ${id} RETURNING *`);
  await purchase.fail?.(tx, payment, subject);
  announcePayment(tx, payment);
  if (unattended) {
    await tellPayer(tx, payment, "Your payment didn't go through", `You weren't charged for “${payment.description}”. ${payment.failureMessage}`);
  }
  return payment;
};

/**
 * Asks the gateway about a payment's committed attempt and records the outcome, once, however many
 * ask at the same time. `unattended` says that the golfer is not waiting on this answer.
 */
export default async function settle(ctx, attempt, { unattended = false } = {}) {
  const outcome = await confirmIntent(ctx, attempt.providerIntentId);
  if (outcome?.status !== 'succeeded' && outcome?.status !== 'failed') return attempt;

  return inTransaction(ctx, async (tx) => {
    const locked = await lockPurchase(tx, attempt);
    const { pendingSince, providerIntentId } = locked.payment;
    if (!pendingSince || providerIntentId !== attempt.providerIntentId) return locked.payment;
    return outcome.status === 'succeeded'
      ? recordSuccess(tx, locked)
      : recordFailure(tx, locked, outcome.message, unattended);
  });
}
