import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { getHomePoint } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { toEventSummary } from './eventSummary.js';
import { INVITE_STATUS, toInviteFields } from './inviteStatus.js';
import { fetchOwnEventPage, HOST_OR_GOING_STATES } from './ownEvents.js';

export default async function listInvitableEvents(ctx, viewer, query) {
  const connection = await ctx.db.row(sql`
    SELECT 1 FROM connections c JOIN users u ON u.id = c.other_id
    WHERE c.user_id = ${viewer.id} AND c.other_id = ${query.userId} AND ${visibleTo(viewer.id, 'u')}`);
  if (!connection) throw new NotFoundError('connection');

  const now = ctx.clock.now();
  const statusColumn = sql`,
    (SELECT ${INVITE_STATUS} FROM users invitee WHERE invitee.id = ${query.userId}) AS invite_status`;
  const { rows, pagination } = await fetchOwnEventPage(ctx, viewer.id, query, {
    states: HOST_OR_GOING_STATES, isPast: false, filter: sql`e.starts_at > ${now}`, extraColumns: statusColumn,
  });
  const events = rows.map((row) => ({
    ...toEventSummary(row, getHomePoint(viewer), now), ...toInviteFields(row),
  }));
  return { events, pagination };
}
