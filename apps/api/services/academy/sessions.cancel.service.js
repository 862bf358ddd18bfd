import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { cancelAndRefundSession } from './cancellations.js';
import { requireOwnOffering } from './offerings.js';
import getOwnSession from './sessions.get.service.js';
import { lockSession } from './sessions.js';

export default async function cancelSession(ctx, viewer, { offeringId, sessionId }) {
  await requireOwnOffering(ctx, viewer, offeringId);
  await inTransaction(ctx, async (tx) => {
    const session = await lockSession(tx, sessionId, offeringId);
    if (session.cancelledAt) return;
    if (tx.clock.now() >= session.endsAt) throw new ConflictError('wrong_state', 'This lesson has already ended.');
    await cancelAndRefundSession(tx, session, 'The instructor cancelled this lesson.');
  });
  return getOwnSession(ctx, viewer, sessionId);
}
