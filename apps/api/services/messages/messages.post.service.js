import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { emitToUsers } from '../../realtime/emit.js';

/** Stores the conversation's next message and sends it to both golfers. */
export default async function postMessage(tx, {
  id = randomUUID(), conversationId, senderId, text = null, imageUrl = null, card = null,
}) {
  const createdAt = tx.clock.now();
  const { seq, userA, userB } = await tx.db.row(sql`
    UPDATE conversations SET last_seq = last_seq + 1 WHERE id = ${conversationId}
    RETURNING last_seq AS seq, user_a, user_b`);
  await tx.db.run(sql`
    WITH stored AS (
      INSERT INTO messages (id, conversation_id, seq, sender_id, text, image_url, card_type, card_id, created_at)
      VALUES (${id}, ${conversationId}, ${seq}, ${senderId}, ${text}, ${imageUrl}, ${card?.type}, ${card?.id}, ${createdAt})
    )
    UPDATE conversation_members SET
      active_at = ${createdAt},
      read_seq = CASE WHEN user_id = ${senderId} THEN ${seq} ELSE read_seq END,
      unread_since = CASE WHEN user_id <> ${senderId} THEN coalesce(unread_since, ${createdAt}) END,
      unread_mailed = unread_mailed AND user_id <> ${senderId}
    WHERE conversation_id = ${conversationId}`);

  const message = {
    id, conversationId, seq, senderId, text, imageUrl, card, createdAt,
  };
  emitToUsers(tx, [userA, userB], 'message:new', { message });
  return message;
}
