import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import { cancelAndRefundSession } from './cancellations.js';
import { formatSessionName, lockSession } from './sessions.js';

/** Cancels and refunds a session at any time before its `earningsDueAt`. */
export default function cancelSessionAsAdmin(ctx, sessionId) {
  return inTransaction(ctx, async (tx) => {
    const session = await lockSession(tx, sessionId);
    if (session.cancelledAt) throw new ConflictError('wrong_state', 'This lesson is already cancelled.');
    if (!session.earningsDueAt || tx.clock.now() >= session.earningsDueAt) {
      throw new ConflictError('wrong_state', "This lesson's money has been released, so it can't be refunded.");
    }
    await cancelAndRefundSession(tx, session, 'Teeward cancelled this lesson.');
    await notify(tx, [session.instructorId], {
      kind: 'plan',
      title: 'Lesson cancelled',
      body: `Teeward cancelled ${formatSessionName(session)}. Anyone who paid is being refunded.`,
      subject: { type: 'offering', id: session.offeringId },
    });
  });
}
