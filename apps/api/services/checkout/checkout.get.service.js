import { getOwnPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import settle from './settle.js';

/** Returns a payment after settling its pending attempt, if any. Never starts an attempt. */
export default async function getPayment(ctx, viewer, paymentId) {
  const row = await getOwnPayment(ctx, viewer.id, paymentId);
  return paymentView(row.pendingSince ? await settle(ctx, row) : row);
}
