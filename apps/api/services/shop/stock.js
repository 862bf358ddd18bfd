import sql from 'sql-template-tag';
import { PAYMENT_HOLD } from '@teeward/rules/money/limits';
import { after, earliest } from '@teeward/rules/time';
import { ConflictError } from '../../lib/errors.js';
import { heldCount, placeHold, releaseHolds } from '../holds/holds.js';
import { visibleTo } from '../people/visibility.js';
import { toHoldSubject } from './listingQueries.js';

// Every function here requires the listing's row lock.

export const UNAVAILABLE_MESSAGE = 'This item is no longer available.';

/** Returns whether buyer and seller may trade, and the stock net of other buyers' holds. */
export const getAvailability = async (tx, listing, buyerId) => {
  const { canTrade, heldByOthers } = await tx.db.row(sql`
    SELECT buyer.status = 'active' AND ${visibleTo(buyerId, 'seller')} AS can_trade,
      ${heldCount(toHoldSubject(listing.id), tx.clock.now(), { exceptUserId: buyerId })} AS held_by_others
    FROM users buyer, users seller WHERE buyer.id = ${buyerId} AND seller.id = ${listing.sellerId}`);
  const isForSale = canTrade && listing.status === 'active';
  return { canTrade, available: isForSale ? Math.max(listing.quantity - heldByOthers, 0) : 0 };
};

export const createUnavailableError = (available) => new ConflictError(
  'unavailable',
  available > 0 ? `That quantity is no longer available. The seller has ${available} left.` : UNAVAILABLE_MESSAGE,
  { available },
);

export const holdStock = (tx, order) => placeHold(tx, toHoldSubject(order.listingId), {
  userId: order.buyerId,
  qty: order.qty,
  expiresAt: earliest(after(tx.clock.now(), PAYMENT_HOLD), order.dueAt),
});

export const releaseStockHold = (tx, order) => (
  releaseHolds(tx, toHoldSubject(order.listingId), order.buyerId)
);

/** Adds `delta` to the quantity of a listing that is not removed, and updates its status. */
export const adjustStock = (tx, listingId, delta) => tx.db.run(sql`
  UPDATE listings SET quantity = quantity + ${delta}, sold_quantity = sold_quantity - ${delta},
    highest_quantity = greatest(highest_quantity, quantity + ${delta}),
    status = CASE WHEN status = 'draft' THEN status WHEN quantity + ${delta} = 0 THEN 'sold_out' ELSE 'active' END
  WHERE id = ${listingId} AND status <> 'removed'`);
