import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const paging = keyset('ASC', [['p.refund_owed_at', 'refundOwedAt', 'timestamptz'], ['p.id', 'id', 'uuid']]);

export const listOwedRefunds = (ctx, query) => fetchFilteredPage(ctx, paging, query, {
  select: sql`
    SELECT p.*, p.payer_id AS user_id, u.display_name AS user_name
    FROM payments p JOIN users u ON u.id = p.payer_id`,
  filters: [sql`p.refund_owed_at IS NOT NULL AND p.status = 'succeeded'`],
});
