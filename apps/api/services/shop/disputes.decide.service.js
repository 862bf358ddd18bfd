import { inTransaction } from '../../lib/transaction.js';
import { lockOrder } from './locks.js';
import { applyTransition } from './orderTransitions.js';

const ACTIONS = { refunded: 'decideRefunded', delivered: 'decideDelivered' };

/** Applies the admin's `outcome`, 'refunded' or 'delivered'. Returns the `orders` row. */
export default function decideDispute(ctx, orderId, { outcome, note }) {
  return inTransaction(ctx, async (tx) => {
    const { order } = await lockOrder(tx, orderId);
    return applyTransition(tx, order, { action: ACTIONS[outcome], actor: 'admin', note });
  });
}
