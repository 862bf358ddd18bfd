import getActionBarState from '../../src/components/events/getActionBarState';
import { buildEventDetail, buildEventSummary } from '../support/eventFixtures';

const HOLD = { reason: 'waitlist', expiresAt: '2038-05-01T19:00:00' };
const STARTED = { code: 'unavailable', reason: 'This event has already started.' };

describe('getActionBarState', () => {
  it.each([
    ['a free seat', {}, { title: 'Free', action: 'join' }],
    ['a paid seat', { priceMinor: 9500 }, { title: '$95', action: 'join' }],
    ['a full event', { spotsLeft: 0, waitlistCount: 2 }, { title: 'Full', note: '2 on the waitlist', action: 'join' }],
    [
      'a golfer with no handicap outside the limit',
      { handicapMax: 20, joinRefusal: { code: 'handicap_limit' }, fit: { myHandicap: null, withinLimits: false } },
      { note: '20.0 or better · No handicap yet counts as 45', action: 'join' },
    ],
    ['a cancelled event', { status: 'cancelled', myState: 'going' }, { title: 'Cancelled', action: 'discover' }],
    ['a completed event', { status: 'completed' }, { title: 'Event over', action: 'discover' }],
    ['an invitation', { myState: 'invited', allowedActions: ['join', 'declineInvite'] }, { action: 'join', secondary: 'decline' }],
    ['a declined request', { myState: 'declined', needsApproval: true }, { note: 'The host declined your request', action: 'request' }],
    ['a pending request', { myState: 'requested', needsApproval: true, allowedActions: ['leave'] }, { note: 'Waiting for approval', action: 'leave' }],
    ['a waitlist entry', { myState: 'waitlisted', waitlistPosition: 2, allowedActions: ['leave'] }, { note: 'Number 2 in line', action: 'leave' }],
    ['a seat open to the whole waitlist', { myState: 'waitlisted', allowedActions: ['join', 'leave'] }, { action: 'join' }],
    ['a held free seat', { myState: 'held', hold: HOLD, spotsLeft: 0 }, { note: 'Until Sat, May 1, 2038 · 7:00 PM', action: 'join' }],
    ['a held paid seat', { myState: 'held', hold: HOLD, priceMinor: 9500 }, { title: 'Seat held', action: 'pay' }],
    ['a pending payment', { myState: 'held', hold: HOLD, payment: { pending: true } }, { title: 'Payment pending', action: 'viewPayment' }],
    ['a player', { myState: 'going', allowedActions: ['invite'] }, { title: "You're going", action: 'invite' }],
    ['a host with requests', { myState: 'hosting', requestCount: 2 }, { note: '2 requests waiting', action: 'manage' }],
  ])('should describe %s', (_description, overrides, expectedState) => {
    expect(getActionBarState(buildEventDetail(overrides))).toMatchObject(expectedState);
  });

  it.each([null, 'waitlisted', 'requested'])('should offer no action after the start when myState is %s', (myState) => {
    expect(getActionBarState(buildEventDetail({ myState, joinRefusal: STARTED })))
      .toEqual({ title: 'Joining is closed', note: 'This event has already started.' });
  });

  it('should describe a summary, which has no actions', () => {
    expect(getActionBarState(buildEventSummary({ myState: 'waitlisted' }))).toEqual({ title: 'On the waitlist' });
  });
});
