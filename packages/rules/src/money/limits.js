import { DAY, MINUTE, SECOND } from '../time.js';

export const MAX_AMOUNT_MINOR = 10_000_000;
export const ORDER_FEE_PERCENT = 8;
export const PAYMENT_HOLD = 10 * MINUTE;
export const EARNINGS_HELD_AFTER_END = 3 * DAY;
export const GATEWAY_TIMEOUT = 10 * SECOND;
