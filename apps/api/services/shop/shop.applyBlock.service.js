import sql from 'sql-template-tag';
import { abandonOrders } from './orderAbandonment.js';

/** Cancels the pair's unpaid orders. Paid orders continue. Requires `lockGolfersExclusively`. */
export default function applyBlockToShop(tx, blockerId, blockedId) {
  const userIds = [blockerId, blockedId];
  return abandonOrders(tx, sql`
    status = 'pending_payment' AND buyer_id = ANY(${userIds}) AND seller_id = ANY(${userIds})`);
}
