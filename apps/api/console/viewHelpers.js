import { DateTime } from 'luxon';
import { formatMoney } from '@teeward/rules/money/format';
import {
  CLUB_TYPES, CONDITIONS, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import { listOf } from '@teeward/rules/text';

// Every export of this module is available in the templates.
export { APPLICATION_ROLES } from '@teeward/rules/academy/labels';
export { APPLICATION_STATES, REPORT_STATES } from '@teeward/rules/admin/schemas';
export { getAdminCancelRefusal } from '@teeward/rules/events/refusals';
export { describeHandicap } from '@teeward/rules/golfers/handicap';
export { LEVELS } from '@teeward/rules/golfers/labels';
export { formatMoney, formatPrice } from '@teeward/rules/money/format';
export { thumbnailUrlOf } from '@teeward/rules/photos';
export { REPORT_TARGETS } from '@teeward/rules/safety/labels';
export { addressLines } from '@teeward/rules/shop/addresses';
export { trackingUrl } from '@teeward/rules/shop/carriers';
export {
  DISPUTE_DECISIONS, DISPUTE_REASONS, LISTING_STATUSES, ORDER_STATUSES, TIMELINE_LABELS,
} from '@teeward/rules/shop/labels';

export const USER_STATUSES = { active: 'Active', suspended: 'Suspended', deleted: 'Deleted' };

export const EVENT_STATUSES = {
  open: 'Open', full: 'Full', cancelled: 'Cancelled', completed: 'Completed',
};

export const formatDateTime = (instant, zone = 'UTC') => (
  DateTime.fromJSDate(instant, { zone, locale: 'en-US' }).toFormat('MMM d, yyyy, h:mm a ZZZZ')
);

export const formatTotals = (totals) => (
  listOf(totals.map(({ netMinor, currency }) => formatMoney(netMinor, currency)))
);

export const formatRoles = ({ isInstructor, isShop }) => (
  [isInstructor && 'Instructor', isShop && 'Pro shop'].filter(Boolean).join(', ') || 'Golfer'
);

export const formatItemDetails = (item) => [
  item.brand, CLUB_TYPES[item.clubType], HANDS[item.hand], FLEXES[item.flex],
  item.loft && `${item.loft}°`, item.size, CONDITIONS[item.condition],
].filter(Boolean).join(' · ');
