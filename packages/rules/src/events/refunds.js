import { formatMoney } from '../money/format.js';
import { before, earliest, HOUR } from '../time.js';
import { REFUND_NOTICE } from './limits.js';

const NOTICE = `${REFUND_NOTICE / HOUR} hours`;
const IF_SEAT_IS_TAKEN = 'only if someone else pays for your seat';

const getRefundDeadline = ({ startsAt, freeLeaveUntil }) => {
  const usual = before(startsAt, REFUND_NOTICE);
  return freeLeaveUntil > usual ? earliest(freeLeaveUntil, startsAt) : usual;
};

/** What leaving now would give back. Null unless the golfer has a paid seat. */
export const getLeaveTerms = (event, now) => {
  if (event.myState !== 'going' || !event.paymentId || event.status === 'cancelled') return null;
  const until = getRefundDeadline(event);
  const inTime = now < until;
  const amount = formatMoney(event.priceMinor, event.currency);
  return {
    refundMinor: inTime ? event.priceMinor : 0,
    fullRefundUntil: until,
    message: inTime
      ? `You'll get ${amount} back.`
      : `The start is within ${NOTICE}, so you'll get ${amount} back ${IF_SEAT_IS_TAKEN}.`,
  };
};

/** The terms shown before paying. Null for a free event. */
export const getRefundTerms = (event, now) => {
  if (event.priceMinor === 0) return null;
  const leaving = now < before(event.startsAt, REFUND_NOTICE)
    ? `Leave more than ${NOTICE} before the start for a full refund. After that, you're refunded ${IF_SEAT_IS_TAKEN}.`
    : `The start is within ${NOTICE}, so if you leave you're refunded ${IF_SEAT_IS_TAKEN}.`;
  return `${leaving} A cancelled event is always refunded.`;
};
