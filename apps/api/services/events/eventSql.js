import sql, { raw } from 'sql-template-tag';
import { NO_HANDICAP_COUNTS_AS } from '@teeward/rules/golfers/limits';
import { heldCount } from '../holds/holds.js';
import { visibleTo } from '../people/visibility.js';

// SQL fragments over these aliases: `e` the event, `host` its host, `me` one golfer, and `a`, `i`
// and `h` that golfer's attendee row, invite and live hold.

export const toEventSubject = ({ id }) => ({ type: 'event', id });

/** The value of `going_count`, computed from the attendee rows. */
export const GOING_COUNT = raw(`cardinality(e.guests) + (
  SELECT count(*) FROM event_attendees WHERE event_id = e.id AND state = 'going')`);

export const countHeldSeats = (now) => heldCount(toEventSubject({ id: raw('e.id') }), now);

/** Joins `host`, `me`, `a`, `i` and `h` to `e`. `userId` is an id or a `raw` column. */
export const joinGolfer = (userId, now) => sql`
  JOIN users host ON host.id = e.host_id
  JOIN users me ON me.id = ${userId}
  LEFT JOIN event_attendees a ON a.event_id = e.id AND a.user_id = ${userId}
  LEFT JOIN event_invites i ON i.event_id = e.id AND i.to_user_id = ${userId}
  LEFT JOIN holds h ON h.subject_id = e.id AND h.subject_type = 'event'
    AND h.user_id = ${userId} AND h.expires_at > ${now}`;

export const MY_STATE = raw(`CASE
  WHEN e.host_id = me.id THEN 'hosting'
  WHEN h.user_id IS NOT NULL THEN 'held'
  WHEN a.state IN ('going', 'requested', 'waitlisted', 'removed') THEN a.state
  WHEN i.state = 'sent' THEN 'invited'
  ELSE a.state END`);

export const IS_HOST_OR_GOING = raw("(e.host_id = me.id OR a.state = 'going')");

/** The rule for which events a golfer may see. */
export const isEventVisible = (userId) => sql`(
  e.removed_at IS NULL AND me.status = 'active' AND ${visibleTo(userId, 'host')}
  AND (${IS_HOST_OR_GOING} OR h.user_id IS NOT NULL OR (
    (e.gender_limit IS NULL OR e.gender_limit = me.gender)
    AND (e.visibility = 'public' OR i.id IS NOT NULL OR a.state IN ('requested', 'waitlisted')))))`;

/** The `users` row `alias` satisfies the event's gender and handicap limits. */
export const isEligible = (alias) => {
  const handicap = `coalesce(${alias}.handicap, ${NO_HANDICAP_COUNTS_AS})`;
  return raw(`((e.gender_limit IS NULL OR e.gender_limit = ${alias}.gender)
    AND (e.handicap_min IS NULL OR e.handicap_min <= ${handicap})
    AND (e.handicap_max IS NULL OR e.handicap_max >= ${handicap}))`);
};

// One index range per state, because `state IN (…)` also reads the golfers who left.
const selectAttendees = (state) => sql`SELECT user_id, state FROM event_attendees WHERE event_id = e.id AND state = ${state}`;

/** Rows of `(user_id, state)` for everyone with a seat, a live hold, a request or a queue entry. */
export const selectParticipants = (now) => sql`
  SELECT DISTINCT ON (user_id) user_id, state FROM (
    SELECT user_id, 'held' AS state FROM holds
    WHERE subject_id = e.id AND subject_type = 'event' AND expires_at > ${now}
    UNION ALL ${selectAttendees('going')} UNION ALL ${selectAttendees('requested')} UNION ALL ${selectAttendees('waitlisted')}
  ) participant ORDER BY user_id, state = 'held' DESC`;
