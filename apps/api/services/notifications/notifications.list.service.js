import sql, { raw } from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { actorVisibleTo, notificationView } from './notificationView.js';

const newestFirst = keyset('DESC', [['n.position', 'position', 'bigint']]);

export default async function listNotifications(ctx, viewer, query) {
  const { rows, pagination } = await fetchPage(ctx, newestFirst, query, sql`
    SELECT n.* FROM notifications n
    WHERE n.user_id = ${viewer.id} AND ${actorVisibleTo(viewer.id, raw('n.actor_id'))}`);
  return { notifications: rows.map(notificationView), pagination };
}
