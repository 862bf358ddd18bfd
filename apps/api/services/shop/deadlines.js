import sql from 'sql-template-tag';
import { ORDER_TIMERS } from '@teeward/rules/shop/orderFlow';
import forEachDue from '../../lib/forEachDue.js';
import isDueBy from '../../lib/isDueBy.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockOrder } from './locks.js';
import { notifyDeadline } from './orderNotifications.js';
import { applyTransition } from './orderTransitions.js';

const DEADLINE_COLUMNS = { dueAt: 'due_at', remindAt: 'remind_at' };

const forEachOverdueOrder = async (ctx, deadline, handleOrder) => {
  const now = ctx.clock.now();
  const rows = await ctx.db.rows(sql`SELECT id FROM orders WHERE ${isDueBy(DEADLINE_COLUMNS[deadline], now)}`);
  await forEachDue(rows, ({ id }) => inTransaction(ctx, async (tx) => {
    const { order } = await lockOrder(tx, id);
    // A golfer or another node may have changed the order since it was selected.
    if (order[deadline] && order[deadline] <= now) await handleOrder(tx, order);
  }));
};

const advanceOverdueOrders = (ctx) => forEachOverdueOrder(ctx, 'dueAt', (tx, order) => (
  applyTransition(tx, order, { action: ORDER_TIMERS[order.status].action, actor: 'system' })
));

const sendOrderReminders = (ctx) => forEachOverdueOrder(ctx, 'remindAt', async (tx, order) => {
  await tx.db.run(sql`UPDATE orders SET remind_at = NULL WHERE id = ${order.id}`);
  await notifyDeadline(tx, order);
});

export default [advanceOverdueOrders, sendOrderReminders];
