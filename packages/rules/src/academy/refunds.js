import { formatMoney } from '../money/format.js';
import { hasRefundNotice, REFUND_NOTICE_TEXT } from '../money/refunds.js';

/** Returns the result of the golfer cancelling `booking` at `now`, or null if they cannot. */
export const getCancelTerms = (booking, now) => {
  if (booking.state === 'pending_payment') {
    const message = booking.paymentPending
      ? 'If your payment goes through, it will be refunded in full.'
      : "You haven't been charged.";
    return { refundMinor: 0, message };
  }
  if (booking.state !== 'confirmed' || now >= booking.startsAt) return null;
  if (booking.totalMinor === 0) return { refundMinor: 0, message: 'Your seat will be free for another golfer.' };

  const amount = formatMoney(booking.totalMinor, booking.currency);
  return hasRefundNotice(booking.startsAt, now) || now < booking.freeCancelUntil
    ? { refundMinor: booking.totalMinor, message: `You'll get ${amount} back.` }
    : { refundMinor: 0, message: `The start is within ${REFUND_NOTICE_TEXT}, so you won't get your ${amount} back.` };
};

/** Returns the terms shown before payment, or null when `priceMinor` is 0. */
export const formatRefundTerms = ({ priceMinor, startsAt, freeCancelUntil }, now) => {
  if (priceMinor === 0) return null;
  if (now < freeCancelUntil) return 'The time or venue has changed, so cancelling now refunds you in full.';
  const golferTerms = hasRefundNotice(startsAt, now)
    ? `Cancel more than ${REFUND_NOTICE_TEXT} before the start for a full refund. After that there's no refund.`
    : `The start is within ${REFUND_NOTICE_TEXT}, so there's no refund if you cancel.`;
  return `${golferTerms} If the instructor cancels, you're always refunded.`;
};
