import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { formatVenueTime } from '../places/venueTime.js';

const lockSessions = (tx, condition) => tx.db.rows(sql`
  SELECT s.*, o.instructor_id, o.title, o.price_minor, o.currency, o.venue_name, o.venue_address,
    o.city_label, o.time_zone
  FROM sessions s JOIN offerings o ON o.id = s.offering_id
  WHERE ${condition} ORDER BY s.id FOR NO KEY UPDATE OF s`);

/**
 * Takes the row lock that guards a session's seats, holds and bookings, and returns the session
 * with its offering's details. With `offeringId`, a session of another offering is not found.
 */
export const lockSession = async (tx, sessionId, offeringId = null) => {
  const [session] = await lockSessions(tx, sql`s.id = ${sessionId} AND o.id = coalesce(${offeringId}, o.id)`);
  if (!session) throw new NotFoundError('lesson');
  return session;
};

/** Locks the uncancelled future sessions `s`, of offerings `o`, that meet `condition`. */
export const lockUpcomingSessions = (tx, condition) => {
  const now = tx.clock.now();
  return lockSessions(tx, sql`${condition} AND s.cancelled_at IS NULL AND s.ends_at > ${now} AND s.starts_at > ${now}`);
};

/** Like `lockUpcomingSessions`, for sessions with an open booking `b` that meets `condition`. */
export const lockBookedSessions = (tx, condition) => lockUpcomingSessions(tx, sql`s.id = ANY(ARRAY(
  SELECT session_id FROM bookings b WHERE ${condition} AND b.stage = 'open' AND b.session_starts_at > ${tx.clock.now()}))`);

export const toHoldSubject = (session) => ({ type: 'session', id: session.id });

export const formatSessionName = (session) => (
  `“${session.title}” on ${formatVenueTime(session.startsAt, session.timeZone)}`
);

export const formatTimeAndVenue = (session) => (
  `${formatVenueTime(session.startsAt, session.timeZone)} at ${session.venueName}, ${session.venueAddress ?? session.cityLabel}`
);
