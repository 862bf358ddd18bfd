import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { lockGolfersExclusively } from '../people/golferLocks.js';

export const lockListing = async (tx, listingId) => {
  const [listing] = await tx.db.wideRows(sql`SELECT * FROM listings WHERE id = ${listingId} FOR NO KEY UPDATE`);
  if (!listing) throw new NotFoundError('listing');
  return listing;
};

/** Locks the order's listing and then the order, and returns both rows. */
export const lockOrder = async (tx, orderId) => {
  const [order] = await tx.db.wideRows(sql`
    WITH listing AS (
      SELECT id, seller_id AS "sellerId", status, quantity, ships_to AS "shipsTo" FROM listings
      WHERE id = (SELECT listing_id FROM orders WHERE id = ${orderId}) FOR NO KEY UPDATE
    )
    SELECT o.*, to_json(listing) AS listing FROM listing, orders o WHERE o.id = ${orderId} FOR NO KEY UPDATE OF o`);
  if (!order) throw new NotFoundError('order');
  return { order, listing: order.listing };
};

/** Takes the place of `lockGolfer`, and also serialises the limits on orders and addresses. */
export const lockBuyer = (tx, buyerId) => lockGolfersExclusively(tx, [buyerId]);

/**
 * Blocks new orders and payments for a seller's listings, by locking the active ones and those with
 * an unshipped order. Requires `lockGolfersExclusively`, which stops the seller's own edits.
 */
export const lockSellerListings = (tx, sellerId) => tx.db.run(sql`
  SELECT FROM listings WHERE id = ANY(ARRAY(
    SELECT id FROM listings WHERE seller_id = ${sellerId} AND status = 'active'
    UNION ALL SELECT listing_id FROM orders WHERE seller_id = ${sellerId} AND status IN ('pending_payment', 'paid', 'disputed')
  )) ORDER BY id FOR NO KEY UPDATE`);
