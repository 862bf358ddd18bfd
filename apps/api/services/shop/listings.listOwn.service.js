import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { joinVisibleSeller, LISTING_SUMMARY, toListingSummary } from './listingQueries.js';
import { getSellerActions } from './sellerActions.js';

const paging = keyset('DESC', [['l.position', 'position', 'bigint']]);

export default async function listOwnListings(ctx, viewer, query) {
  const hasStatus = query.status ? sql`l.status = ${query.status}` : sql`l.status <> 'removed'`;
  const { rows, pagination } = await fetchPage(ctx, paging, query, sql`
    SELECT l.position, ${LISTING_SUMMARY} AS summary, seller
    FROM listings l ${joinVisibleSeller(viewer.id)}
    WHERE l.seller_id = ${viewer.id} AND ${hasStatus}`);
  const listings = rows
    .map((row) => ({ actions: getSellerActions(row.summary, viewer), ...toListingSummary(row) }));
  return { listings, pagination };
}
