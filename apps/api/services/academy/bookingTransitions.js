import sql from 'sql-template-tag';
import { releaseHolds } from '../holds/holds.js';
import notify from '../notifications/notify.js';
import { closePayments } from '../payments/payments.js';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { formatSessionName, formatTimeAndVenue, toHoldSubject } from './sessions.js';

// Every function here requires the row lock of `session`.

/**
 * Returns the bookings `b` of `session`, with payments `p`, that meet `condition`. IS TRUE keeps
 * the lookup on the session's index, instead of one over a student's whole history.
 */
export const findBookings = (tx, session, condition) => tx.db.rows(sql`
  SELECT b.*, coalesce(p.amount_minor, 0) AS total_minor, p.pending_since IS NOT NULL AS payment_pending,
    p.succeeded_at IS NOT NULL AS is_charged
  FROM bookings b LEFT JOIN payments p ON p.id = b.payment_id
  WHERE b.session_id = ${session.id} AND (${condition}) IS TRUE`);

const addSeatsTaken = (tx, session, delta) => tx.db.run(sql`
  UPDATE sessions SET seats_taken = seats_taken + ${delta} WHERE id = ${session.id}`);

export const confirmBooking = async (tx, session, booking, paymentId = null) => {
  await releaseHolds(tx, toHoldSubject(session), booking.userId);
  await addSeatsTaken(tx, session, 1);
  const { displayName } = await tx.db.row(sql`
    UPDATE bookings b SET state = 'confirmed', confirmed_at = ${tx.clock.now()}, payment_id = ${paymentId}
    FROM users u WHERE b.id = ${booking.id} AND u.id = b.user_id RETURNING u.display_name`);

  await notify(tx, [booking.userId], {
    kind: 'seat',
    title: `You're booked for “${session.title}”`,
    body: `${formatTimeAndVenue(session)}.`,
    subject: { type: 'booking', id: booking.id },
  });
  await notify(tx, [session.instructorId], {
    kind: 'seat',
    title: 'New booking',
    body: `${displayName} booked ${formatSessionName(session)}.`,
    subject: { type: 'offering', id: session.offeringId },
    actorId: booking.userId,
  });
};

/**
 * Frees the booking's seat or hold and closes its unsettled payment. With `refund`, the state
 * becomes `refunded` and the refund is recorded as owed; otherwise it becomes `cancelled`.
 *
 * @param {{ reason: string, refund?: boolean }} options `reason` is shown to the student.
 */
export const endBooking = async (tx, session, booking, { reason, refund = false }) => {
  if (booking.state === 'confirmed') await addSeatsTaken(tx, session, -1);
  await tx.db.run(sql`
    UPDATE bookings SET state = ${refund ? 'refunded' : 'cancelled'}, cancel_reason = ${reason}
    WHERE id = ${booking.id}`);
  if (booking.state === 'pending_payment') {
    await releaseHolds(tx, toHoldSubject(session), booking.userId);
    await closePayments(tx, { purpose: 'booking', subjectId: booking.id });
  }
  if (refund) await oweRefunds(tx, [booking.paymentId], reason);
};
