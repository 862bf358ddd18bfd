import sql from 'sql-template-tag';
import {
  joinVisibleSeller, LISTING_SORTS, LISTING_SUMMARY, selectSellerListings, toListingSummary,
} from './listingQueries.js';
import { getSellerActions } from './sellerActions.js';

const paging = LISTING_SORTS.newest;

export default async function listOwnListings(ctx, viewer, query) {
  const statuses = query.status ? [query.status] : ['draft', 'active', 'sold_out'];
  const { rows, pagination } = paging.page(await ctx.db.rows(sql`
    SELECT l.position, ${LISTING_SUMMARY} AS summary, seller
    FROM ${selectSellerListings(viewer.id, statuses, query)} l ${joinVisibleSeller(viewer.id)}
    ${paging.orderAndLimit(query)}`), query);
  const listings = rows
    .map((row) => ({ actions: getSellerActions(row.summary, viewer), ...toListingSummary(row) }));
  return { listings, pagination };
}
