import sql from 'sql-template-tag';
import { TIMELINE_LABELS } from '@teeward/rules/shop/labels';
import { ORDER_TIMERS, transition, urgencyFor } from '@teeward/rules/shop/orderFlow';
import { after } from '@teeward/rules/time';
import { assignments } from '../../lib/columns.js';
import combineWrites from '../../lib/combineWrites.js';
import { toRefusalError } from '../../lib/refusals.js';
import { emitToUsers } from '../../realtime/emit.js';
import { applyStatusEffects, buildStockWrites } from './orderEffects.js';
import { notifyTransition } from './orderNotifications.js';
import { toOrderState } from './orderResponse.js';

/** Returns the status that `action` leads to, or throws the transition table's refusal. */
export const requireTransition = (ctx, order, { action, actor }) => {
  const { to, code, problem } = transition(order, action, actor, ctx.clock.now());
  if (problem) throw toRefusalError({ code, message: problem });
  return to;
};

export const getTimerColumns = (status, now) => {
  const { dueAfter, remindAfter } = ORDER_TIMERS[status] ?? {};
  return {
    dueAt: dueAfter ? after(now, dueAfter) : null,
    remindAt: remindAfter ? after(now, remindAfter) : null,
  };
};

export const getUrgencyColumns = (order) => ({
  buyerUrgency: urgencyFor(order, 'buyer'), sellerUrgency: urgencyFor(order, 'seller'),
});

/** Appends `step` to the timeline of `order`, which has its new `status` and `updatedAt`. */
export const buildStepInsert = (order, { action, actor, note = null }) => sql`
  INSERT INTO order_steps (order_id, action, status, actor, note, created_at)
  SELECT ${order.id}, ${action}, ${order.status}, ${actor}, ${note}, ${order.updatedAt}
  WHERE ${action in TIMELINE_LABELS}`;

/** The seller receives no event until the order is paid. */
export const emitOrderUpdate = (tx, order) => {
  for (const role of order.paidAt ? ['buyer', 'seller'] : ['buyer']) {
    emitToUsers(tx, [order[`${role}Id`]], 'order:updated', { order: toOrderState(order, role, tx.clock.now()) });
  }
};

/**
 * The only code that changes an order's status. Requires the locks of `lockOrder`.
 *
 * @param {object} step
 * @param {string} step.action an action of the transition table
 * @param {'buyer' | 'seller' | 'admin' | 'system'} step.actor
 * @param {string} [step.note] shown in the timeline
 * @param {object} [step.columns] further `orders` columns to set, which override the timers
 * @param {boolean} [step.shouldNotify] false when the caller sends its own notification
 */
export const applyTransition = async (tx, order, { columns, shouldNotify = true, ...step }) => {
  const now = tx.clock.now();
  const status = requireTransition(tx, order, step);
  const hasStatusChanged = status !== order.status;
  const changes = {
    status, updatedAt: now, ...(hasStatusChanged && getTimerColumns(status, now)), ...columns,
  };
  const updated = { ...order, ...changes };
  tx.db.send(combineWrites([
    sql`UPDATE orders SET ${assignments(changes)}, ${assignments(getUrgencyColumns(updated))} WHERE id = ${order.id}`,
    buildStepInsert(updated, step),
    ...buildStockWrites(updated, order.status),
  ]));

  if (hasStatusChanged) await applyStatusEffects(tx, updated, { from: order.status, ...step });
  if (shouldNotify) await notifyTransition(tx, updated, step);
  emitOrderUpdate(tx, updated);
  return updated;
};
