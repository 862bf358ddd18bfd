import { UNAVAILABLE_MESSAGE } from '@teeward/rules/academy/refusals';
import sql from 'sql-template-tag';
import { findBookings } from './bookingTransitions.js';
import { cancelAndRefundSession, cancelAsStudent, withdrawBooking } from './cancellations.js';
import { lockBookedSessions, lockUpcomingSessions } from './sessions.js';

/**
 * Cancels and refunds the future sessions that `userId` teaches, and cancels their own future
 * bookings. Call it in the suspending or deleting transaction, after `lockGolfersExclusively`.
 *
 * @param {'suspended' | 'deleted'} status suspension refunds the golfer's bookings in full;
 *   deletion applies the 24-hour rule
 */
export default async function withdrawGolferFromAcademy(tx, userId, status) {
  for (const session of await lockUpcomingSessions(tx, sql`o.instructor_id = ${userId}`)) {
    await cancelAndRefundSession(tx, session, UNAVAILABLE_MESSAGE);
  }

  const isOpen = sql`b.user_id = ${userId} AND b.stage = 'open'`;
  for (const session of await lockBookedSessions(tx, sql`b.user_id = ${userId}`)) {
    for (const booking of await findBookings(tx, session, isOpen)) {
      if (status === 'suspended') {
        await withdrawBooking(tx, session, booking, { reason: 'Your account was suspended.', refund: booking.isCharged });
      } else {
        await cancelAsStudent(tx, session, booking);
      }
    }
  }
}
