import sql from 'sql-template-tag';
import { URGENCY } from '@teeward/rules/shop/orderFlow';
import { countOf } from '@teeward/rules/text';
import { ConflictError } from '../../lib/errors.js';
import { eraseOrderAddresses } from './addressBook.js';
import { lockSellerListings } from './locks.js';
import listOpenSales from './orders.listOpenSales.service.js';
import withdrawGolferFromShop from './shop.withdrawGolfer.service.js';

/**
 * For account deletion: removes the golfer's listings, unpaid orders and addresses. Throws 409
 * `open_orders`, with `orders`, while they have open sales. Requires `lockGolfersExclusively`.
 */
export default async function eraseGolferFromShop(tx, userId) {
  // Locked before the check, so that no payment can open a sale after it.
  await lockSellerListings(tx, userId);
  const orders = await listOpenSales(tx, userId);
  if (orders.length > 0) {
    const message = `Finish or refund your ${countOf(orders.length, 'open sale')} before you delete your account.`;
    throw new ConflictError('open_orders', message, { orders });
  }

  await withdrawGolferFromShop(tx, userId);
  await tx.db.run(sql`
    UPDATE listings SET status = 'removed' WHERE seller_id = ${userId} AND status IN ('draft', 'active', 'sold_out')`);
  await tx.db.run(sql`DELETE FROM addresses WHERE user_id = ${userId}`);
  const isListedPurchase = sql`buyer_id = ${userId} AND NOT was_replaced`;
  // An open purchase that finishes concurrently then waits, and erases its own address.
  await tx.db.run(sql`
    SELECT FROM orders WHERE ${isListedPurchase} AND buyer_urgency > ${URGENCY.finished} FOR NO KEY UPDATE`);
  await eraseOrderAddresses(tx, sql`${isListedPurchase} AND buyer_urgency = ${URGENCY.finished}`);
  await eraseOrderAddresses(tx, sql`buyer_id = ${userId} AND status = 'cancelled' AND was_replaced`);
}
