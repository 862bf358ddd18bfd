import { getJoinRefusal } from '@teeward/rules/events/refusals';
import { needsApproval } from '@teeward/rules/events/viewerEvent';
import { describeHandicap } from '@teeward/rules/golfers/handicap';
import { throwIfRefused } from '../../lib/refusals.js';
import { requireExpectedTotal } from '../payments/expectedAmounts.js';
import { requireGateway } from '../payments/gateway.js';
import { openPayment } from '../payments/payments.js';
import { tryLockGolfers } from '../people/golferLocks.js';
import { notifyAboutEvent } from './recipients.js';
import { publishSeats, seatGolfers, setAttendeeState } from './seats.js';
import { holdSeatForPayment } from './tickets.js';
import { lockViewerEvents, requireVisible } from './viewerEvents.js';
import { applyExpiredHolds } from './waitlist.js';

export const GOLFER_LOCKED = Symbol('golfer locked');

const isRepeatedJoin = (event, now) => event.status !== 'cancelled' && event.startsAt > now
  && (event.myState === 'going' || (event.myState === 'requested' && needsApproval(event)));

const takesOpenSeat = (event) => !needsApproval(event) && !event.holdReason;

/** Throws unless `event.userId` may join after the `accepted` joins, which are not yet written. */
const validateJoin = (tx, event, expectedTotalMinor, accepted) => {
  const heldCount = event.heldCount + [...accepted].filter(takesOpenSeat).length;
  if (!accepted.has(event)) throwIfRefused(getJoinRefusal({ ...event, heldCount }, tx.clock.now()));
  requireExpectedTotal(expectedTotalMinor, event.priceMinor, event.currency);
  if (event.priceMinor > 0 && !needsApproval(event)) requireGateway(tx);
};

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

/** Returns the payments that are due, by golfer id. */
const writeJoins = async (tx, accepted) => {
  const paymentsByUserId = new Map();
  const freeJoins = [];
  for (const event of accepted) {
    if (needsApproval(event)) await requestSeat(tx, event);
    else if (event.priceMinor === 0) freeJoins.push(event);
    else paymentsByUserId.set(event.userId, await startCheckout(tx, event));
  }
  if (freeJoins.length > 0) await seatGolfers(tx, freeJoins);
  return paymentsByUserId;
};

/**
 * Decides `requests` in order. Returns for each the payment that is due, null, its error, or
 * GOLFER_LOCKED if it was skipped because another transaction holds the golfer's lock.
 * @param {{ userId: string, expectedTotalMinor?: number }[]} requests
 */
export default async function processJoins(tx, eventId, requests) {
  const userIds = await tryLockGolfers(tx, requests.map(({ userId }) => userId));
  const events = await applyExpiredHolds(tx, await lockViewerEvents(tx, eventId, userIds));

  const accepted = new Set();
  const refusals = requests.map(({ userId, expectedTotalMinor }) => {
    if (!userIds.includes(userId)) return GOLFER_LOCKED;
    try {
      const event = requireVisible(events.find((candidate) => candidate.userId === userId));
      if (isRepeatedJoin(event, tx.clock.now())) return null;
      validateJoin(tx, event, expectedTotalMinor, accepted);
      accepted.add(event);
      return null;
    } catch (error) {
      return error;
    }
  });

  const paymentsByUserId = await writeJoins(tx, accepted);
  return requests.map(({ userId }, index) => (
    refusals[index] ?? paymentsByUserId.get(userId) ?? null
  ));
}
