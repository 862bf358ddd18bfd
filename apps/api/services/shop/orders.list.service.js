import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { fetchOrderPage } from './orderQueries.js';

const NUMBER = ['o.number', 'number', 'bigint'];
const PAGING = {
  buyer: keyset('DESC', [['o.buyer_urgency', 'buyerUrgency', 'bigint'], NUMBER]),
  seller: keyset('DESC', [['o.seller_urgency', 'sellerUrgency', 'bigint'], NUMBER]),
};

export default function listOrders(ctx, viewer, query) {
  const condition = query.role === 'buyer'
    ? sql`o.buyer_id = ${viewer.id} AND NOT o.was_replaced`
    : sql`o.seller_id = ${viewer.id} AND o.paid_at IS NOT NULL`;
  return fetchOrderPage(ctx, viewer, { condition, paging: PAGING[query.role], query });
}
