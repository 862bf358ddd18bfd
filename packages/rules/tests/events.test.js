import { describe, expect, it } from 'vitest';
import getGroupFit from '../src/events/fit.js';
import { formatHandicapLimits, getLimitsRefusal, isWithinLimits } from '../src/events/handicapLimits.js';
import { getDayPartIndex, getNextReminderAt, validatePlan } from '../src/events/plan.js';
import { getLeaveTerms, formatRefundTerms } from '../src/events/refunds.js';
import { getEventActions, getJoinRefusal } from '../src/events/refusals.js';
import { discoverQuery, eventChangesSchema, invitesSchema } from '../src/events/schemas.js';
import { after, DAY, HOUR } from '../src/time.js';

const NOW = new Date('2030-05-01T15:00:00Z');

const buildEvent = (overrides) => ({
  status: 'open',
  visibility: 'public',
  startsAt: after(NOW, 3 * DAY),
  endsAt: after(NOW, 4 * DAY),
  capacity: 4,
  goingCount: 3,
  heldCount: 0,
  hostPlays: true,
  guests: [],
  handicapMin: null,
  handicapMax: null,
  priceMinor: 9500,
  currency: 'USD',
  myState: null,
  myHandicap: 14.2,
  holdReason: null,
  freeLeaveUntil: null,
  ...overrides,
});

describe('handicap limits', () => {
  it.each([
    [null, null, null], [null, 0, '0.0 or better'], [10, null, '10.0 or higher'], [-2, 8, '+2.0 to 8.0'],
  ])('should describe %s to %s as %s', (handicapMin, handicapMax, expected) => {
    expect(formatHandicapLimits({ handicapMin, handicapMax })).toBe(expected);
  });

  it.each([[-0.1, true], [0, true], [0.1, false], [null, false]])('should treat a maximum of 0 as a limit (%s: %s)', (handicap, expected) => {
    expect(isWithinLimits({ handicapMin: null, handicapMax: 0 }, handicap)).toBe(expected);
  });

  it('should say that no handicap counts as 45', () => {
    expect(getLimitsRefusal(buildEvent({ handicapMax: 36 }), null).message).toContain('No handicap yet counts as 45.');
  });
});

describe('getJoinRefusal', () => {
  it.each([
    [{}, undefined],
    [{ heldCount: 1 }, 'full'],
    [{ heldCount: 1, holdReason: 'waitlist' }, undefined],
    [{ heldCount: 1, holdReason: 'waitlist', handicapMax: 10 }, 'handicap_limit'],
    [{ heldCount: 1, holdReason: 'approval', handicapMax: 10 }, undefined],
    [{ myState: 'removed' }, 'forbidden'],
    [{ startsAt: NOW, goingCount: 4 }, 'unavailable'],
  ])('should answer %j with %s', (overrides, code) => {
    expect(getJoinRefusal(buildEvent(overrides), NOW)?.code).toBe(code);
  });
});

describe('getEventActions', () => {
  it.each([
    [{}, 'join messageHost addToCalendar'],
    [{ goingCount: 4, myState: 'invited' }, 'waitlist declineInvite messageHost addToCalendar'],
    [{ myState: 'going' }, 'leave invite messageHost addToCalendar'],
    [{ myState: 'hosting' }, 'invite addToCalendar manage edit cancel announce findPlayers'],
    [{ myState: 'hosting', startsAt: NOW }, 'addToCalendar manage cancel announce'],
    [{ myState: 'hosting', status: 'cancelled' }, 'manage'],
  ])('should allow %j only: %s', (overrides, expected) => {
    const actions = getEventActions(buildEvent(overrides), NOW);
    expect(Object.keys(actions).filter((name) => actions[name].allowed).join(' ')).toBe(expected);
  });
});

describe('refund terms', () => {
  const ticket = { myState: 'going', paymentId: 'payment' };

  it('should state the amount', () => {
    expect(getLeaveTerms(buildEvent(ticket), NOW).message).toBe("You'll get $95.00 back.");
  });

  it('should end the refund period after a change at the start', () => {
    const startsAt = after(NOW, HOUR);
    const event = buildEvent({ ...ticket, startsAt, freeLeaveUntil: after(NOW, DAY) });
    expect(getLeaveTerms(event, NOW).fullRefundUntil).toEqual(startsAt);
  });

  it('should promise nothing for a seat taken while the event was free', () => {
    expect(getLeaveTerms(buildEvent({ myState: 'going', paymentId: null }), NOW)).toBeNull();
  });

  it('should warn a golfer who buys within 24 hours of the start', () => {
    expect(formatRefundTerms(buildEvent({ startsAt: after(NOW, DAY) }), NOW)).toMatch(/^The start is within 24 hours/);
  });
});

describe('planning', () => {
  it('should report every invalid field at once', () => {
    const plan = buildEvent({ startsAt: NOW, endsAt: NOW, guests: ['Sam'] });
    expect(Object.keys(validatePlan(plan, NOW, 3))).toEqual(['startsAt', 'endsAt', 'capacity']);
  });

  it.each([[25, after(NOW, HOUR)], [24, after(NOW, 22 * HOUR)], [2, null]])('should schedule the next reminder for a start in %s hours', (hours, expected) => {
    expect(getNextReminderAt(after(NOW, hours * HOUR), NOW)).toEqual(expected);
  });

  it('should split the day at 11:00, 14:00 and 17:00', () => {
    expect([0, 10, 11, 13, 14, 16, 17, 23].map(getDayPartIndex)).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
  });

  it('should leave the viewer and missing handicaps out of the spread', () => {
    const viewer = { id: 'viewer', handicap: 9, vibeTags: ['cart'] };
    const players = [viewer, { id: 'other', handicap: null, vibeTags: ['walking'] }];
    expect(getGroupFit(buildEvent(), players, viewer).handicapSpread).toBeNull();
  });
});

describe('event schemas', () => {
  it('should normalise typed changes and fill in no defaults', () => {
    expect(eventChangesSchema.parse({ title: '  Dawn   nine ', type: 'OUTING', description: ' ' }))
      .toEqual({ title: 'Dawn nine', type: 'outing', description: null });
  });

  it.each([{ lat: '33.5' }, { from: '2030-05-02', to: '2030-05-01' }, { from: '2030-02-30' }])('should refuse the query %j', (query) => {
    expect(discoverQuery.safeParse(query).success).toBe(false);
  });

  it('should invite a repeated id once', () => {
    const id = crypto.randomUUID();
    expect(invitesSchema.parse({ toUserIds: [id, id.toUpperCase()] }).toUserIds).toEqual([id]);
  });
});
