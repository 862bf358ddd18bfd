import { limitsRefusal } from './handicapLimits.js';
import {
  hasPlace, hasRoom, isHost, isHostOrGoing, needsApproval,
} from './standing.js';

// Each rule takes a Standing and the time, and gives `{ code, message }`, or null if all is well.
// The routes enforce these rules and `eventActions` reports them, so the two cannot disagree.

const refuseIf = (condition, code, message) => (condition ? { code, message } : null);

const ifCancelled = (event, code) => refuseIf(event.status === 'cancelled', code, 'This event was cancelled.');

const ifOver = (event, now, code = 'wrong_state') => ifCancelled(event, code)
  ?? refuseIf(event.endsAt <= now, code, 'This event has ended.');

const ifStarted = (event, now, code = 'wrong_state') => ifOver(event, now, code)
  ?? refuseIf(event.startsAt <= now, code, 'This event has already started.');

const ifFull = (event) => refuseIf(!hasRoom(event), 'full', 'This event is full.');

const ifShutOut = (event, now) => ifStarted(event, now, 'unavailable')
  ?? refuseIf(isHost(event), 'wrong_state', "You're hosting this event.")
  ?? refuseIf(event.myState === 'going', 'wrong_state', "You're already going.")
  ?? refuseIf(event.myState === 'removed', 'forbidden', 'The host removed you from this event.');

// A golfer who is paying, or was approved, has passed the limits, and tighter ones remove nobody.
const ifOutsideLimits = (event) => (
  ['payment', 'approval'].includes(event.holdReason) ? null : limitsRefusal(event, event.myHandicap)
);

export const manageRefusal = (event) => refuseIf(!isHost(event), 'forbidden', 'Only the host can do that.');

export const joinRefusal = (event, now) => (
  ifShutOut(event, now) ?? ifOutsideLimits(event) ?? ifFull(event)
);

/** What is checked again once a golfer has been charged. */
export const paidSeatRefusal = (event, now) => ifShutOut(event, now) ?? ifFull(event);

export const waitlistRefusal = (event, now) => ifShutOut(event, now)
  ?? ifOutsideLimits(event)
  ?? refuseIf(event.myState === 'waitlisted', 'wrong_state', "You're already on the waitlist.")
  ?? refuseIf(needsApproval(event), 'forbidden', 'The waitlist is for golfers the host invited.')
  ?? refuseIf(hasRoom(event), 'wrong_state', "There's a seat for you, so you can join now.");

export const leaveRefusal = (event, now) => ifStarted(event, now)
  ?? refuseIf(isHost(event), 'wrong_state', "You're the host. Cancel the event, or edit it to say you aren't playing.")
  ?? refuseIf(!hasPlace(event), 'wrong_state', "You aren't in this event.");

/** Takes the Standing of the golfer who asked, as do the next two. */
export const declineRequestRefusal = (event, now) => ifStarted(event, now)
  ?? refuseIf(event.myState !== 'requested', 'wrong_state', 'That request is no longer waiting.');

export const approveRefusal = (event, now) => declineRequestRefusal(event, now)
  ?? limitsRefusal(event, event.myHandicap, 'Theirs')
  ?? ifFull(event);

export const removeRefusal = (event, now) => ifOver(event, now)
  ?? refuseIf(isHost(event), 'wrong_state', "Edit the event to say you aren't playing.")
  ?? refuseIf(!hasPlace(event), 'wrong_state', "That golfer isn't in this event.");

export const inviteRefusal = (event, now) => (
  refuseIf(!isHostOrGoing(event), 'forbidden', 'Join this event to invite friends.') ?? ifStarted(event, now)
);

export const declineInviteRefusal = (event, now) => ifStarted(event, now)
  ?? refuseIf(event.myState !== 'invited', 'wrong_state', 'You have no invitation to answer.');

export const editRefusal = (event, now) => manageRefusal(event) ?? ifStarted(event, now);

/** For cancelling and announcing, which stay open until the end. */
export const runRefusal = (event, now) => manageRefusal(event) ?? ifOver(event, now);

export const findPlayersRefusal = (event, now) => editRefusal(event, now)
  ?? refuseIf(event.visibility !== 'public', 'wrong_state', 'Only a public event can alert nearby golfers.')
  ?? refuseIf(event.nearbyAlertedAt, 'wrong_state', "You've already alerted nearby golfers about this event.")
  ?? ifFull(event);

const ACTION_RULES = Object.entries({
  join: joinRefusal,
  waitlist: waitlistRefusal,
  leave: leaveRefusal,
  invite: inviteRefusal,
  declineInvite: declineInviteRefusal,
  messageHost: (event) => refuseIf(isHost(event), 'wrong_state', "You're hosting this event."),
  addToCalendar: ifOver,
  manage: manageRefusal,
  edit: editRefusal,
  cancel: runRefusal,
  announce: runRefusal,
  findPlayers: findPlayersRefusal,
});

export const actionOf = (refusal) => (
  refusal ? { allowed: false, code: refusal.code, reason: refusal.message } : { allowed: true }
);

export const eventActions = (event, now) => Object.fromEntries(
  ACTION_RULES.map(([name, rule]) => [name, actionOf(rule(event, now))]),
);
