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

// Subqueries, because the planner would join by reading every account.
export const listPayoutLines = (ctx, batchId) => ctx.db.rows(sql`
  SELECT l.*, (SELECT coalesce(shop_name, display_name) FROM users WHERE id = l.user_id) AS payee_name,
    (SELECT email FROM accounts WHERE id = l.user_id)
  FROM payout_lines l WHERE l.batch_id = ${batchId} ORDER BY l.position`);
