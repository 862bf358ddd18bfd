import { getRemoveRefusal } from '@teeward/rules/events/refusals';
import { throwIfRefused } from '../../lib/refusals.js';
import decideOnAttendee from './attendeeDecisions.js';
import { REMOVED_BY_HOST, removeParticipant } from './departures.js';

export default function removeAttendee(ctx, viewer, eventId, userId) {
  return decideOnAttendee(ctx, viewer, { eventId, userId }, async (tx, event) => {
    throwIfRefused(getRemoveRefusal(event, tx.clock.now()));
    await removeParticipant(tx, event, REMOVED_BY_HOST);
  });
}
