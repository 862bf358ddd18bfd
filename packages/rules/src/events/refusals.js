import { EARNINGS_HELD_AFTER_END } from '../money/limits.js';
import { after } from '../time.js';
import { getLimitsRefusal } from './handicapLimits.js';
import {
  isParticipant, hasSeatAvailable, isHost, isHostOrGoing, needsApproval,
} from './viewerEvent.js';

// Each rule takes a ViewerEvent and `now`, and returns `{ code, message }`, or null if allowed.
// The routes enforce these rules and `getEventActions` reports them, so the two cannot disagree.

const refuseIf = (condition, code, message) => (condition ? { code, message } : null);

const checkNotCancelled = (event, code) => refuseIf(event.status === 'cancelled', code, 'This event was cancelled.');

const checkNotEnded = (event, now, code = 'wrong_state') => checkNotCancelled(event, code)
  ?? refuseIf(event.endsAt <= now, code, 'This event has ended.');

const checkNotStarted = (event, now, code = 'wrong_state') => checkNotEnded(event, now, code)
  ?? refuseIf(event.startsAt <= now, code, 'This event has already started.');

const checkSeatAvailable = (event) => refuseIf(!hasSeatAvailable(event), 'full', 'This event is full.');

const checkJoinable = (event, now) => checkNotStarted(event, now, 'unavailable')
  ?? refuseIf(isHost(event), 'wrong_state', "You're hosting this event.")
  ?? refuseIf(event.myState === 'going', 'wrong_state', "You're already going.")
  ?? refuseIf(event.myState === 'removed', 'forbidden', 'The host removed you from this event.');

// A golfer who is paying, or was approved, has passed the limits, and tighter ones remove nobody.
const checkLimits = (event) => (
  ['payment', 'approval'].includes(event.holdReason) ? null : getLimitsRefusal(event, event.myHandicap)
);

export const getManageRefusal = (event) => refuseIf(!isHost(event), 'forbidden', 'Only the host can do that.');

export const getJoinRefusal = (event, now) => (
  checkJoinable(event, now) ?? checkLimits(event) ?? checkSeatAvailable(event)
);

/** The checks that are repeated after a successful charge. */
export const getPaidSeatRefusal = (event, now) => (
  checkJoinable(event, now) ?? checkSeatAvailable(event)
);

export const getWaitlistRefusal = (event, now) => checkJoinable(event, now)
  ?? checkLimits(event)
  ?? refuseIf(event.myState === 'waitlisted', 'wrong_state', "You're already on the waitlist.")
  ?? refuseIf(needsApproval(event), 'forbidden', 'The waitlist is for golfers the host invited.')
  ?? refuseIf(hasSeatAvailable(event), 'wrong_state', "There's a seat for you, so you can join now.");

export const getLeaveRefusal = (event, now) => checkNotStarted(event, now)
  ?? refuseIf(isHost(event), 'wrong_state', "You're the host. Cancel the event, or edit it to say you aren't playing.")
  ?? refuseIf(!isParticipant(event), 'wrong_state', "You aren't in this event.");

/** Takes the ViewerEvent of the golfer who asked, as do the next two. */
export const getDeclineRequestRefusal = (event, now) => checkNotStarted(event, now)
  ?? refuseIf(event.myState !== 'requested', 'wrong_state', 'That request is no longer waiting.');

export const getApproveRefusal = (event, now) => getDeclineRequestRefusal(event, now)
  ?? getLimitsRefusal(event, event.myHandicap, 'Theirs')
  ?? checkSeatAvailable(event);

export const getRemoveRefusal = (event, now) => checkNotEnded(event, now)
  ?? refuseIf(isHost(event), 'wrong_state', "Edit the event to say you aren't playing.")
  ?? refuseIf(!isParticipant(event), 'wrong_state', "That golfer isn't in this event.");

export const getInviteRefusal = (event, now) => (
  refuseIf(!isHostOrGoing(event), 'forbidden', 'Join this event to invite friends.') ?? checkNotStarted(event, now)
);

export const getDeclineInviteRefusal = (event, now) => checkNotStarted(event, now)
  ?? refuseIf(event.myState !== 'invited', 'wrong_state', 'You have no invitation to answer.');

export const getEditRefusal = (event, now) => (
  getManageRefusal(event) ?? checkNotStarted(event, now)
);

export const getCancelRefusal = (event, now) => (
  getManageRefusal(event) ?? checkNotEnded(event, now)
);

export const getAnnounceRefusal = getCancelRefusal;

export const getAdminCancelRefusal = (event, now) => checkNotCancelled(event, 'wrong_state')
  ?? refuseIf(after(event.endsAt, EARNINGS_HELD_AFTER_END) <= now, 'wrong_state', 'This event ended too long ago to cancel.');

export const getFindPlayersRefusal = (event, now) => getEditRefusal(event, now)
  ?? refuseIf(event.visibility !== 'public', 'wrong_state', 'Only a public event can alert nearby golfers.')
  ?? refuseIf(event.nearbyAlertedAt, 'wrong_state', "You've already alerted nearby golfers about this event.")
  ?? checkSeatAvailable(event);

const ACTION_RULES = Object.entries({
  join: getJoinRefusal,
  waitlist: getWaitlistRefusal,
  leave: getLeaveRefusal,
  invite: getInviteRefusal,
  declineInvite: getDeclineInviteRefusal,
  messageHost: (event) => refuseIf(isHost(event), 'wrong_state', "You're hosting this event."),
  addToCalendar: checkNotEnded,
  manage: getManageRefusal,
  edit: getEditRefusal,
  cancel: getCancelRefusal,
  announce: getAnnounceRefusal,
  findPlayers: getFindPlayersRefusal,
});

export const toAction = (refusal) => (
  refusal ? { allowed: false, code: refusal.code, reason: refusal.message } : { allowed: true }
);

export const getEventActions = (event, now) => Object.fromEntries(
  ACTION_RULES.map(([name, rule]) => [name, toAction(rule(event, now))]),
);
