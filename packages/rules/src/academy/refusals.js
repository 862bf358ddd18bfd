export const UNAVAILABLE_MESSAGE = 'This lesson is no longer available.';

/**
 * Returns `{ code, message }` when `session` cannot be booked at `now`, otherwise null.
 * `session.heldByOthers` is the number of live holds, excluding the booking golfer's.
 */
export const getSessionRefusal = (session, now) => {
  if (session.cancelledAt) return { code: 'unavailable', message: 'This lesson was cancelled.' };
  if (now >= session.startsAt) return { code: 'unavailable', message: 'This lesson has already started.' };
  if (session.seatsTaken + session.heldByOthers >= session.seats) return { code: 'full', message: 'This lesson is full.' };
  return null;
};
