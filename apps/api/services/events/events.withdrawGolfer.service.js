import { isHost, isParticipant } from '@teeward/rules/events/viewerEvent';
import applyCancellation from './cancellation.js';
import { removeParticipant, withdrawParticipant } from './departures.js';
import lockUpcomingEvents from './upcomingEvents.js';

const SUSPENSION = { state: 'left', reason: 'Your account was suspended.' };

/**
 * Cancels the future events that `userId` hosts and ends their participation in the others. Call it
 * in the suspending or deleting transaction, after `lockGolfersExclusively`.
 *
 * @param {'suspended' | 'deleted'} status a suspended golfer's tickets are refunded in full; a
 *   golfer who deletes their account leaves on the usual terms
 */
export default async function withdrawGolferFromEvents(tx, userId, status) {
  const events = await lockUpcomingEvents(tx, userId);
  for (const event of events.filter(isHost)) {
    await applyCancellation(tx, event.id, 'The host is no longer on Teeward.');
  }
  for (const event of events.filter(isParticipant)) {
    if (status === 'suspended') await removeParticipant(tx, event, SUSPENSION);
    else await withdrawParticipant(tx, event, tx.clock.now());
  }
}
