import sql from 'sql-template-tag';

/** Reads up to the newest one that the golfer saw, so that a later arrival stays unread. */
export default function markRead(ctx, viewer, { upToId }) {
  return ctx.db.run(sql`
    UPDATE notifications SET read_at = ${ctx.clock.now()}
    WHERE user_id = ${viewer.id} AND read_at IS NULL
      AND position <= (SELECT CASE WHEN user_id = ${viewer.id} THEN position END FROM notifications WHERE id = ${upToId})`);
}
