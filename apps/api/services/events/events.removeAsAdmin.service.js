import sql from 'sql-template-tag';
import { getAdminCancelRefusal } from '@teeward/rules/events/refusals';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../notifications/notify.js';
import applyCancellation from './cancellation.js';
import { lockEvent } from './viewerEvents.js';

/** Hides an event from every golfer, and cancels it if that is still possible. Idempotent. */
export default function removeEventAsAdmin(ctx, eventId, { reason } = {}) {
  return inTransaction(ctx, async (tx) => {
    const event = await lockEvent(tx, eventId);
    if (event.removedAt) return;
    const now = tx.clock.now();
    if (!getAdminCancelRefusal(event, now)) await applyCancellation(tx, eventId);
    await tx.db.run(sql`UPDATE events SET removed_at = ${now} WHERE id = ${eventId}`);
    await notify(tx, [event.hostId], {
      kind: 'account',
      title: `Teeward removed ${event.title}`,
      body: reason ?? "It didn't follow Teeward's terms.",
    });
  });
}
