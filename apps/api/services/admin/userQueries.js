import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import { buildNameSearch, fetchSearchPage } from './search.js';

const paging = keyset('DESC', [['u.created_at', 'createdAt', 'timestamptz'], ['u.id', 'id', 'uuid']]);

// Admins do not need a user's coordinates or birth year, so the console never reads them.
const select = sql`
  SELECT u.id, u.id AS user_id, u.display_name, u.photo_url, u.handicap, u.level, u.is_instructor,
    u.is_shop, u.shop_name, u.payout_account_id, u.status, u.created_at, a.email,
    (SELECT count(*) FROM reports WHERE target_user_id = u.id) AS report_count
  FROM users u JOIN accounts a ON a.id = u.id`;

export const findUser = (ctx, id) => ctx.db.row(sql`${select} WHERE u.id = ${id}`);

/** `query.q` is a name or an e-mail address. */
export const listUsers = (ctx, query) => {
  if (query.q && !query.q.includes('@')) {
    return fetchSearchPage(ctx, paging, query, {
      select, source: sql`users`, alias: 'u', ...buildNameSearch(query.q),
    });
  }
  const filters = [query.q && sql`a.email = ${query.q.toLowerCase()}`];
  return fetchFilteredPage(ctx, paging, query, { select, filters });
};
