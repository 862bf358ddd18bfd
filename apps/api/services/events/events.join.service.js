import { getJoinRefusal } from '@teeward/rules/events/refusals';
import { needsApproval } from '@teeward/rules/events/viewerEvent';
import { describeHandicap } from '@teeward/rules/golfers/handicap';
import { throwIfRefused } from '../../lib/refusals.js';
import { inTransaction } from '../../lib/transaction.js';
import { requireExpectedTotal } from '../payments/expectedAmounts.js';
import { openPayment } from '../payments/payments.js';
import { paymentView } from '../payments/paymentView.js';
import { lockGolfer } from '../people/golferLocks.js';
import getEvent from './events.get.service.js';
import { notifyAboutEvent } from './recipients.js';
import { publishSeats, seatGolfer, setAttendeeState } from './seats.js';
import { holdSeatForPayment } from './tickets.js';
import { getVisibleEvent, lockViewerEvent, requireVisible } from './viewerEvents.js';
import { applyExpiredHolds } from './waitlist.js';

const isRepeatedJoin = (event, now) => event.status !== 'cancelled' && event.startsAt > now
  && (event.myState === 'going' || (event.myState === 'requested' && needsApproval(event)));

const requestSeat = async (tx, event) => {
  await setAttendeeState(tx, event, 'requested');
  await publishSeats(tx, event.id);
  await notifyAboutEvent(tx, event, [event.hostId], {
    title: `${event.myName} asked to join ${event.title}`,
    body: `${describeHandicap(event.myHandicap)}. Approve or decline the request under Manage.`,
    actorId: event.userId,
  });
};

const startCheckout = async (tx, event) => {
  await holdSeatForPayment(tx, event);
  return openPayment(tx, {
    purpose: 'event',
    subjectId: event.id,
    payerId: event.userId,
    payeeId: event.hostId,
    description: event.title,
    amountMinor: event.priceMinor,
    currency: event.currency,
  });
};

/** Returns the payment that is due, or null. */
const joinUnderLock = async (tx, userId, eventId, expectedTotalMinor) => {
  await lockGolfer(tx, userId);
  const lockedEvent = requireVisible(await lockViewerEvent(tx, eventId, userId));
  const event = await applyExpiredHolds(tx, lockedEvent);
  const now = tx.clock.now();
  if (isRepeatedJoin(event, now)) return null;
  throwIfRefused(getJoinRefusal(event, now));
  requireExpectedTotal(expectedTotalMinor, event.priceMinor, event.currency);

  if (needsApproval(event)) await requestSeat(tx, event);
  else if (event.priceMinor === 0) await seatGolfer(tx, event);
  else return startCheckout(tx, event);
  return null;
};

export default async function joinEvent(ctx, viewer, eventId, { expectedTotalMinor } = {}) {
  // Checked without the lock first, so that refused requests do not queue behind successful ones.
  const snapshot = await getVisibleEvent(ctx, eventId, viewer.id);
  const now = ctx.clock.now();
  if (!isRepeatedJoin(snapshot, now)) throwIfRefused(getJoinRefusal(snapshot, now));

  const payment = await inTransaction(ctx, (tx) => (
    joinUnderLock(tx, viewer.id, eventId, expectedTotalMinor)
  ));
  return { event: await getEvent(ctx, viewer, eventId), payment: payment && paymentView(payment) };
}
