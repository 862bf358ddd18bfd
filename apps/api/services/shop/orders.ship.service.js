import { applyTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

/** Ships a paid order, or corrects the tracking of a shipped one. A repeat changes nothing. */
export default function shipOrder(ctx, viewer, orderId, { carrier, trackingNo }) {
  return runOrderAction(ctx, viewer, orderId, async (tx, { order, actor }) => {
    const isCorrection = order.status === 'shipped' && actor === 'seller';
    if (isCorrection && order.carrier === carrier && order.trackingNo === trackingNo) return;
    await applyTransition(tx, order, {
      action: isCorrection ? 'correctTracking' : 'ship',
      actor,
      note: `${carrier} ${trackingNo}`,
      columns: { carrier, trackingNo },
    });
  });
}
