import sql from 'sql-template-tag';
import { after } from '@teeward/rules/time';
import { isOpenDisputeOf } from './orderEffects.js';
import { applyTransition, requireTransition } from './orderTransitions.js';
import runOrderAction from './runOrderAction.js';

/** Restores the order's previous status, and its timers with the time that they had left. */
export default function withdrawDispute(ctx, viewer, orderId) {
  return runOrderAction(ctx, viewer, orderId, async (tx, { order, actor }) => {
    const step = { action: 'withdrawDispute', actor };
    requireTransition(tx, order, step);
    const { openedAt, pausedDueAt, pausedRemindAt } = await tx.db.row(sql`
      SELECT * FROM disputes WHERE ${isOpenDisputeOf(orderId)}`);
    const pausedMs = tx.clock.now() - openedAt;
    const columns = {
      awaitsReply: false,
      dueAt: after(pausedDueAt, pausedMs),
      remindAt: pausedRemindAt && after(pausedRemindAt, pausedMs),
    };
    await applyTransition(tx, order, { ...step, columns });
  });
}
