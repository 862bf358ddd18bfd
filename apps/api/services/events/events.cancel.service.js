import { getCancelRefusal } from '@teeward/rules/events/refusals';
import { inTransaction } from '../../lib/transaction.js';
import applyCancellation from './cancellation.js';
import getEvent from './events.get.service.js';
import { lockForAction } from './viewerEvents.js';

export default async function cancelEvent(ctx, viewer, eventId, { reason } = {}) {
  await inTransaction(ctx, async (tx) => {
    await lockForAction(tx, eventId, viewer.id, getCancelRefusal);
    await applyCancellation(tx, eventId, reason);
  });
  return getEvent(ctx, viewer, eventId);
}
