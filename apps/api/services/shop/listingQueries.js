import sql from 'sql-template-tag';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { formatJsonTimestamp } from './jsonTimestamp.js';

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
