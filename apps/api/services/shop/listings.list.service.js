import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { joinVisibleSeller, LISTING_SUMMARY, toListingSummary } from './listingQueries.js';
import buildListingScans from './listingScans.js';
import { buildSearchQuery } from './searchQuery.js';

const POSITION = ['l.position', 'position', 'bigint'];
const PRICE = ['l.price_minor', 'priceMinor', 'bigint'];
const SORTS = {
  newest: keyset('DESC', [POSITION]),
  price_asc: keyset('ASC', [PRICE, POSITION]),
  price_desc: keyset('DESC', [PRICE, POSITION]),
};

export default async function listListings(ctx, viewer, query) {
  const paging = SORTS[query.sort ?? 'newest'];
  let fetchedRows;
  for (const scan of buildListingScans(query, paging, await buildSearchQuery(ctx, query))) {
    fetchedRows = await ctx.db.rows(sql`
      SELECT l.position, l.price_minor, ${LISTING_SUMMARY} AS summary, seller
      FROM (${scan}) l ${joinVisibleSeller(viewer.id)} ${paging.orderAndLimit(query)}`);
    if (fetchedRows.length > query.limit) break;
  }
  const { rows, pagination } = paging.page(fetchedRows, query);
  return { listings: rows.map(toListingSummary), pagination };
}
