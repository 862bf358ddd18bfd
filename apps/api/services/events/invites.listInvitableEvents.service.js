import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/paging.js';
import { getHomePoint } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { IS_HOST_OR_GOING, selectRelatedEventIds } from './eventSql.js';
import { selectSummaries, soonestFirst, toEventSummary } from './eventSummary.js';
import { INVITE_STATUS, toInviteFields } from './inviteStatus.js';

export default async function listInvitableEvents(ctx, viewer, query) {
  const connection = await ctx.db.row(sql`
    SELECT 1 FROM connections c JOIN users u ON u.id = c.other_id
    WHERE c.user_id = ${viewer.id} AND c.other_id = ${query.userId} AND ${visibleTo(viewer.id, 'u')}`);
  if (!connection) throw new NotFoundError('connection');

  const now = ctx.clock.now();
  const statusColumn = sql`,
    (SELECT ${INVITE_STATUS} FROM users invitee WHERE invitee.id = ${query.userId}) AS invite_status`;
  const { rows, pagination } = await fetchPage(ctx, soonestFirst, query, sql`
    ${selectSummaries(viewer.id, now, { extraColumns: statusColumn })} AND e.id = ANY(${selectRelatedEventIds(viewer.id)})
      AND ${IS_HOST_OR_GOING} AND e.cancelled_at IS NULL AND e.starts_at > ${now}`);
  const events = rows.map((row) => ({
    ...toEventSummary(row, getHomePoint(viewer), now), ...toInviteFields(row),
  }));
  return { events, pagination };
}
