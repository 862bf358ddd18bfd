import sql, { raw } from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { actorVisibleTo, notificationView } from './notificationView.js';

const newestFirst = keyset('DESC', [['n.position', 'position', 'bigint']]);

export default async function listNotifications(ctx, viewer, query) {
  const { rows, pagination } = newestFirst.page(await ctx.db.rows(sql`
    SELECT n.* FROM notifications n
    WHERE n.user_id = ${viewer.id} AND ${actorVisibleTo(viewer.id, raw('n.actor_id'))}
      AND ${newestFirst.after(query)}
    ${newestFirst.orderAndLimit(query)}`), query);
  return { notifications: rows.map(notificationView), pagination };
}
