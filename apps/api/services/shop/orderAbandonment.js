import sql from 'sql-template-tag';
import { orderActions } from '@teeward/rules/shop/orderFlow';
import { lockOrder } from './locks.js';
import { applyTransition } from './orderTransitions.js';
import { UNAVAILABLE_MESSAGE } from './stock.js';

/**
 * Cancels the unpaid and refunds the unshipped orders that match `condition`.
 * @param {string} note the reason shown to the buyer, which must name no golfer
 */
export const abandonOrders = async (tx, condition, note = UNAVAILABLE_MESSAGE) => {
  const rows = await tx.db.rows(sql`SELECT id FROM orders WHERE ${condition} ORDER BY listing_id`);
  for (const { id } of rows) {
    const { order } = await lockOrder(tx, id);
    if (orderActions(order, 'system', tx.clock.now()).includes('abandon')) {
      await applyTransition(tx, order, { action: 'abandon', actor: 'system', note });
    }
  }
};

export const abandonUnpaidOrders = (tx, listingId) => (
  abandonOrders(tx, sql`listing_id = ${listingId} AND status = 'pending_payment'`)
);
