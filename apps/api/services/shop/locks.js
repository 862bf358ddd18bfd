import sql from 'sql-template-tag';
import { acquireLock } from '../../lib/advisoryLocks.js';
import { NotFoundError } from '../../lib/errors.js';

export const lockListing = async (tx, listingId) => {
  const listing = await tx.db.row(sql`SELECT * FROM listings WHERE id = ${listingId} FOR NO KEY UPDATE`);
  if (!listing) throw new NotFoundError('listing');
  return listing;
};

/** Locks the order's listing and then the order, and returns both rows. */
export const lockOrder = async (tx, orderId) => {
  const listing = await tx.db.row(sql`
    SELECT id, seller_id, status, quantity, ships_to FROM listings
    WHERE id = (SELECT listing_id FROM orders WHERE id = ${orderId}) FOR NO KEY UPDATE`);
  if (!listing) throw new NotFoundError('order');
  const order = await tx.db.row(sql`SELECT * FROM orders WHERE id = ${orderId} FOR NO KEY UPDATE`);
  return { listing, order };
};

/** Serialises the per-buyer limits on unpaid orders and saved addresses. Precedes row locks. */
export const lockBuyer = (tx, buyerId) => acquireLock(tx, `buyer:${buyerId}`);

/** Blocks new orders and payments for all of a seller's listings, and returns their ids. */
export const lockSellerListings = async (tx, sellerId) => {
  const rows = await tx.db.rows(sql`
    SELECT id FROM listings WHERE seller_id = ${sellerId} AND status <> 'removed'
    ORDER BY id FOR NO KEY UPDATE`);
  return rows.map(({ id }) => id);
};
