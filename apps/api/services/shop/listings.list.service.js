import sql from 'sql-template-tag';
import {
  joinVisibleSeller, LISTING_SORTS, LISTING_SUMMARY, toListingSummary,
} from './listingQueries.js';
import buildListingScans from './listingScans.js';
import { buildSearchQuery } from './searchQuery.js';

export default async function listListings(ctx, viewer, query) {
  const paging = LISTING_SORTS[query.sort ?? 'newest'];
  const scans = await buildListingScans(ctx, query, paging, await buildSearchQuery(ctx, query));
  let fetchedRows;
  for (const scan of scans) {
    fetchedRows = await ctx.db.rows(sql`
      SELECT l.position, l.price_minor, ${LISTING_SUMMARY} AS summary, seller
      FROM (${scan}) l ${joinVisibleSeller(viewer.id)} ${paging.orderAndLimit(query)}`);
    if (fetchedRows.length > query.limit) break;
  }
  const { rows, pagination } = paging.page(fetchedRows, query);
  return { listings: rows.map(toListingSummary), pagination };
}
