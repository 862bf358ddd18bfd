import sql, { raw } from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { publicGolfer } from './golfers.js';

/** Selects the ids of the golfers whom `viewerId` has blocked, or who have blocked them. */
export const blockedEitherWay = (viewerId) => sql`
  SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;

// Most golfers have no blocks. Checking that once per statement spares them a lookup per row.
export const isUnblocked = (viewerId, alias) => sql`(NOT EXISTS (${blockedEitherWay(viewerId)}) OR NOT EXISTS (
  SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${raw(alias)}.id
  UNION ALL SELECT FROM blocks WHERE blocker_id = ${raw(alias)}.id AND blocked_id = ${viewerId}))`;

/**
 * The one rule for who may see whom: the `users` row named `alias` is active, and neither golfer
 * has blocked the other. `viewerId` is an id, or a `raw` column.
 */
export const visibleTo = (viewerId, alias) => sql`(${raw(alias)}.status = 'active' AND ${isUnblocked(viewerId, alias)})`;

export const getVisibleGolfer = async (ctx, viewerId, userId) => {
  const row = await ctx.db.row(sql`
    SELECT ${publicGolfer('u')} AS golfer FROM users u
    WHERE u.id = ${userId} AND ${visibleTo(viewerId, 'u')}`);
  if (!row) throw new NotFoundError('golfer');
  return row.golfer;
};
