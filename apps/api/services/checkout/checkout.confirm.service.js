import { formatMoney } from '@teeward/rules/money/format';
import { ConflictError, PaymentFailedError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { createIntent } from '../payments/gateway.js';
import { getOwnPayment, lockPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import { recordAttempt } from './attempts.js';
import { getPurchase, lockSubject } from './purchases.js';
import settle from './settle.js';

const needsAttempt = (payment) => !payment.succeededAt && !payment.pendingSince;

const holdAndRecordAttempt = (ctx, snapshot, intent) => inTransaction(ctx, async (tx) => {
  const subject = await lockSubject(tx, snapshot);
  const payment = await lockPayment(tx, snapshot.id);
  if (!needsAttempt(payment)) return payment;
  await getPurchase(payment).hold(tx, payment, subject);
  if (payment.closedAt) throw new ConflictError('wrong_state', 'This checkout has ended. Please start again.');
  return recordAttempt(tx, payment, intent);
});

// The attempt is committed before the gateway is asked to charge, so no crash can lose a charge.
const startAttempt = async (ctx, payment) => {
  const intent = await createIntent(ctx, payment);
  const { buildHeldCondition } = getPurchase(payment);
  if (buildHeldCondition) {
    const condition = buildHeldCondition(payment, ctx.clock.now());
    const attempt = await recordAttempt(ctx, payment, intent, condition);
    if (attempt) return attempt;
  }
  return holdAndRecordAttempt(ctx, payment, intent);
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
