import sql from 'sql-template-tag';
import { PAYMENT_HOLD } from '@teeward/rules/money/limits';
import oweRefunds from '../payments/payments.oweRefunds.service.js';
import { holdSeat, publishSeats } from './seats.js';

/** Ensures a live hold for `event.userId`. A payment hold is never extended. */
export const holdSeatForPayment = async (tx, event) => {
  if (event.holdReason === 'payment') return;
  if (event.holdReason && event.holdExpiresAt - tx.clock.now() >= PAYMENT_HOLD) return;
  await holdSeat(tx, event, { userId: event.userId, reason: 'payment', durationMs: PAYMENT_HOLD });
  await publishSeats(tx, event.id);
};

export const recordLateLeave = (tx, event) => tx.db.run(sql`
  INSERT INTO event_late_leaves (event_id, payment_id) VALUES (${event.id}, ${event.paymentId})`);

export const refundEarliestLateLeaver = async (tx, eventId) => {
  const lateLeave = await tx.db.row(sql`
    DELETE FROM event_late_leaves WHERE event_id = ${eventId}
      AND position = (SELECT min(position) FROM event_late_leaves WHERE event_id = ${eventId})
    RETURNING payment_id`);
  if (lateLeave) await oweRefunds(tx, [lateLeave.paymentId], 'Someone took the seat you gave up.');
};

/** Refunds every ticket of the event, including those of late leavers. */
export const refundAllTickets = async (tx, eventId, reason) => {
  await tx.db.run(sql`DELETE FROM event_late_leaves WHERE event_id = ${eventId}`);
  const payments = await tx.db.rows(sql`
    SELECT id FROM payments WHERE subject_id = ${eventId} AND purpose = 'event' AND status = 'succeeded'`);
  await oweRefunds(tx, payments.map(({ id }) => id), reason);
};

/** `hasPaid`: a ticket is paid and not refunded. `isPaying`: a checkout is in progress. */
export const getTicketActivity = (tx, eventId) => tx.db.row(sql`
  SELECT count(*) FILTER (WHERE p.status = 'succeeded' AND p.refund_owed_at IS NULL) > 0 AS has_paid,
    count(*) FILTER (WHERE p.pending_since IS NOT NULL
      OR (p.succeeded_at IS NULL AND p.closed_at IS NULL AND h.user_id IS NOT NULL)) > 0 AS is_paying
  FROM payments p LEFT JOIN holds h ON h.subject_id = p.subject_id AND h.subject_type = 'event'
    AND h.user_id = p.payer_id AND h.expires_at > ${tx.clock.now()}
  WHERE p.subject_id = ${eventId} AND p.purpose = 'event'`);
