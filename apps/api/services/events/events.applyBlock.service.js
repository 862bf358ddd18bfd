import { isParticipant } from '@teeward/rules/events/viewerEvent';
import { REMOVED_BY_HOST, removeParticipant, withdrawParticipant } from './departures.js';
import lockUpcomingEvents from './upcomingEvents.js';

/**
 * Ends each golfer's participation in the other's events that have not started. Call it in the
 * blocking transaction, after `lockGolfersExclusively` on both.
 */
export default async function applyBlockToEvents(tx, blockerId, blockedId) {
  const now = tx.clock.now();
  const hostedByBlocker = await lockUpcomingEvents(tx, blockedId, blockerId);
  for (const event of hostedByBlocker.filter(isParticipant)) {
    if (event.myState === 'going') await removeParticipant(tx, event, REMOVED_BY_HOST);
    else await withdrawParticipant(tx, event, now);
  }

  const hostedByBlocked = await lockUpcomingEvents(tx, blockerId, blockedId);
  for (const event of hostedByBlocked.filter(isParticipant)) {
    await withdrawParticipant(tx, event, now);
  }
}
