import sql, { empty, raw } from 'sql-template-tag';
import { PAYMENT_HOLD } from '@teeward/rules/money/limits';
import { after, earliest } from '@teeward/rules/time';
import { ConflictError } from '../../lib/errors.js';
import {
  buildHoldDelete, buildHoldUpsert, heldCount, selectLiveHold,
} from '../holds/holds.js';
import { visibleTo } from '../people/visibility.js';
import { toHoldSubject } from './listingQueries.js';

// Every write here, and `getAvailability`, requires the listing's row lock.

export const UNAVAILABLE_MESSAGE = 'This item is no longer available.';

/**
 * Returns `canTrade`, whether buyer and seller may trade, `available`, the stock net of other
 * buyers' holds, and any `extraColumns`.
 */
export const getAvailability = async (tx, listing, buyerId, extraColumns = empty) => {
  const row = await tx.db.row(sql`
    SELECT buyer.status = 'active' AND ${visibleTo(buyerId, 'seller')} AS can_trade,
      ${heldCount(toHoldSubject(listing.id), tx.clock.now(), { exceptUserId: buyerId })} AS held_by_others
      ${extraColumns}
    FROM users buyer, users seller WHERE buyer.id = ${buyerId} AND seller.id = ${listing.sellerId}`);
  const isForSale = row.canTrade && listing.status === 'active';
  return { available: isForSale ? Math.max(listing.quantity - row.heldByOthers, 0) : 0, ...row };
};

export const createUnavailableError = (available) => new ConflictError(
  'unavailable',
  available > 0 ? `That quantity is no longer available. The seller has ${available} left.` : UNAVAILABLE_MESSAGE,
  { available },
);

/** Selects the expiry of the live hold of the `orders` row `o`, if it is unpaid. */
export const selectOrderHold = (now) => sql`
  ${selectLiveHold(toHoldSubject(raw('o.listing_id')), raw('o.buyer_id'), now)} AND o.status = 'pending_payment'`;

export const buildStockHold = (order, now) => buildHoldUpsert(toHoldSubject(order.listingId), {
  userId: order.buyerId,
  qty: order.qty,
  expiresAt: earliest(after(now, PAYMENT_HOLD), order.dueAt),
});

export const buildStockRelease = (order) => (
  buildHoldDelete(toHoldSubject(order.listingId), order.buyerId)
);

/** Adds `delta` to the quantity of a listing that is not removed, and updates its status. */
export const buildStockUpdate = (listingId, delta) => sql`
  UPDATE listings SET quantity = quantity + ${delta}, sold_quantity = sold_quantity - ${delta},
    highest_quantity = greatest(highest_quantity, quantity + ${delta}),
    status = CASE WHEN status = 'draft' THEN status WHEN quantity + ${delta} = 0 THEN 'sold_out' ELSE 'active' END
  WHERE id = ${listingId} AND status <> 'removed'`;
