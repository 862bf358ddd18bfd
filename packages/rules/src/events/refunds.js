import { formatMoney } from '../money/format.js';
import { REFUND_NOTICE } from '../money/limits.js';
import { hasRefundNotice, REFUND_NOTICE_TEXT } from '../money/refunds.js';
import { before, earliest } from '../time.js';

const IF_SEAT_IS_TAKEN = 'only if someone else pays for your seat';

const getRefundDeadline = ({ startsAt, freeLeaveUntil }) => {
  const noticeDeadline = before(startsAt, REFUND_NOTICE);
  return freeLeaveUntil > noticeDeadline ? earliest(freeLeaveUntil, startsAt) : noticeDeadline;
};

/** Returns the refund for leaving at `now`, or null unless the golfer has a paid seat. */
export const getLeaveTerms = (event, now) => {
  if (event.myState !== 'going' || !event.paymentId || event.status === 'cancelled') return null;
  const until = getRefundDeadline(event);
  const isRefundable = now < until;
  const amount = formatMoney(event.priceMinor, event.currency);
  return {
    refundMinor: isRefundable ? event.priceMinor : 0,
    fullRefundUntil: until,
    message: isRefundable
      ? `You'll get ${amount} back.`
      : `The start is within ${REFUND_NOTICE_TEXT}, so you'll get ${amount} back ${IF_SEAT_IS_TAKEN}.`,
  };
};

/** Returns the terms shown before payment, or null when `event.priceMinor` is 0. */
export const formatRefundTerms = (event, now) => {
  if (event.priceMinor === 0) return null;
  const golferTerms = hasRefundNotice(event.startsAt, now)
    ? `Leave more than ${REFUND_NOTICE_TEXT} before the start for a full refund. After that, you're refunded ${IF_SEAT_IS_TAKEN}.`
    : `The start is within ${REFUND_NOTICE_TEXT}, so if you leave you're refunded ${IF_SEAT_IS_TAKEN}.`;
  return `${golferTerms} A cancelled event is always refunded.`;
};
