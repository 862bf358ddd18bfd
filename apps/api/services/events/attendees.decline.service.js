import { getDeclineRequestRefusal } from '@teeward/rules/events/refusals';
import { throwIfRefused } from '../../lib/refusals.js';
import decideOnAttendee from './attendeeDecisions.js';
import { notifyAboutEvent } from './recipients.js';
import { publishSeats, setAttendeeState } from './seats.js';

export default function declineRequest(ctx, viewer, eventId, userId) {
  return decideOnAttendee(ctx, viewer, { eventId, userId }, async (tx, event) => {
    throwIfRefused(getDeclineRequestRefusal(event, tx.clock.now()));
    await setAttendeeState(tx, event, 'declined');
    await publishSeats(tx, eventId);
    await notifyAboutEvent(tx, event, [userId], {
      title: `Your request for ${event.title} was declined`,
      body: "The host couldn't fit you in this time.",
    });
  });
}
