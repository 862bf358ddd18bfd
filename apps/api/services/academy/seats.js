import sql from 'sql-template-tag';
import { UNPAID_BOOKING_TIMEOUT } from '@teeward/rules/academy/limits';
import { getSessionRefusal, UNAVAILABLE_MESSAGE } from '@teeward/rules/academy/refusals';
import { PAYMENT_HOLD } from '@teeward/rules/money/limits';
import { after, earliest } from '@teeward/rules/time';
import { toRefusalError } from '../../lib/refusals.js';
import { findLiveHold, heldCount, placeHold } from '../holds/holds.js';
import { isOfferedTo } from './offerings.js';
import { toHoldSubject } from './sessions.js';

/**
 * Call after `lockSession`, so that the hold count includes the previous lock owner's commit.
 * Returns `isOffered`, whether `userId` may see the offering, and `refusal`, an error or null.
 */
export const checkSeat = async (tx, session, userId) => {
  const now = tx.clock.now();
  const { isOffered, heldByOthers } = await tx.db.row(sql`
    SELECT ${isOfferedTo(userId)} AND student.status = 'active' AS is_offered,
      ${heldCount(toHoldSubject(session), now, { exceptUserId: userId })} AS held_by_others
    FROM offerings o JOIN users u ON u.id = o.instructor_id, users student
    WHERE o.id = ${session.offeringId} AND student.id = ${userId}`);
  const refusal = isOffered
    ? getSessionRefusal({ ...session, heldByOthers }, now)
    : { code: 'unavailable', message: UNAVAILABLE_MESSAGE };
  return { isOffered, refusal: refusal && toRefusalError(refusal) };
};

/** Holds a seat for `booking`. A live hold keeps its expiry, so retries do not extend it. */
export const holdSeat = async (tx, session, booking) => {
  const subject = toHoldSubject(session);
  if (await findLiveHold(tx, subject, booking.userId)) return;
  const getDeadline = (timeout) => earliest(after(tx.clock.now(), timeout), session.startsAt);
  await placeHold(tx, subject, { userId: booking.userId, expiresAt: getDeadline(PAYMENT_HOLD) });
  await tx.db.run(sql`
    UPDATE bookings SET expires_at = ${getDeadline(UNPAID_BOOKING_TIMEOUT)} WHERE id = ${booking.id}`);
};
