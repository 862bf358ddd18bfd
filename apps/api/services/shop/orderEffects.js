import sql from 'sql-template-tag';
import { OPEN_STATUSES } from '@teeward/rules/shop/orderFlow';
import combineWrites from '../../lib/combineWrites.js';
import { releaseEarnings } from '../payments/earnings.js';
import { closePayments } from '../payments/payments.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { eraseOrderAddresses } from './addressBook.js';
import { getRefundReason } from './orderNotifications.js';
import { buildStockRelease, buildStockUpdate } from './stock.js';

/** What entering each status does to stock and money. */
const STATUS_EFFECTS = {
  paid: (tx, order, { from }) => {
    if (from !== 'pending_payment') return;
    tx.db.send(combineWrites([
      buildStockUpdate(order.listingId, -order.qty), buildStockRelease(order),
    ]));
  },
  cancelled: async (tx, order) => {
    await tx.db.run(buildStockRelease(order));
    await closePayments(tx, { purpose: 'order', subjectId: order.id });
  },
  refunded: async (tx, order, step) => {
    await oweRefunds(tx, [order.paymentId], getRefundReason(step));
    if (!order.trackingNo) await tx.db.run(buildStockUpdate(order.listingId, order.qty));
  },
  delivered: async (tx, order) => {
    await releaseEarnings(tx, 'order', [order.id]);
    await tx.db.run(sql`
      INSERT INTO seller_totals (seller_id, completed_sales) VALUES (${order.sellerId}, 1)
      ON CONFLICT (seller_id) DO UPDATE SET completed_sales = seller_totals.completed_sales + 1`);
  },
};

const closeDispute = (tx, order, { action, actor, note }) => tx.db.run(sql`
  UPDATE disputes SET closed_at = ${tx.clock.now()}, note = ${actor === 'admin' ? note : null},
    outcome = ${action === 'withdrawDispute' ? 'withdrawn' : order.status}
  WHERE order_id = ${order.id} AND closed_at IS NULL`);

/** @param {object} order the row after it left the status `step.from` */
export default async function applyStatusEffects(tx, order, step) {
  if (step.from === 'disputed') await closeDispute(tx, order, step);
  await STATUS_EFFECTS[order.status]?.(tx, order, step);
  if (!OPEN_STATUSES.includes(order.status)) {
    await eraseOrderAddresses(tx, sql`
      id = ${order.id} AND (SELECT status FROM users WHERE id = ${order.buyerId}) = 'deleted'`);
  }
}
