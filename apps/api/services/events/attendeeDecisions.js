import { NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { lockGolfer } from '../people/golferLocks.js';
import getEvent from './events.get.service.js';
import { getHostedEvent, lockViewerEvent } from './viewerEvents.js';
import { applyExpiredHolds } from './waitlist.js';

/**
 * Checks that `host` hosts the event, calls `decide(tx, event)` with the locked ViewerEvent of
 * `userId`, and returns the host's event detail.
 */
export default async function decideOnAttendee(ctx, host, { eventId, userId }, decide) {
  await getHostedEvent(ctx, eventId, host.id);
  await inTransaction(ctx, async (tx) => {
    lockGolfer(tx, userId);
    const event = await lockViewerEvent(tx, eventId, userId);
    if (!event?.isVisible) throw new NotFoundError('golfer');
    const [currentEvent] = await applyExpiredHolds(tx, [event]);
    await decide(tx, currentEvent);
  });
  return getEvent(ctx, host, eventId);
}
