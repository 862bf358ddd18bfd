import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { isUnblocked } from '../people/visibility.js';

/**
 * The viewer's side `m` of each chat they may read, with the other golfer as `other`. A block or a
 * suspension hides a chat. After a deletion it can still be read, with nobody's name on it.
 */
export const readableChats = (viewerId) => sql`conversation_members m
  JOIN users other ON other.id = m.other_id AND m.user_id = ${viewerId}
    AND other.status <> 'suspended' AND ${isUnblocked(viewerId, 'other')}`;

export const getMembership = async (ctx, viewer, conversationId) => {
  const membership = await ctx.db.row(sql`
    SELECT other.status = 'deleted' AS closed
    FROM ${readableChats(viewer.id)} WHERE m.conversation_id = ${conversationId}`);
  if (!membership) throw new NotFoundError('chat');
  return membership;
};
