import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const paging = keyset('DESC', [['b.number', 'number', 'bigint']]);

const select = sql`SELECT * FROM payout_batches b`;

export const findPayoutBatch = (ctx, id) => ctx.db.row(sql`${select} WHERE b.id = ${id}`);

/** Returns a page of batches, and as `dueTotals` the available earnings that are in no batch. */
export const listPayouts = async (ctx, query) => ({
  ...await fetchFilteredPage(ctx, paging, query, { select }),
  dueTotals: await ctx.db.rows(sql`
    SELECT currency, sum(net_minor) AS net_minor FROM earnings
    WHERE status = 'available' AND payout_batch_id IS NULL GROUP BY currency`),
});

export const listPayoutLines = (ctx, batchId) => ctx.db.rows(sql`
  SELECT l.*, coalesce(u.shop_name, u.display_name) AS payee_name, a.email
  FROM payout_lines l JOIN users u ON u.id = l.user_id JOIN accounts a ON a.id = l.user_id
  WHERE l.batch_id = ${batchId} ORDER BY l.position`);
