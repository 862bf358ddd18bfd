import { getLeaveTerms } from '@teeward/rules/events/refunds';
import { getLeaveRefusal } from '@teeward/rules/events/refusals';
import { inTransaction } from '../../lib/transaction.js';
import { requireExpectedRefund } from '../payments/expectedAmounts.js';
import { withdrawParticipant } from './departures.js';
import getEvent from './events.get.service.js';
import { lockForAction } from './viewerEvents.js';

export default async function leaveEvent(ctx, viewer, eventId, { expectedRefundMinor } = {}) {
  await inTransaction(ctx, async (tx) => {
    const event = await lockForAction(tx, eventId, viewer.id, getLeaveRefusal);
    const now = tx.clock.now();
    const terms = getLeaveTerms(event, now);
    if (terms) requireExpectedRefund(expectedRefundMinor, terms);
    await withdrawParticipant(tx, event, now);
  });
  // Leaving an event that has since become private hides it, which must not read as a failure.
  return getEvent(ctx, viewer, eventId, { includeHidden: true });
}
