import booking from '../academy/purchase.js';
import event from '../events/purchase.js';
import { lockPayment } from '../payments/payments.js';
import { lockGolfer } from '../people/golferLocks.js';
import order from '../shop/purchase.js';

/**
 * What an area tells checkout about the thing it sells. Each takes `(tx, payment, subject)`,
 * where `subject` is what `lock` gave.
 *
 * @typedef {object} Purchase
 * @property {Function} lock Locks the event, session or listing, then the order or booking.
 * @property {Function} hold Before an attempt: keeps or takes a live hold, or throws the refusal.
 * @property {Function} fulfil After a charge: checks again and hands the thing over. If it cannot
 *   (a closed payment included), it ends the purchase and returns the refusal, an ApiError whose
 *   message names nobody. Checkout then refunds and tells the golfer.
 * @property {Function} [fail] After a declined attempt.
 */
const purchases = { booking, event, order };

/** Takes a payment's locks in the one order, and gives everything as it stands under them. */
export default async function lockPurchase(tx, unlocked) {
  const purchase = purchases[unlocked.purpose];
  await lockGolfer(tx, unlocked.payerId);
  const subject = await purchase.lock(tx, unlocked);
  return { purchase, subject, payment: await lockPayment(tx, unlocked.id) };
}
