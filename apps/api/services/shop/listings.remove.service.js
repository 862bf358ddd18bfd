import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { abandonUnpaidOrders } from './orderAbandonment.js';

/**
 * Removes a listing and cancels its unpaid orders. The caller checks permission.
 * @returns {Promise<{ id: string, sellerId: string, title: string }>}
 */
export default function removeListing(ctx, listingId) {
  return inTransaction(ctx, async (tx) => {
    const listing = await tx.db.row(sql`
      UPDATE listings SET status = 'removed' WHERE id = ${listingId} RETURNING id, seller_id, title`);
    if (!listing) throw new NotFoundError('listing');
    await abandonUnpaidOrders(tx, listingId);
    return listing;
  });
}
