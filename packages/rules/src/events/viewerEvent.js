/**
 * An event row joined with one golfer's participation in it. Times are Dates.
 *
 * @typedef {object} ViewerEvent
 * @property {?string} myState hosting, going, held, requested, waitlisted, invited, declined, left
 *   or removed
 * @property {?number} myHandicap
 * @property {boolean} invitedByHost
 * @property {?string} holdReason why a seat is held for the golfer, while one is
 * @property {number} heldCount live holds, the golfer's own included
 * @property {?string} paymentId what paid for the golfer's seat
 */

const PARTICIPANT_STATES = ['going', 'held', 'requested', 'waitlisted'];

export const isParticipant = (event) => PARTICIPANT_STATES.includes(event.myState);

export const isHost = (event) => event.myState === 'hosting';

export const isHostOrGoing = (event) => isHost(event) || event.myState === 'going';

export const getSpotsLeft = ({ capacity, goingCount, heldCount }) => (
  Math.max(0, capacity - goingCount - heldCount)
);

/** There is a seat for this golfer once others' holds are counted. */
export const hasSeatAvailable = (event) => (
  event.goingCount + event.heldCount - (event.holdReason ? 1 : 0) < event.capacity
);

/** An event is completed from its end, without waiting for the sweep. */
export const getStatus = (event, now) => (
  event.status !== 'cancelled' && event.endsAt <= now ? 'completed' : event.status
);

export const needsApproval = (event) => event.visibility === 'private' && !event.invitedByHost
  && !['hosting', 'going', 'held', 'waitlisted'].includes(event.myState);
