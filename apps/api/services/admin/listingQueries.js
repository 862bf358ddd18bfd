import sql from 'sql-template-tag';
import { IS_ON_SALE, LISTING_SORTS, selectSellerListings } from '../shop/listingQueries.js';
import { buildSearchQuery } from '../shop/searchQuery.js';
import fetchFilteredPage from './fetchFilteredPage.js';
import { fetchSearchPage } from './search.js';

const paging = LISTING_SORTS.newest;

const selectListings = (source) => sql`
  SELECT l.id, l.position, l.title, l.description, l.photos, l.price_minor, l.currency, l.status, l.created_at,
    l.seller_id AS user_id, u.display_name AS user_name
  FROM ${source} l JOIN users u ON u.id = l.seller_id`;
const select = selectListings(sql`listings`);

export const findListing = (ctx, id) => ctx.db.row(sql`${select} WHERE l.id = ${id}`);

/** Lists the listings on sale, or every published listing of the seller in `query.userId`. */
export const listListings = async (ctx, query) => {
  const searchQuery = await buildSearchQuery(ctx, query);
  const source = query.userId
    ? selectSellerListings(query.userId, ['active', 'sold_out', 'removed'], query)
    : sql`(SELECT * FROM listings l WHERE ${IS_ON_SALE})`;
  if (!searchQuery) {
    return fetchFilteredPage(ctx, paging, query, { select: selectListings(source) });
  }
  return fetchSearchPage(ctx, paging, query, {
    select, source, alias: 'l', isMatch: sql`search_terms @@ ${searchQuery}::tsquery`,
  });
};
