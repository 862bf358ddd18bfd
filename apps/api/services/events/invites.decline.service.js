import sql from 'sql-template-tag';
import { getDeclineInviteRefusal } from '@teeward/rules/events/refusals';
import { inTransaction } from '../../lib/transaction.js';
import getEvent from './events.get.service.js';
import { notifyAboutEvent } from './recipients.js';
import { lockForAction } from './viewerEvents.js';

export default async function declineInvite(ctx, viewer, eventId) {
  await inTransaction(ctx, async (tx) => {
    const event = await lockForAction(tx, eventId, viewer.id, getDeclineInviteRefusal);
    await tx.db.run(sql`
      UPDATE event_invites SET state = 'declined' WHERE event_id = ${eventId} AND to_user_id = ${viewer.id}`);
    await notifyAboutEvent(tx, event, [event.inviterId], {
      kind: 'invite',
      title: `${viewer.displayName} can't make ${event.title}`,
      body: 'They declined your invitation.',
      actorId: viewer.id,
    });
  });
  return getEvent(ctx, viewer, eventId);
}
