import sql, { raw } from 'sql-template-tag';
import { getManageRefusal } from '@teeward/rules/events/refusals';
import { NotFoundError } from '../../lib/errors.js';
import { throwIfRefused } from '../../lib/refusals.js';
import {
  countHeldSeats, isEventVisible, joinGolfer, MY_STATE,
} from './eventSql.js';

/** The columns that a ViewerEvent adds to an event (see `@teeward/rules/events/viewerEvent`). */
export const selectViewerColumns = (userId, now) => sql`
  me.id AS user_id, me.display_name AS my_name, me.handicap AS my_handicap,
  ${MY_STATE} AS my_state, ${isEventVisible(userId)} IS TRUE AS is_visible,
  a.payment_id, a.free_leave_until, i.from_user_id AS inviter_id,
  (i.from_user_id = e.host_id) IS TRUE AS invited_by_host,
  h.reason AS hold_reason, h.expires_at AS hold_expires_at, ${countHeldSeats(now)} AS held_count`;

const selectHasExpiredHolds = (now) => sql`EXISTS (
  SELECT FROM holds WHERE subject_id = e.id AND subject_type = 'event' AND expires_at <= ${now}
) AS has_expired_holds`;

/** Returns the ViewerEvent for `userId`, visible to them or not, or null if either is unknown. */
export const findViewerEvent = (ctx, eventId, userId) => {
  const now = ctx.clock.now();
  return ctx.db.row(sql`
    SELECT e.*, ${selectViewerColumns(userId, now)}, ${selectHasExpiredHolds(now)}
    FROM events e ${joinGolfer(userId, now)} WHERE e.id = ${eventId}`);
};

export const requireVisible = (event) => {
  if (!event?.isVisible) throw new NotFoundError('event');
  return event;
};

export const getVisibleEvent = async (ctx, eventId, userId) => (
  requireVisible(await findViewerEvent(ctx, eventId, userId))
);

export const getHostedEvent = async (ctx, eventId, hostId) => {
  const event = await getVisibleEvent(ctx, eventId, hostId);
  throwIfRefused(getManageRefusal(event));
  return event;
};

/** Serialises every change to an event, its attendees and its holds. Returns the `events` row. */
export const lockEvent = async (tx, eventId) => {
  const event = await tx.db.row(sql`SELECT * FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`);
  if (!event) throw new NotFoundError('event');
  return event;
};

/**
 * Locks the event and returns a ViewerEvent for each distinct golfer in `userIds`. They are read in
 * a second statement, whose snapshot includes what the previous lock holder committed.
 */
export const lockViewerEvents = async (tx, eventId, userIds) => {
  const event = await lockEvent(tx, eventId);
  const now = tx.clock.now();
  const userId = raw('viewer.id');
  // OFFSET 0 keeps each golfer's lookups on their primary keys, whatever the estimated row count.
  const rows = await tx.db.rows(sql`
    SELECT participation.* FROM unnest(${[...new Set(userIds)]}::uuid[]) viewer (id) CROSS JOIN LATERAL (
      SELECT ${selectViewerColumns(userId, now)}, ${selectHasExpiredHolds(now)}
      FROM events e ${joinGolfer(userId, now)} WHERE e.id = ${eventId} OFFSET 0
    ) participation`);
  return rows.map((row) => Object.assign(row, event));
};

export const lockViewerEvent = async (tx, eventId, userId) => (
  (await lockViewerEvents(tx, eventId, [userId]))[0] ?? null
);

/** Locks the event for `userId`, and throws 404 or the refusal that `getRefusal` returns. */
export const lockForAction = async (tx, eventId, userId, getRefusal) => {
  const event = requireVisible(await lockViewerEvent(tx, eventId, userId));
  throwIfRefused(getRefusal(event, tx.clock.now()));
  return event;
};
