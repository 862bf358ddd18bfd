import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { emitToUsers } from '../../realtime/emit.js';
import openConversation from '../messages/conversations.js';
import notify from '../notifications/notify.js';
import { publicGolfer } from '../people/golfers.js';

/** A connection `c` as its `user_id` sees it, with the other golfer as `u`. */
export const selectConnections = sql`
  SELECT c.id, ${publicGolfer('u')} AS "user", c.conversation_id, c.created_at
  FROM connections c JOIN users u ON u.id = c.other_id`;

export const findConnection = (ctx, userId, otherId) => (
  ctx.db.row(sql`${selectConnections} WHERE c.user_id = ${userId} AND c.other_id = ${otherId}`)
);

/** Connects the viewer with a golfer who chose them earlier, opens their chat and tells both. */
export const createConnection = async (tx, viewer, otherId) => {
  const conversationId = await openConversation(tx, viewer.id, otherId);
  await tx.db.run(sql`
    INSERT INTO connections (id, user_id, other_id, conversation_id, created_at)
    SELECT ${randomUUID()}, user_id, other_id, conversation_id, ${tx.clock.now()}
    FROM conversation_members WHERE conversation_id = ${conversationId}`);
  // A chat that they opened long ago comes back to the top.
  await tx.db.run(sql`
    UPDATE conversation_members SET active_at = ${tx.clock.now()} WHERE conversation_id = ${conversationId}`);

  const connection = await findConnection(tx, viewer.id, otherId);
  const theirs = await findConnection(tx, otherId, viewer.id);
  emitToUsers(tx, [viewer.id], 'conversation:matched', { conversationId, connection });
  emitToUsers(tx, [otherId], 'conversation:matched', { conversationId, connection: theirs });
  await notify(tx, [otherId], {
    kind: 'match',
    title: `You matched with ${viewer.displayName}`,
    body: 'Say hello and find a tee time.',
    subject: { type: 'conversation', id: conversationId },
    actorId: viewer.id,
  });
  return connection;
};
