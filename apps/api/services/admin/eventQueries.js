import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import buildEventSearch from '../events/eventSearch.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import { EMPTY_SEARCH, fetchSearchPage } from './search.js';

const paging = keyset('DESC', [['e.created_at', 'createdAt', 'timestamptz'], ['e.id', 'id', 'uuid']]);

const select = sql`
  SELECT e.*, e.host_id AS user_id, u.display_name AS user_name FROM events e JOIN users u ON u.id = e.host_id`;

export const findEvent = (ctx, id) => ctx.db.row(sql`${select} WHERE e.id = ${id}`);

export const listEvents = (ctx, query) => {
  const scope = query.userId ? sql`e.host_id = ${query.userId}` : sql`TRUE`;
  if (!query.q) return fetchFilteredPage(ctx, paging, query, { select, filters: [scope] });
  const search = buildEventSearch(query.q) ?? EMPTY_SEARCH;
  return fetchSearchPage(ctx, paging, query, {
    select, source: sql`(SELECT * FROM events e WHERE ${scope})`, alias: 'e', ...search,
  });
};
