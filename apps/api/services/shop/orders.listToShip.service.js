import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { fetchOrderPage } from './orderQueries.js';

const paging = keyset('ASC', [['o.paid_at', 'paidAt', 'timestamptz'], ['o.number', 'number', 'bigint']]);

export default function listOrdersToShip(ctx, viewer, query) {
  const condition = sql`o.seller_id = ${viewer.id} AND o.status = 'paid'`;
  return fetchOrderPage(ctx, viewer, { condition, paging, query });
}
