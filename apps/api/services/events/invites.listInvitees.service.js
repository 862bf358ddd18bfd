import sql from 'sql-template-tag';
import { getInviteRefusal } from '@teeward/rules/events/refusals';
import keyset, { fetchPage } from '../../lib/paging.js';
import { throwIfRefused } from '../../lib/refusals.js';
import { publicGolfer } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import { INVITE_STATUS, toInviteFields } from './inviteStatus.js';
import { getVisibleEvent } from './viewerEvents.js';

const newestFirst = keyset('DESC', [['c.created_at', 'createdAt', 'timestamptz'], ['c.id', 'id', 'uuid']]);

export default async function listInvitees(ctx, viewer, eventId, query) {
  const event = await getVisibleEvent(ctx, eventId, viewer.id);
  throwIfRefused(getInviteRefusal(event, ctx.clock.now()));
  const { rows, pagination } = await fetchPage(ctx, newestFirst, query, sql`
    SELECT c.id, c.created_at, ${publicGolfer('invitee')} AS "user", ${INVITE_STATUS} AS invite_status
    FROM connections c JOIN users invitee ON invitee.id = c.other_id JOIN events e ON e.id = ${eventId}
    WHERE c.user_id = ${viewer.id} AND ${visibleTo(viewer.id, 'invitee')}`);
  return { invitees: rows.map((row) => ({ user: row.user, ...toInviteFields(row) })), pagination };
}
