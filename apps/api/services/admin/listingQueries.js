import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { buildSearchQuery } from '../shop/searchQuery.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import { fetchSearchPage } from './search.js';

const paging = keyset('DESC', [['l.position', 'position', 'bigint']]);

const select = sql`
  SELECT l.id, l.position, l.title, l.description, l.photos, l.price_minor, l.currency, l.status, l.created_at,
    l.seller_id AS user_id, u.display_name AS user_name
  FROM listings l JOIN users u ON u.id = l.seller_id`;

export const findListing = (ctx, id) => ctx.db.row(sql`${select} WHERE l.id = ${id}`);

/** Lists active listings, or every published listing of the seller in `query.userId`. */
export const listListings = async (ctx, query) => {
  const searchQuery = await buildSearchQuery(ctx, query);
  const scope = query.userId ? sql`l.seller_id = ${query.userId} AND l.status <> 'draft'` : sql`l.status = 'active'`;
  if (!searchQuery) return fetchFilteredPage(ctx, paging, query, { select, filters: [scope] });
  return fetchSearchPage(ctx, paging, query, {
    select, table: 'listings', alias: 'l', scope, isMatch: sql`search_terms @@ ${searchQuery}::tsquery`,
  });
};
