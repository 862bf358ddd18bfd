import sql from 'sql-template-tag';
import { getSpotsLeft, getStatus } from '@teeward/rules/events/viewerEvent';
import { formatMoney } from '@teeward/rules/money/format';
import { after, earliest } from '@teeward/rules/time';
import { emitToRooms, userRoom } from '../../realtime/emit.js';
import { placeHold, releaseHolds } from '../holds/holds.js';
import buildCalendarFile from './calendar.js';
import {
  countHeldSeats, GOING_COUNT, selectParticipants, toEventSubject,
} from './eventSql.js';
import { formatTimeAndVenue } from './eventText.js';
import { notifyAboutEvent } from './recipients.js';

// Every function that takes `tx` requires the event's row lock.

export const getEventRoom = (eventId) => `event:${eventId}`;

/** Recounts `going_count`, raises `revision` and emits `event:updated`. Returns the events row. */
export const publishSeats = async (tx, eventId) => {
  const now = tx.clock.now();
  const event = await tx.db.row(sql`
    UPDATE events e SET revision = revision + 1, going_count = ${GOING_COUNT} WHERE id = ${eventId}
    RETURNING e.*, ${countHeldSeats(now)} AS held_count,
      to_json(ARRAY(SELECT user_id FROM (${selectParticipants(now)}) participant)) AS participant_ids`);

  const rooms = [getEventRoom(eventId), ...[event.hostId, ...event.participantIds].map(userRoom)];
  emitToRooms(tx, rooms, 'event:updated', {
    event: {
      id: eventId,
      status: getStatus(event, now),
      capacity: event.capacity,
      goingCount: event.goingCount,
      spotsLeft: getSpotsLeft(event),
      revision: event.revision,
    },
  });
  return event;
};

/** Upserts the attendee rows, last in order and in the order given, and resolves their invites. */
const upsertAttendees = (tx, eventId, userIds, { state, paymentId = null }) => {
  const isEntering = ['going', 'requested', 'waitlisted'].includes(state);
  return tx.db.run(sql`
    WITH resolved_invite AS (
      UPDATE event_invites SET state = ${isEntering ? 'accepted' : 'declined'}
      WHERE event_id = ${eventId} AND to_user_id = ANY(${userIds}) AND (${isEntering} OR state = 'sent')
    )
    INSERT INTO event_attendees (event_id, user_id, state, payment_id, joined_at)
    SELECT ${eventId}, unnest(${userIds}::uuid[]), ${state}, ${paymentId}, ${tx.clock.now()}
    ON CONFLICT (event_id, user_id) DO UPDATE SET state = excluded.state, position = excluded.position,
      payment_id = excluded.payment_id, joined_at = excluded.joined_at, free_leave_until = NULL`);
};

export const setAttendeeState = (tx, { id, userId, paymentId }, state) => (
  upsertAttendees(tx, id, [userId], { state, paymentId })
);

export const deleteAttendee = (tx, eventId, userId) => tx.db.run(sql`
  DELETE FROM event_attendees WHERE event_id = ${eventId} AND user_id = ${userId}`);

/** Holds a seat for `durationMs`, or until the start if that is sooner. Returns the expiry. */
export const holdSeat = async (tx, event, { userId, reason, durationMs }) => {
  const expiresAt = earliest(after(tx.clock.now(), durationMs), event.startsAt);
  await placeHold(tx, toEventSubject(event), { userId, reason, expiresAt });
  return expiresAt;
};

const notifyHostOfJoins = async (tx, event, viewerEvents) => {
  let goingCount = event.goingCount - viewerEvents.length;
  for (const { userId, myName, myState } of viewerEvents) {
    goingCount += 1;
    // The host has just approved a request, so needs no notification of it.
    if (myState !== 'requested') {
      await notifyAboutEvent(tx, event, [event.hostId], {
        title: `${myName} joined ${event.title}`,
        body: `${goingCount} of ${event.capacity} are going.`,
        actorId: userId,
      });
    }
  }
};

/**
 * Seats the golfer of each ViewerEvent, whose eligibility the caller has checked, and sends the
 * confirmations. `payment` is the ticket of a single golfer.
 */
export const seatGolfers = async (tx, viewerEvents, payment = null) => {
  const eventId = viewerEvents[0].id;
  const userIds = viewerEvents.map(({ userId }) => userId);
  for (const event of viewerEvents) {
    if (event.holdReason || event.hasExpiredHolds) {
      await releaseHolds(tx, toEventSubject(event), event.userId);
    }
  }
  await upsertAttendees(tx, eventId, userIds, { state: 'going', paymentId: payment?.id });
  const event = await publishSeats(tx, eventId);

  const receipt = payment ? ` You paid ${formatMoney(payment.amountMinor, payment.currency)}.` : '';
  await notifyAboutEvent(tx, event, userIds, {
    title: `You're going to ${event.title}`,
    body: `${formatTimeAndVenue(event)}.${receipt}`,
    mail: { icalEvent: buildCalendarFile(tx, event) },
  });
  await notifyHostOfJoins(tx, event, viewerEvents);
};
