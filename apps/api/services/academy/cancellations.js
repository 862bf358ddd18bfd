import sql from 'sql-template-tag';
import { getCancelTerms } from '@teeward/rules/academy/refunds';
import { formatMoney } from '@teeward/rules/money/format';
import { ConflictError } from '../../lib/errors.js';
import notify from '../notifications/notify.js';
import { requireExpectedRefund } from '../payments/expectedAmounts.js';
import { endBooking, findBookings } from './bookingTransitions.js';
import { formatSessionName } from './sessions.js';

/** `endBooking`, followed by a notification to the instructor if a confirmed seat was freed. */
export const withdrawBooking = async (tx, session, booking, options) => {
  await endBooking(tx, session, booking, options);
  if (booking.state !== 'confirmed') return;
  await notify(tx, [session.instructorId], {
    kind: 'seat',
    title: 'Booking cancelled',
    body: `A seat is free again for ${formatSessionName(session)}.`,
    subject: { type: 'offering', id: session.offeringId },
  });
};

/** Cancels `booking` of the locked `session` on the student's refund terms. */
export const cancelAsStudent = async (tx, session, booking, expectedRefundMinor = null) => {
  const { startsAt, currency } = session;
  const terms = getCancelTerms({ ...booking, startsAt, currency }, tx.clock.now());
  if (!terms) throw new ConflictError('wrong_state', 'This booking can no longer be cancelled.');
  requireExpectedRefund(expectedRefundMinor, terms);

  await withdrawBooking(tx, session, booking, { reason: 'You cancelled this booking.', refund: terms.refundMinor > 0 });
};

/** Cancels the locked `session` and refunds every charge, including those of late cancellations. */
export const cancelAndRefundSession = async (tx, session, reason) => {
  await tx.db.run(sql`
    UPDATE sessions SET cancelled_at = ${tx.clock.now()}, earnings_due_at = NULL WHERE id = ${session.id}`);
  const bookings = await findBookings(tx, session, sql`
    b.stage = 'open' OR (b.state = 'cancelled' AND p.status = 'succeeded')`);

  for (const booking of bookings) {
    await endBooking(tx, session, booking, { reason, refund: booking.isCharged });
    const summary = `${formatSessionName(session)} was cancelled.`;
    await notify(tx, [booking.userId], {
      kind: 'plan',
      title: 'Lesson cancelled',
      body: booking.isCharged
        ? `${summary} You'll get ${formatMoney(booking.totalMinor, session.currency)} back.`
        : summary,
      subject: { type: 'booking', id: booking.id },
    });
  }
};
