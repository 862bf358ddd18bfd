import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function refundOrder(ctx, viewer, orderId) {
  return runOrderAction(ctx, viewer, orderId, (tx, { order, actor }) => {
    const isCancellation = actor === 'seller' && order.status === 'paid';
    return applyTransition(tx, order, { action: isCancellation ? 'cancel' : 'refund', actor });
  });
}
