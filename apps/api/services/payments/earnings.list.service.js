import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { selectEarnings } from './earningsQueries.js';

const paging = keyset('DESC', [['e.created_at', 'createdAt', 'timestamptz'], ['e.id', 'id', 'uuid']]);

export default async function listEarnings(ctx, viewer, query) {
  const { currency } = ctx.config;
  const [{ rows, pagination }, balance] = await Promise.all([
    fetchPage(ctx, paging, query, selectEarnings(viewer.id)),
    ctx.db.row(sql`
      SELECT coalesce(sum(net_minor) FILTER (WHERE status = 'held'), 0) AS held_minor,
        coalesce(sum(net_minor) FILTER (WHERE status = 'available'), 0) AS available_minor,
        (SELECT coalesce(sum(l.net_minor), 0) FROM payout_lines l JOIN payout_batches b ON b.id = l.batch_id
          WHERE l.user_id = ${viewer.id} AND l.currency = ${currency} AND b.paid_at IS NOT NULL) AS paid_out_minor
      FROM earnings WHERE user_id = ${viewer.id} AND currency = ${currency} AND status IN ('held', 'available')`),
  ]);
  return { earnings: rows, pagination, balance: { ...balance, currency } };
}
