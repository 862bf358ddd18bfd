import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function cancelOrder(ctx, viewer, orderId) {
  return runOrderAction(ctx, viewer, orderId, (tx, { order, actor }) => {
    // A seller may cancel any unshipped order. During a dispute that transition is named `refund`.
    const isRefund = actor === 'seller' && order.status === 'disputed' && order.disputedFrom === 'paid';
    return applyTransition(tx, order, { action: isRefund ? 'refund' : 'cancel', actor });
  });
}
