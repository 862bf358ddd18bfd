import sql, { raw } from 'sql-template-tag';
import { formatRefundTerms } from '@teeward/rules/academy/refunds';
import { getSessionRefusal } from '@teeward/rules/academy/refusals';
import { distanceBand, distanceKm } from '@teeward/rules/golfers/distance';
import { MINUTE } from '@teeward/rules/time';
import { heldCount } from '../holds/holds.js';
import { getHomePoint } from '../people/golfers.js';
import { venueIso } from '../places/venueTime.js';

/** SQL for the number of live holds on session `s`, excluding those of `userId`. */
export const countOthersHolds = (userId, now) => (
  heldCount({ type: 'session', id: raw('s.id') }, now, { exceptUserId: userId })
);

/** The columns of session `s` that `toSessionResponse` reads. */
export const selectSessionColumns = (viewerId, now) => sql`
  s.*, ${countOthersHolds(viewerId, now)} AS held_by_others,
  (SELECT id FROM bookings WHERE session_id = s.id AND user_id = ${viewerId} AND state = 'confirmed') AS my_booking_id`;

export const toSessionTimes = ({ startsAt, endsAt }, timeZone) => ({
  startsAt: venueIso(startsAt, timeZone),
  endsAt: venueIso(endsAt, timeZone),
  durationMin: (endsAt - startsAt) / MINUTE,
});

const listInstructorActions = (session, now) => {
  if (session.cancelledAt || now >= session.endsAt) return [];
  return now < session.startsAt ? ['edit', 'cancel'] : ['cancel'];
};

const listStudentActions = (session, now) => (
  session.myBookingId || getSessionRefusal(session, now) ? [] : ['book']
);

export const toSessionResponse = (session, offering, viewer, now) => ({
  id: session.id,
  offeringId: session.offeringId,
  ...toSessionTimes(session, offering.timeZone),
  seats: session.seats,
  seatsTaken: session.seatsTaken,
  seatsLeft: session.seats - session.seatsTaken - session.heldByOthers,
  cancelled: session.cancelledAt !== null,
  myBookingId: session.myBookingId,
  refundTerms: formatRefundTerms({ ...session, priceMinor: offering.priceMinor }, now),
  actions: offering.instructorId === viewer.id
    ? listInstructorActions(session, now)
    : listStudentActions(session, now),
});

export const toOfferingResponse = (row, viewer) => ({
  id: row.id,
  instructorId: row.instructorId,
  instructor: row.instructor,
  kind: row.kind,
  title: row.title,
  description: row.description,
  priceMinor: row.priceMinor,
  currency: row.currency,
  venueName: row.venueName,
  venueAddress: row.venueAddress,
  cityLabel: row.cityLabel,
  lat: row.lat,
  lng: row.lng,
  timeZone: row.timeZone,
  distanceBand: distanceBand(distanceKm(getHomePoint(viewer), row)),
  active: row.active,
  actions: row.instructorId === viewer.id ? ['edit'] : [],
});
