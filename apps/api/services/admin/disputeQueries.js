import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const paging = keyset('ASC', [['d.opened_at', 'openedAt', 'timestamptz'], ['d.id', 'id', 'uuid']]);

const select = sql`
  SELECT d.*, o.number, o.title, o.total_minor, o.fee_minor, o.currency, o.buyer_id,
    buyer.display_name AS buyer_name, o.seller_id AS user_id, seller.display_name AS user_name
  FROM disputes d JOIN orders o ON o.id = d.order_id
  JOIN users buyer ON buyer.id = o.buyer_id JOIN users seller ON seller.id = o.seller_id`;

export const findDispute = (ctx, id) => ctx.db.row(sql`${select} WHERE d.id = ${id}`);

export const listOpenDisputes = (ctx, query) => fetchFilteredPage(ctx, paging, query, {
  select, filters: [sql`d.closed_at IS NULL`],
});

export const getOrderWithTimeline = async (ctx, orderId) => ({
  ...await ctx.db.row(sql`SELECT * FROM orders WHERE id = ${orderId}`),
  timeline: await ctx.db.rows(sql`SELECT * FROM order_steps WHERE order_id = ${orderId} ORDER BY position`),
});
