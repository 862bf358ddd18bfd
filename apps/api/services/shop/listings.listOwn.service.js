import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import {
  getSellerActions, joinVisibleSeller, LISTING_SUMMARY, toListingSummary,
} from './listingQueries.js';

const paging = keyset('DESC', [['l.position', 'position', 'bigint']]);

export default async function listOwnListings(ctx, viewer, query) {
  const statuses = query.status ? [query.status] : ['draft', 'active', 'sold_out'];
  const { rows, pagination } = paging.page(await ctx.db.rows(sql`
    SELECT l.position, ${LISTING_SUMMARY} AS summary, seller
    FROM listings l ${joinVisibleSeller(viewer.id)}
    WHERE l.seller_id = ${viewer.id} AND l.status = ANY(${statuses}) AND ${paging.after(query)}
    ${paging.orderAndLimit(query)}`), query);
  const listings = rows
    .map((row) => ({ ...toListingSummary(row), actions: getSellerActions(row.summary, viewer) }));
  return { listings, pagination };
}
