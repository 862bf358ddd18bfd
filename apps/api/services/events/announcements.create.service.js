import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { getAnnounceRefusal } from '@teeward/rules/events/refusals';
import isRepeatedCreate from '../../lib/clientIds.js';
import { inTransaction } from '../../lib/transaction.js';
import getEvent from './events.get.service.js';
import { listPlayerIds, notifyAboutEvent } from './recipients.js';
import { publishSeats } from './seats.js';
import { lockForAction } from './viewerEvents.js';

export default async function createAnnouncement(ctx, viewer, eventId, { id, text }) {
  await inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'event_announcements', ownerColumn: 'author_id', id, ownerId: viewer.id,
    });
    if (isRepeat) return;
    const event = await lockForAction(tx, eventId, viewer.id, getAnnounceRefusal);
    await tx.db.run(sql`
      INSERT INTO event_announcements (id, event_id, author_id, text, created_at)
      VALUES (${id ?? randomUUID()}, ${eventId}, ${viewer.id}, ${text}, ${tx.clock.now()})`);
    await publishSeats(tx, eventId);
    await notifyAboutEvent(tx, event, await listPlayerIds(tx, event), {
      kind: 'plan', title: `From the host of ${event.title}`, body: text, actorId: viewer.id,
    });
  });
  return getEvent(ctx, viewer, eventId);
}
