import sql from 'sql-template-tag';
import { abandonOrders } from './orderAbandonment.js';
import { lockSellerListings } from './locks.js';
import listOpenSales from './orders.listOpenSales.service.js';

/**
 * For suspension: cancels the golfer's unpaid purchases and sales, and refunds their unshipped
 * sales. Their listings stay, hidden while the account is. Requires `lockGolfersExclusively`.
 */
export default async function withdrawGolferFromShop(tx, userId) {
  await lockSellerListings(tx, userId);
  const saleIds = (await listOpenSales(tx, userId)).map(({ id }) => id);
  await abandonOrders(tx, sql`id = ANY(${saleIds})`, 'The seller can no longer ship this order.');
  await abandonOrders(tx, sql`status = 'pending_payment' AND (buyer_id = ${userId} OR seller_id = ${userId})`);
}
