import sql from 'sql-template-tag';
import { OPEN_STATUSES } from '@teeward/rules/shop/orderFlow';
import { releaseEarnings } from '../payments/earnings.js';
import { closePayments } from '../payments/payments.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { eraseOrderAddresses } from './addressBook.js';
import { getRefundReason } from './orderNotifications.js';
import { buildStockRelease, buildStockUpdate } from './stock.js';

/** Returns the stock writes for `order` as it leaves `previousStatus`. */
export const buildStockWrites = (order, previousStatus) => {
  const { status, listingId, qty } = order;
  if (status === 'paid' && previousStatus === 'pending_payment') {
    return [buildStockUpdate(listingId, -qty), buildStockRelease(order)];
  }
  if (status === 'cancelled') return [buildStockRelease(order)];
  if (status === 'refunded' && !order.trackingNo) return [buildStockUpdate(listingId, qty)];
  return [];
};

/** What entering each status does to money. */
const STATUS_EFFECTS = {
  cancelled: (tx, order) => closePayments(tx, { purpose: 'order', subjectId: order.id }),
  refunded: (tx, order, step) => oweRefunds(tx, [order.paymentId], getRefundReason(step)),
  delivered: async (tx, order) => {
    await releaseEarnings(tx, 'order', [order.id]);
    await tx.db.run(sql`
      INSERT INTO seller_totals (seller_id, completed_sales) VALUES (${order.sellerId}, 1)
      ON CONFLICT (seller_id) DO UPDATE SET completed_sales = seller_totals.completed_sales + 1`);
  },
};

/** Tests `outcome`, because `closed_at IS NULL` would let the planner scan all open disputes. */
export const isOpenDisputeOf = (orderId) => sql`order_id = ${orderId} AND outcome IS NULL`;

const closeDispute = (tx, order, { action, actor, note }) => tx.db.run(sql`
  UPDATE disputes SET closed_at = ${tx.clock.now()}, note = ${actor === 'admin' ? note : null},
    outcome = ${action === 'withdrawDispute' ? 'withdrawn' : order.status}
  WHERE ${isOpenDisputeOf(order.id)}`);

/** @param {object} order the row after it left the status `step.from` */
export const applyStatusEffects = async (tx, order, step) => {
  if (step.from === 'disputed') await closeDispute(tx, order, step);
  await STATUS_EFFECTS[order.status]?.(tx, order, step);
  if (!OPEN_STATUSES.includes(order.status)) {
    await eraseOrderAddresses(tx, sql`
      id = ${order.id} AND (SELECT status FROM users WHERE id = ${order.buyerId}) = 'deleted'`);
  }
};
