import sql, { raw } from 'sql-template-tag';
import { actorVisibleTo } from './notificationView.js';

// A badge shows "99+" from here on.
const ENOUGH = 100;

export default async function countUnread(ctx, viewer) {
  const { count } = await ctx.db.row(sql`
    SELECT count(*) FROM (
      SELECT FROM notifications n
      WHERE n.user_id = ${viewer.id} AND n.read_at IS NULL AND ${actorVisibleTo(viewer.id, raw('n.actor_id'))}
      LIMIT ${ENOUGH}
    ) unread`);
  return count;
}
