import sql, { raw } from 'sql-template-tag';
import { getInviteRefusal } from '@teeward/rules/events/refusals';
import { ConflictError, ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { emitToUsers } from '../../realtime/emit.js';
import postMessage from '../messages/messages.post.service.js';
import { lockGolfer } from '../people/golferLocks.js';
import { visibleTo } from '../people/visibility.js';
import { toEventSubject } from './eventSql.js';
import { formatTimeAndVenue } from './eventText.js';
import { INVITE_STATUS } from './inviteStatus.js';
import { notifyAboutEvent } from './recipients.js';
import { lockForAction } from './viewerEvents.js';

const INVITE_COLUMNS = raw('id, event_id, from_user_id, to_user_id, state, created_at');

const findSentInvites = (tx, inviterId, eventId, { id, toUserIds }) => tx.db.rows(sql`
  SELECT ${INVITE_COLUMNS} FROM event_invites
  WHERE event_id = ${eventId} AND from_user_id = ${inviterId} AND request_id = ${id}
  ORDER BY array_position(${toUserIds}::uuid[], to_user_id)`);

// Ordered by conversation, so that concurrent invites lock conversations in the same order.
const findInvitees = (tx, inviterId, eventId, toUserIds) => tx.db.rows(sql`
  SELECT invitee.display_name, c.conversation_id, ${INVITE_STATUS} AS invite_status,
    EXISTS (SELECT FROM event_invites WHERE event_id = e.id AND to_user_id = invitee.id) AS is_invited
  FROM users invitee JOIN events e ON e.id = ${eventId}
  LEFT JOIN connections c ON c.user_id = ${inviterId} AND c.other_id = invitee.id
  WHERE invitee.id = ANY(${toUserIds}) AND ${visibleTo(inviterId, 'invitee')}
  ORDER BY c.conversation_id`);

const requireInvitable = ({
  displayName, conversationId, inviteStatus, isInvited,
}) => {
  if (!conversationId) throw new ForbiddenError('You can invite only your connections.');
  if (isInvited) throw new ConflictError('already_invited', `${displayName} has already been invited.`);
  if (inviteStatus === 'going') throw new ConflictError('wrong_state', `${displayName} is already going.`);
  if (inviteStatus === 'unavailable') throw new ForbiddenError(`${displayName} can't be invited to this event.`);
};

export default function createInvites(ctx, viewer, eventId, { id, toUserIds }) {
  return inTransaction(ctx, async (tx) => {
    lockGolfer(tx, viewer.id);
    const event = await lockForAction(tx, eventId, viewer.id, getInviteRefusal);
    const sentInvites = id ? await findSentInvites(tx, viewer.id, eventId, { id, toUserIds }) : [];
    if (sentInvites.length > 0) return sentInvites;

    const invitees = await findInvitees(tx, viewer.id, eventId, toUserIds);
    if (invitees.length < toUserIds.length) throw new NotFoundError('golfer');
    invitees.forEach(requireInvitable);

    const invites = await tx.db.rows(sql`
      INSERT INTO event_invites (event_id, from_user_id, to_user_id, request_id, created_at)
      SELECT ${eventId}, ${viewer.id}, unnest(${toUserIds}::uuid[]), ${id}, ${tx.clock.now()}
      RETURNING ${INVITE_COLUMNS}`);
    for (const { conversationId } of invitees) {
      await postMessage(tx, { conversationId, senderId: viewer.id, card: toEventSubject(event) });
    }
    invites.forEach((invite) => emitToUsers(tx, [invite.toUserId], 'invite:new', { invite }));
    await notifyAboutEvent(tx, event, toUserIds, {
      kind: 'invite',
      title: `${viewer.displayName} invited you to ${event.title}`,
      body: `${formatTimeAndVenue(event)}.`,
      actorId: viewer.id,
    });
    return invites;
  });
}
