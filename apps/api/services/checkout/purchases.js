import booking from '../academy/purchase.js';
import event from '../events/purchase.js';
import { lockGolfer } from '../people/golferLocks.js';
import order from '../shop/purchase.js';

/**
 * What an area tells checkout about the thing it sells. Each takes `(tx, payment, subject)`,
 * where `subject` is what `lock` gave.
 *
 * @typedef {object} Purchase
 * @property {Function} lock Locks the event, session or listing, then the order or booking.
 * @property {Function} hold Before an attempt: keeps or takes a live hold, or throws the refusal.
 * @property {Function} [buildHeldCondition] Takes `(payment, now)` instead. Returns an SQL
 *   condition under which `hold` would do nothing for an open payment.
 * @property {Function} fulfil After a charge: checks again and hands the thing over. If it cannot
 *   (a closed payment included), it ends the purchase and returns the refusal, an ApiError whose
 *   message names nobody. Checkout then refunds and tells the golfer.
 * @property {Function} [fail] After a declined attempt.
 */
const purchases = { booking, event, order };

export const getPurchase = (payment) => purchases[payment.purpose];

/** Takes the locks that precede the payment's own, and returns the subject under them. */
export const lockSubject = async (tx, payment) => {
  lockGolfer(tx, payment.payerId);
  return getPurchase(payment).lock(tx, payment);
};
