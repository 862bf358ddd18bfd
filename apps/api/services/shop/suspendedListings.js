import sql from 'sql-template-tag';

// The flag keeps a suspended seller's listings out of the shop's indexes, so no page reads them.

export const suspendListings = (tx, sellerId) => tx.db.run(sql`
  UPDATE listings SET is_seller_suspended = true WHERE seller_id = ${sellerId} AND status = 'active'`);

export const restoreListings = (tx, sellerId) => tx.db.run(sql`
  UPDATE listings SET is_seller_suspended = false WHERE seller_id = ${sellerId} AND is_seller_suspended`);
