import sql, { raw } from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import fitWith from './fit.js';

const hasRequested = (fromUserId, toUserId) => sql`(
  SELECT action = 'connect' AND told_at IS NOT NULL FROM swipes WHERE from_user_id = ${fromUserId} AND to_user_id = ${toUserId})`;

/** A golfer's profile, with how the viewer stands to them. Swipes in the stack stay secret. */
export default async function getUser(ctx, viewer, userId) {
  const [userA, userB] = [viewer.id, userId].sort();
  const row = await ctx.db.row(sql`
    SELECT ${publicGolfer('u')} AS golfer, u.handicap, u.vibe_mask, u.availability_mask,
      (SELECT id FROM conversations WHERE user_a = ${userA} AND user_b = ${userB}) AS conversation_id,
      CASE
        WHEN u.id = ${viewer.id} THEN 'self'
        WHEN EXISTS (SELECT FROM connections WHERE user_id = ${viewer.id} AND other_id = u.id) THEN 'connected'
        WHEN ${hasRequested(raw('u.id'), viewer.id)} THEN 'request_received'
        WHEN ${hasRequested(viewer.id, raw('u.id'))} THEN 'request_sent'
        ELSE 'none'
      END AS relation
    FROM users u WHERE u.id = ${userId} AND ${visibleTo(viewer.id, 'u')}`);
  if (!row) throw new NotFoundError('golfer');
  const { golfer, relation, conversationId } = row;
  return {
    relation, conversationId, ...golfer, ...fitWith(viewer, row),
  };
}
