import { getJoinRefusal, getPaidSeatRefusal } from '@teeward/rules/events/refusals';
import { needsApproval } from '@teeward/rules/events/viewerEvent';
import { throwIfRefused, toRefusalError } from '../../lib/refusals.js';
import { seatGolfers } from './seats.js';
import { holdSeatForPayment, refundEarliestLateLeaver } from './tickets.js';
import { lockViewerEvent } from './viewerEvents.js';
import { applyExpiredHolds } from './waitlist.js';

const HIDDEN = { code: 'unavailable', message: 'This event is no longer available.' };
const APPROVAL_EXPIRED = { code: 'unavailable', message: 'Your seat is no longer held. Ask to join again.' };
const CHECKOUT_CLOSED = { code: 'unavailable', message: 'The seat was given up before the payment went through.' };

const getFulfilRefusal = (event, payment, now) => {
  if (!event.isVisible) return HIDDEN;
  return getPaidSeatRefusal(event, now) ?? (payment.closedAt && CHECKOUT_CLOSED);
};

/** @type {import('../checkout/purchases.js').Purchase} */
export default {
  lock: (tx, payment) => lockViewerEvent(tx, payment.subjectId, payment.payerId),

  async hold(tx, _payment, lockedEvent) {
    const [event] = await applyExpiredHolds(tx, [lockedEvent]);
    if (!event.isVisible) throw toRefusalError(HIDDEN);
    throwIfRefused(getJoinRefusal(event, tx.clock.now()));
    if (needsApproval(event)) throw toRefusalError(APPROVAL_EXPIRED);
    await holdSeatForPayment(tx, event);
  },

  // No refusal leaves a hold to release: whatever caused it has already ended the hold.
  async fulfil(tx, payment, event) {
    const refusal = getFulfilRefusal(event, payment, tx.clock.now());
    if (refusal) return toRefusalError(refusal);
    await seatGolfers(tx, [event], payment);
    await refundEarliestLateLeaver(tx, event.id);
    return null;
  },
};
