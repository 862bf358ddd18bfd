import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const PAGING_COLUMNS = [['r.created_at', 'createdAt', 'timestamptz'], ['r.id', 'id', 'uuid']];
const PAGING_BY_STATE = { open: keyset('ASC', PAGING_COLUMNS), resolved: keyset('DESC', PAGING_COLUMNS) };

const select = sql`
  SELECT r.*, r.target_user_id AS user_id, u.display_name AS user_name, u.status AS user_status,
    reporter.display_name AS reporter_name,
    CASE r.target_type
      WHEN 'listing' THEN (SELECT status = 'removed' FROM listings WHERE id = r.target_id)
      WHEN 'event' THEN (SELECT removed_at IS NOT NULL FROM events WHERE id = r.target_id)
    END AS is_target_removed
  FROM reports r JOIN users u ON u.id = r.target_user_id JOIN users reporter ON reporter.id = r.reporter_id`;

export const findReport = (ctx, id) => ctx.db.row(sql`${select} WHERE r.id = ${id}`);

export const listReports = (ctx, query) => (
  fetchFilteredPage(ctx, PAGING_BY_STATE[query.state], query, { select, filters: [sql`r.state = ${query.state}`] })
);
