import { getLeaveTerms } from '@teeward/rules/events/refunds';
import { getLeaveRefusal } from '@teeward/rules/events/refusals';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { withdrawParticipant } from './departures.js';
import getEvent from './events.get.service.js';
import { lockForAction } from './viewerEvents.js';

const requireExpectedRefund = (expectedRefundMinor, terms) => {
  if (!terms || (expectedRefundMinor ?? terms.refundMinor) === terms.refundMinor) return;
  const message = `Your refund has changed. ${terms.message}`;
  throw new ConflictError('price_changed', message, { refundMinor: terms.refundMinor });
};

export default async function leaveEvent(ctx, viewer, eventId, { expectedRefundMinor } = {}) {
  await inTransaction(ctx, async (tx) => {
    const event = await lockForAction(tx, eventId, viewer.id, getLeaveRefusal);
    const now = tx.clock.now();
    requireExpectedRefund(expectedRefundMinor, getLeaveTerms(event, now));
    await withdrawParticipant(tx, event, now);
  });
  // Leaving an event that has since become private hides it, which must not read as a failure.
  return getEvent(ctx, viewer, eventId, { includeHidden: true });
}
