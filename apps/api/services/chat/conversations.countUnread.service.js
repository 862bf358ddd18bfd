import sql from 'sql-template-tag';
import { readableChats } from './membership.js';

export default async function countUnread(ctx, viewer) {
  const { count } = await ctx.db.row(sql`
    SELECT coalesce(sum(c.last_seq - m.read_seq), 0) AS count
    FROM ${readableChats(viewer.id)} JOIN conversations c ON c.id = m.conversation_id
    WHERE m.unread_since IS NOT NULL`);
  return count;
}
