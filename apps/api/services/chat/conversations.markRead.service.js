import sql from 'sql-template-tag';
import { inTransaction } from '../../lib/transaction.js';
import { getMembership } from './membership.js';

/** Reads up to the newest message that the golfer saw, so that a later arrival stays unread. */
export default async function markRead(ctx, viewer, conversationId, { seq }) {
  await getMembership(ctx, viewer, conversationId);
  await inTransaction(ctx, async (tx) => {
    // Waits out a message being stored, which the update would otherwise count as read.
    const { lastSeq } = await tx.db.row(sql`
      SELECT last_seq FROM conversations WHERE id = ${conversationId} FOR SHARE`);
    const readSeq = Math.min(seq, lastSeq);
    await tx.db.run(sql`
      UPDATE conversation_members SET
        read_seq = ${readSeq},
        unread_since = (
          SELECT created_at FROM messages WHERE conversation_id = ${conversationId} AND seq = ${readSeq + 1}),
        unread_mailed = unread_mailed AND ${readSeq < lastSeq}
      WHERE conversation_id = ${conversationId} AND user_id = ${viewer.id} AND read_seq < ${readSeq}`);
  });
}
