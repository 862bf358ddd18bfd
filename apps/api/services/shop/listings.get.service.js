import sql, { raw } from 'sql-template-tag';
import { OTHER_LISTINGS_SHOWN } from '@teeward/rules/shop/limits';
import { NotFoundError } from '../../lib/errors.js';
import { heldCount } from '../holds/holds.js';
import { NO_GATEWAY_MESSAGE } from '../payments/gateway.js';
import {
  joinVisibleSeller, LISTING_SUMMARY, toHoldSubject, toListingSummary,
} from './listingQueries.js';
import { getSellerActions } from './sellerActions.js';

const getBuyRefusal = (ctx, { summary, available }) => {
  if (summary.status === 'sold_out') return 'This item has sold.';
  if (available === 0) return "Another golfer is paying for this. If they don't finish, it's back in a few minutes.";
  return ctx.gateway ? null : NO_GATEWAY_MESSAGE;
};

const getPermissions = (ctx, viewer, row) => {
  if (row.summary.sellerId === viewer.id) {
    return { actions: getSellerActions(row.summary, viewer), whyNot: {} };
  }
  const refusal = getBuyRefusal(ctx, row);
  return refusal
    ? { actions: ['message'], whyNot: { buy: refusal } }
    : { actions: ['buy', 'message'], whyNot: {} };
};

export default async function getListing(ctx, viewer, listingId) {
  const heldByOthers = heldCount(toHoldSubject(raw('l.id')), ctx.clock.now(), { exceptUserId: viewer.id });
  const row = await ctx.db.row(sql`
    SELECT detail.*, ARRAY(
      SELECT ${LISTING_SUMMARY} FROM listings l
      WHERE l.seller_id = detail.seller_id AND l.status = 'active' AND l.id <> ${listingId}
      ORDER BY l.position DESC LIMIT ${raw(String(OTHER_LISTINGS_SHOWN))}
    ) AS other_listings
    FROM (
      SELECT ${LISTING_SUMMARY} AS summary, seller, l.seller_id, l.description, l.ships_to,
        greatest(l.quantity - ${heldByOthers}, 0) AS available,
        (SELECT completed_sales FROM seller_totals WHERE seller_id = l.seller_id),
        (SELECT id FROM orders
          WHERE listing_id = l.id AND buyer_id = ${viewer.id} AND status = 'pending_payment') AS unpaid_order_id
      FROM listings l ${joinVisibleSeller(viewer.id)}
      WHERE l.id = ${listingId} AND (l.status IN ('active', 'sold_out') OR l.seller_id = ${viewer.id})
    ) detail`);
  if (!row) throw new NotFoundError('listing');

  return {
    description: row.description,
    shipsTo: row.shipsTo,
    available: row.available,
    unpaidOrderId: row.unpaidOrderId,
    seller: { completedSales: row.completedSales ?? 0, ...row.seller },
    otherListings: row.otherListings
      .map((summary) => toListingSummary({ summary, seller: row.seller })),
    ...row.summary,
    ...getPermissions(ctx, viewer, row),
  };
}
