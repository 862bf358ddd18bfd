import sql from 'sql-template-tag';
import { UNPAID_CANCELLED_AFTER } from '@teeward/rules/shop/limits';
import { after } from '@teeward/rules/time';
import { ConflictError } from '../../lib/errors.js';
import { findLiveHold } from '../holds/holds.js';
import { toHoldSubject } from './listingQueries.js';
import { lockOrder } from './locks.js';
import { applyTransition, emitOrderUpdate } from './orderTransitions.js';
import {
  buildStockHold, createUnavailableError, getAvailability, selectOrderHold,
} from './stock.js';

const createCancelledError = () => new ConflictError('wrong_state', 'This order has been cancelled.');

const findStockError = async (tx, { order, listing }) => {
  const { available } = await getAvailability(tx, listing, order.buyerId);
  return available < order.qty ? createUnavailableError(available) : null;
};

const isPayable = (tx, order) => order.status === 'pending_payment' && tx.clock.now() < order.dueAt;

/** @type {import('../checkout/purchases.js').Purchase} */
export default {
  lock: (tx, payment) => lockOrder(tx, payment.subjectId),

  // Whatever else makes an order unpayable cancels it, which closes its payment.
  buildHeldCondition: (payment, now) => sql`EXISTS (
    SELECT FROM orders o WHERE o.id = ${payment.subjectId} AND (${selectOrderHold(now)}) IS NOT NULL)`,

  async hold(tx, _payment, { order, listing }) {
    const stockError = await findStockError(tx, { order, listing });
    if (stockError) throw stockError;
    if (!isPayable(tx, order)) throw createCancelledError();
    const liveHold = await findLiveHold(tx, toHoldSubject(listing.id), order.buyerId);
    if (!liveHold) await tx.db.run(buildStockHold(order, tx.clock.now()));
  },

  async fulfil(tx, _payment, { order, listing }) {
    const stockError = await findStockError(tx, { order, listing });
    if (order.status !== 'pending_payment') return stockError ?? createCancelledError();
    if (stockError) {
      await applyTransition(tx, order, {
        action: 'abandon', actor: 'system', note: stockError.message, shouldNotify: false,
      });
      return stockError;
    }
    await applyTransition(tx, order, { action: 'pay', actor: 'buyer', columns: { paidAt: tx.clock.now() } });
    return null;
  },

  async fail(tx, _payment, { order }) {
    if (order.wasDeclined || !isPayable(tx, order)) return;
    const now = tx.clock.now();
    emitOrderUpdate(tx, await tx.db.row(sql`
      UPDATE orders SET was_declined = true, due_at = ${after(now, UNPAID_CANCELLED_AFTER)}, updated_at = ${now}
      WHERE id = ${order.id} RETURNING *`));
  },
};
