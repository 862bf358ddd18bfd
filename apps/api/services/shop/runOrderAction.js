import { NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockOrder } from './locks.js';
import { getOrderRole } from './orderResponse.js';
import getOrder from './orders.get.service.js';

/**
 * Calls `performAction(tx, { order, listing, actor })` under the order's locks, where `actor` is
 * the viewer's role, and returns the updated order. Throws 404 when the viewer has no role.
 */
export default async function runOrderAction(ctx, viewer, orderId, performAction) {
  await inTransaction(ctx, async (tx) => {
    const { order, listing } = await lockOrder(tx, orderId);
    const actor = getOrderRole(order, viewer.id);
    if (!actor) throw new NotFoundError('order');
    await performAction(tx, { order, listing, actor });
  });
  return getOrder(ctx, viewer, orderId);
}
