import sql from 'sql-template-tag';
import { WAITLIST_HOLD, WAITLIST_OPEN_CALL } from '@teeward/rules/events/limits';
import { getSpotsLeft } from '@teeward/rules/events/viewerEvent';
import { releaseLapsedHolds } from '../holds/holds.js';
import { visibleTo } from '../people/visibility.js';
import { formatVenueTime } from '../places/venueTime.js';
import {
  countHeldSeats, GOING_COUNT, isEligible, toEventSubject,
} from './eventSql.js';
import { formatTimeAndVenue } from './eventText.js';
import { notifyAboutEvent } from './recipients.js';
import { deleteAttendee, holdSeat, publishSeats } from './seats.js';
import { lockViewerEvents } from './viewerEvents.js';

const findUpcomingEvent = (tx, eventId, now) => tx.db.row(sql`
  SELECT e.id, e.title, e.venue_name, e.starts_at, e.time_zone, e.capacity,
    ${GOING_COUNT} AS going_count, ${countHeldSeats(now)} AS held_count
  FROM events e WHERE e.id = ${eventId} AND e.cancelled_at IS NULL AND e.starts_at > ${now}`);

/** Returns the first `limit` golfers on the waitlist who could take a seat, or all of them. */
const listQueuedIds = async (tx, eventId, now, limit = null) => {
  const { queuedIds } = await tx.db.row(sql`
    SELECT ARRAY(
      SELECT u.id FROM event_attendees a JOIN users u ON u.id = a.user_id
      WHERE a.event_id = e.id AND a.state = 'waitlisted'
        AND ${isEligible('u')} AND ${visibleTo(sql`e.host_id`, 'u')}
        AND NOT EXISTS (SELECT FROM holds WHERE subject_id = e.id AND user_id = u.id AND expires_at > ${now})
      ORDER BY a.position LIMIT ${limit}
    ) AS queued_ids FROM events e WHERE e.id = ${eventId}`);
  return queuedIds;
};

const offerSeat = async (tx, event, userId) => {
  // The hold replaces the waitlist entry, so an expired offer leaves nothing behind.
  await deleteAttendee(tx, event.id, userId);
  const expiresAt = await holdSeat(tx, event, { userId, reason: 'waitlist', durationMs: WAITLIST_HOLD });
  await notifyAboutEvent(tx, event, [userId], {
    title: `A seat opened in ${event.title}`,
    body: `It's held for you until ${formatVenueTime(expiresAt, event.timeZone)}. Join to take it.`,
  });
};

/** Offers free seats to the waitlist. Call it under the event's lock, before `publishSeats`. */
export const offerFreeSeats = async (tx, eventId) => {
  const now = tx.clock.now();
  const event = await findUpcomingEvent(tx, eventId, now);
  if (!event || getSpotsLeft(event) === 0) return;

  if (event.startsAt - now <= WAITLIST_OPEN_CALL) {
    await notifyAboutEvent(tx, event, await listQueuedIds(tx, eventId, now), {
      title: `A seat opened in ${event.title}`,
      body: `${formatTimeAndVenue(event)}. The first to join has it.`,
    });
    return;
  }
  for (const userId of await listQueuedIds(tx, eventId, now, getSpotsLeft(event))) {
    await offerSeat(tx, event, userId);
  }
};

/** Deletes the locked event's expired holds and passes their seats to the waitlist. */
export const releaseExpiredHolds = async (tx, event) => {
  const expired = await releaseLapsedHolds(tx, toEventSubject(event));
  if (expired.length === 0) return;
  const offeredIds = expired.filter(({ reason }) => reason !== 'payment').map(({ userId }) => userId);
  await notifyAboutEvent(tx, event, offeredIds, {
    title: `Your held seat in ${event.title} was released`,
    body: "It wasn't taken in time. Open the event to see if there's still room.",
  });
  await offerFreeSeats(tx, event.id);
  await publishSeats(tx, event.id);
};

/**
 * Returns the locked ViewerEvents after `releaseExpiredHolds`, all read at one instant. Called
 * before a seat is assigned, so that nobody overtakes the waitlist before the next sweep.
 */
export const applyExpiredHolds = async (tx, events) => {
  if (!events[0]?.hasExpiredHolds) return events;
  await releaseExpiredHolds(tx, events[0]);
  const userIds = events.map(({ userId }) => userId);
  return applyExpiredHolds(tx, await lockViewerEvents(tx, events[0].id, userIds));
};
