import sql from 'sql-template-tag';
import mergeRanges from '../../lib/mergeRanges.js';
import keyset from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { formatJsonTimestamp } from './jsonTimestamp.js';

const POSITION = ['l.position', 'position', 'bigint'];
const PRICE = ['l.price_minor', 'priceMinor', 'bigint'];
export const LISTING_SORTS = {
  newest: keyset('DESC', [POSITION]),
  price_asc: keyset('ASC', [PRICE, POSITION]),
  price_desc: keyset('DESC', [PRICE, POSITION]),
};

/** The predicate of the shop's indexes, for the `listings` row `l`. */
export const IS_ON_SALE = sql`l.status = 'active' AND NOT l.is_seller_suspended`;

/** Returns a subquery of the seller's listings in `statuses` past the cursor, newest first. */
export const selectSellerListings = (sellerId, statuses, query) => (
  mergeRanges(LISTING_SORTS.newest, 'l', statuses.map((status) => sql`
    SELECT * FROM listings l WHERE seller_id = ${sellerId} AND status = ${status} AND ${LISTING_SORTS.newest.after(query)}`))
);

/** The list fields of the `listings` row `l`, as one JSON value. */
export const LISTING_SUMMARY = sql`json_build_object(
  'id', l.id, 'sellerId', l.seller_id, 'title', l.title, 'brand', l.brand, 'category', l.category,
  'condition', l.condition, 'clubType', l.club_type, 'hand', l.hand, 'flex', l.flex,
  'loft', l.loft, 'size', l.size, 'priceMinor', l.price_minor, 'shippingMinor', l.shipping_minor,
  'currency', l.currency, 'quantity', l.quantity, 'photos', l.photos, 'status', l.status,
  'createdAt', ${formatJsonTimestamp('l.created_at')})`;

/**
 * Adds `seller` to the `listings` row `l`, and drops rows whose seller is hidden from `viewerId`.
 * The LIMIT keeps the join a nested loop, which stops as soon as a page is full.
 */
export const joinVisibleSeller = (viewerId) => sql`CROSS JOIN LATERAL (
  SELECT ${publicGolfer('u')} AS seller FROM users u
  WHERE u.id = l.seller_id AND ${visibleTo(viewerId, 'u')} LIMIT 1) visible_seller`;

export const toListingSummary = ({ summary, seller }) => ({ seller, ...summary });

export const isPublished = ({ status }) => status === 'active' || status === 'sold_out';

export const toHoldSubject = (listingId) => ({ type: 'listing', id: listingId });
