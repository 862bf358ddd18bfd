import {
  DAY, HOUR, MINUTE, SECOND,
} from '../time.js';

export const MAX_AMOUNT_MINOR = 10_000_000;
export const ORDER_FEE_PERCENT = 8;
export const PAYMENT_HOLD = 10 * MINUTE;
/** A ticket or booking that is cancelled with more notice than this is refunded in full. */
export const REFUND_NOTICE = 24 * HOUR;
/** After a new time or venue, a cancellation within this window is refunded in full. */
export const REFUND_WINDOW_AFTER_CHANGE = 24 * HOUR;
export const EARNINGS_HELD_AFTER_END = 3 * DAY;
export const GATEWAY_TIMEOUT = 10 * SECOND;
