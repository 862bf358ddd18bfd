import { z } from 'zod';
import { before, HOUR } from '../time.js';
import { expectedTotalMinor } from './amounts.js';
import { REFUND_NOTICE } from './limits.js';

export const REFUND_NOTICE_TEXT = `${REFUND_NOTICE / HOUR} hours`;

/** The comparison is strict: exactly `REFUND_NOTICE` before `startsAt` is too late. */
export const hasRefundNotice = (startsAt, now) => now < before(startsAt, REFUND_NOTICE);

/** The body for leaving an event or cancelling a booking: the refund that the golfer was shown. */
export const expectedRefundSchema = z.object({ expectedRefundMinor: expectedTotalMinor });
