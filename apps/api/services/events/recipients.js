import sql from 'sql-template-tag';
import notify from '../notifications/notify.js';
import { visibleTo } from '../people/visibility.js';
import buildCalendarFile from './calendar.js';
import { selectParticipants, toEventSubject } from './eventSql.js';

/** Sends a notification that opens `event`. `notice.kind` defaults to 'seat'. */
export const notifyAboutEvent = (tx, event, userIds, notice) => (
  notify(tx, userIds, { kind: 'seat', subject: toEventSubject(event), ...notice })
);

/** Returns the ids of the golfers going, other than the host. */
export const listPlayerIds = async (ctx, event) => {
  const rows = await ctx.db.rows(sql`
    SELECT user_id FROM event_attendees
    WHERE event_id = ${event.id} AND state = 'going' AND user_id <> ${event.hostId}`);
  return rows.map(({ userId }) => userId);
};

const listUnseatedIds = async (ctx, event) => {
  const rows = await ctx.db.rows(sql`
    SELECT u.id FROM events e CROSS JOIN LATERAL (
      SELECT user_id FROM (${selectParticipants(ctx.clock.now())}) participant WHERE state <> 'going'
      UNION SELECT to_user_id FROM event_invites WHERE event_id = e.id AND state = 'sent'
    ) unseated JOIN users u ON u.id = unseated.user_id
    WHERE e.id = ${event.id} AND ${visibleTo(event.hostId, 'u')}`);
  return rows.map(({ id }) => id);
};

/** Notifies participants and pending invitees. Mail to golfers going updates their calendar. */
export const notifyOfPlanChange = async (tx, event, { title, body, playerNote }) => {
  await notifyAboutEvent(tx, event, await listPlayerIds(tx, event), {
    kind: 'plan',
    title,
    body: playerNote ? `${body} ${playerNote}` : body,
    mail: { icalEvent: buildCalendarFile(tx, event) },
  });
  await notifyAboutEvent(tx, event, await listUnseatedIds(tx, event), { kind: 'plan', title, body });
};
