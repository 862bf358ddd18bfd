import { getWaitlistRefusal } from '@teeward/rules/events/refusals';
import { throwIfRefused } from '../../lib/refusals.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockGolfer } from '../people/golferLocks.js';
import getEvent from './events.get.service.js';
import { publishSeats, setAttendeeState } from './seats.js';
import { lockViewerEvent, requireVisible } from './viewerEvents.js';
import { applyExpiredHolds } from './waitlist.js';

export default async function joinWaitlist(ctx, viewer, eventId) {
  await inTransaction(ctx, async (tx) => {
    lockGolfer(tx, viewer.id);
    const lockedEvent = requireVisible(await lockViewerEvent(tx, eventId, viewer.id));
    const [event] = await applyExpiredHolds(tx, [lockedEvent]);
    throwIfRefused(getWaitlistRefusal(event, tx.clock.now()));
    await setAttendeeState(tx, event, 'waitlisted');
    await publishSeats(tx, eventId);
  });
  return getEvent(ctx, viewer, eventId);
}
