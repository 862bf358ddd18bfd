import sql from 'sql-template-tag';
import { formatMoney } from '@teeward/rules/money/format';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { holdEarnings } from '../payments/earnings.js';
import { confirmIntent } from '../payments/gateway.js';
import { getOwnPayment } from '../payments/payments.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { announcePayment } from '../payments/paymentView.js';
import { recordOutcome } from './attempts.js';
import { getPurchase, lockSubject } from './purchases.js';

const tellPayer = (tx, payment, title, body) => notify(tx, [payment.payerId], {
  kind: 'money', title, body, subject: { type: payment.purpose, id: payment.subjectId },
});

const handleSuccess = async (tx, payment, subject) => {
  const refusal = await getPurchase(payment).fulfil(tx, payment, subject);
  if (!refusal) {
    holdEarnings(tx, payment);
    announcePayment(tx, payment);
    return payment;
  }

  const code = refusal.code === 'full' ? 'full' : 'unavailable';
  await tx.db.run(sql`UPDATE payments SET refusal_code = ${code} WHERE id = ${payment.id}`);
  const [owed] = await oweRefunds(tx, [payment.id], refusal.message);
  const amount = formatMoney(owed.amountMinor, owed.currency);
  await tellPayer(tx, owed, 'Refund on its way', `We couldn't complete “${owed.description}”. ${refusal.message} You'll get ${amount} back.`);
  return owed;
};

const handleFailure = async (tx, payment, subject, unattended) => {
  await getPurchase(payment).fail?.(tx, payment, subject);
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
    const subject = await lockSubject(tx, attempt);
    const payment = await recordOutcome(tx, attempt, outcome);
    if (!payment) return getOwnPayment(tx, attempt.payerId, attempt.id);
    return payment.status === 'succeeded'
      ? handleSuccess(tx, payment, subject)
      : handleFailure(tx, payment, subject, unattended);
  });
}
