import { APPROVAL_HOLD } from '@teeward/rules/events/limits';
import { getApproveRefusal } from '@teeward/rules/events/refusals';
import { formatMoney } from '@teeward/rules/money/format';
import { throwIfRefused } from '../../lib/refusals.js';
import { formatVenueTime } from '../places/venueTime.js';
import decideOnAttendee from './attendeeDecisions.js';
import { notifyAboutEvent } from './recipients.js';
import {
  deleteAttendee, holdSeat, publishSeats, seatGolfers,
} from './seats.js';

const holdApprovedSeat = async (tx, event) => {
  const { id, userId } = event;
  // The hold replaces the request, so the approval ends when the hold expires.
  await deleteAttendee(tx, id, userId);
  const expiresAt = await holdSeat(tx, event, { userId, reason: 'approval', durationMs: APPROVAL_HOLD });
  await publishSeats(tx, id);
  await notifyAboutEvent(tx, event, [userId], {
    title: `You're approved for ${event.title}`,
    body: `Pay ${formatMoney(event.priceMinor, event.currency)} by ${formatVenueTime(expiresAt, event.timeZone)} to keep your seat.`,
  });
};

export default function approveRequest(ctx, viewer, eventId, userId) {
  return decideOnAttendee(ctx, viewer, { eventId, userId }, async (tx, event) => {
    throwIfRefused(getApproveRefusal(event, tx.clock.now()));
    if (event.priceMinor === 0) await seatGolfers(tx, [event]);
    else await holdApprovedSeat(tx, event);
  });
}
