import sql, { empty } from 'sql-template-tag';
import { fetchPage } from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { toOrderResponse } from './orderResponse.js';
import { selectOrderHold } from './stock.js';

/** The SELECT and FROM clauses for `toOrderResponse`. The `orders` row is `o`. */
export const selectOrders = (ctx, viewerId, extraColumns = empty) => sql`
  SELECT o.*, ${publicGolfer('buyer')} AS buyer, ${publicGolfer('seller')} AS seller,
    CASE WHEN o.buyer_id = ${viewerId} THEN ${visibleTo(viewerId, 'seller')}
      ELSE ${visibleTo(viewerId, 'buyer')} END AS is_counterparty_visible,
    (${selectOrderHold(ctx.clock.now())}) AS hold_expires_at,
    p.status AS payment_status, p.purpose, p.subject_id, p.description, p.amount_minor,
    p.provider_intent_id, p.pay_url, p.pending_since, p.failure_message, p.closed_at,
    p.succeeded_at, p.refusal_code, p.refund_owed_at, p.refund_reason ${extraColumns}
  FROM orders o
  JOIN payments p ON p.id = o.payment_id
  JOIN users buyer ON buyer.id = o.buyer_id
  JOIN users seller ON seller.id = o.seller_id`;

export const fetchOrderPage = async (ctx, viewer, { condition, paging, query }) => {
  const { rows, pagination } = await fetchPage(ctx, paging, query, sql`
    ${selectOrders(ctx, viewer.id)}
    WHERE ${condition}`);
  const now = ctx.clock.now();
  return { orders: rows.map((row) => toOrderResponse(row, viewer.id, now)), pagination };
};
