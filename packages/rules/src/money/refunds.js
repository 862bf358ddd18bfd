import { before, HOUR } from '../time.js';
import { REFUND_NOTICE } from './limits.js';

export const REFUND_NOTICE_TEXT = `${REFUND_NOTICE / HOUR} hours`;

/** The comparison is strict: exactly `REFUND_NOTICE` before `startsAt` is too late. */
export const hasRefundNotice = (startsAt, now) => now < before(startsAt, REFUND_NOTICE);
