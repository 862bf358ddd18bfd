import sql from 'sql-template-tag';
import { afterCommit } from '../../lib/transaction.js';
import { userRoom } from '../../realtime/emit.js';
import { isUnfinishedAt } from './ownEvents.js';
import { getEventRoom } from './seats.js';

// `event:watch` checks visibility once, so whatever hides an event must also remove its watchers.

/** Stops live seat updates to `userId` for the events that `hostId` hosts. */
export const unwatchHostedEvents = async (tx, userId, hostId) => {
  const events = await tx.db.rows(sql`
    SELECT event_id FROM user_events own WHERE user_id = ${hostId} AND state = 'hosting' AND ${isUnfinishedAt(tx.clock.now())}`);
  if (events.length === 0) return;
  const rooms = events.map(({ eventId }) => getEventRoom(eventId));
  afterCommit(tx, () => tx.io.in(userRoom(userId)).socketsLeave(rooms));
};

/** For an event that became private. Its host and participants get updates without watching. */
export const removeUninvitedWatchers = async (tx, eventId) => {
  const invites = await tx.db.rows(sql`SELECT to_user_id FROM event_invites WHERE event_id = ${eventId}`);
  const inviteeRooms = invites.map(({ toUserId }) => userRoom(toUserId));
  const room = getEventRoom(eventId);
  afterCommit(tx, () => tx.io.in(room).except(inviteeRooms).socketsLeave(room));
};
