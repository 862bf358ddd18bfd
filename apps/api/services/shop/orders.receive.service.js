import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

export default function receiveOrder(ctx, viewer, orderId) {
  return runOrderAction(ctx, viewer, orderId, (tx, { order, actor }) => (
    applyTransition(tx, order, { action: 'receive', actor })
  ));
}
