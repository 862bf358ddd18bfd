import { getAdminCancelRefusal } from '@teeward/rules/events/refusals';
import { throwIfRefused } from '../../lib/refusals.js';
import { inTransaction } from '../../lib/transaction.js';
import applyCancellation from './cancellation.js';
import { notifyAboutEvent } from './recipients.js';
import { lockEvent } from './viewerEvents.js';

/** Cancels and refunds any event until its earnings are released, three days after `endsAt`. */
export default function cancelEventAsAdmin(ctx, eventId, { reason } = {}) {
  return inTransaction(ctx, async (tx) => {
    const event = await lockEvent(tx, eventId);
    throwIfRefused(getAdminCancelRefusal(event, tx.clock.now()));
    await applyCancellation(tx, eventId, reason);
    await notifyAboutEvent(tx, event, [event.hostId], {
      kind: 'account',
      title: `Teeward cancelled ${event.title}`,
      body: `Everyone has been told, and any tickets are being refunded.${reason ? ` Reason: “${reason}”` : ''}`,
    });
  });
}
