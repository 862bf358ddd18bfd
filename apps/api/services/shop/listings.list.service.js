import sql from 'sql-template-tag';
import {
  joinVisibleSeller, LISTING_SORTS, LISTING_SUMMARY, toListingSummary,
} from './listingQueries.js';
import buildListingScans from './listingScans.js';
import { buildSearchQuery } from './searchQuery.js';

export default async function listListings(ctx, viewer, query) {
  const paging = LISTING_SORTS[query.sort ?? 'newest'];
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
