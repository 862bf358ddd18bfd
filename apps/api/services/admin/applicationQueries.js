import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const PAGING_COLUMNS = [['p.created_at', 'createdAt', 'timestamptz'], ['p.id', 'id', 'uuid']];
const oldestFirst = keyset('ASC', PAGING_COLUMNS);
const newestFirst = keyset('DESC', PAGING_COLUMNS);

const select = sql`
  SELECT p.*, u.display_name AS user_name, a.email
  FROM applications p JOIN users u ON u.id = p.user_id JOIN accounts a ON a.id = p.user_id`;

export const findApplication = (ctx, id) => ctx.db.row(sql`${select} WHERE p.id = ${id}`);

export const listApplications = (ctx, query) => {
  const paging = query.state === 'pending' ? oldestFirst : newestFirst;
  return fetchFilteredPage(ctx, paging, query, { select, filters: [sql`p.state = ${query.state}`] });
};
