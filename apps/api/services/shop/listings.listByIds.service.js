import sql from 'sql-template-tag';
import { joinVisibleSeller, LISTING_SUMMARY, toListingSummary } from './listingQueries.js';

/** Returns the summaries of those `listingIds` that the viewer may see. */
export default async function listListingsByIds(ctx, viewer, listingIds) {
  const rows = await ctx.db.rows(sql`
    SELECT ${LISTING_SUMMARY} AS summary, seller FROM listings l ${joinVisibleSeller(viewer.id)}
    WHERE l.id = ANY(${listingIds}) AND l.status IN ('active', 'sold_out')`);
  return rows.map(toListingSummary);
}
