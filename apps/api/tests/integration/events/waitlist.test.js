import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addPlayer, addToWaitlist, createEvent, getEvent, getNotificationTitles, startJoin,
} = createEventHelpers(api);

const createFullEvent = async (overrides) => {
  const event = await createEvent({ capacity: 2, ...overrides });
  const player = await addPlayer(event);
  return { event, freeSeat: () => player.post(`${event.path}/leave`).expect(200) };
};

const getStates = (event, golfers) => (
  Promise.all(golfers.map(async (golfer) => (await getEvent(event, golfer)).myState))
);

describe('the waitlist', () => {
  it('should show each golfer their position', async () => {
    const { event } = await createFullEvent();
    const first = await addToWaitlist(event);
    await addToWaitlist(event);
    expect(await getEvent(event, first)).toMatchObject({ waitlistPosition: 1, waitlistCount: 2 });
  });

  it('should be closed while a seat is free', async () => {
    const event = await createEvent();
    expect((await (await api.golfer()).post(`${event.path}/waitlist`)).body.code).toBe('wrong_state');
  });

  it('should be closed to a golfer outside the limits', async () => {
    const { event } = await createFullEvent({ handicapMax: 20 });
    const golfer = await api.golfer({ handicap: 28 });
    expect((await golfer.post(`${event.path}/waitlist`)).body.code).toBe('handicap_limit');
  });

  it('should hold a freed seat for the first in line, who claims it with Join', async () => {
    const { event, freeSeat } = await createFullEvent();
    const [first, second] = [await addToWaitlist(event), await addToWaitlist(event)];
    await freeSeat();
    expect((await second.post(`${event.path}/join`)).body.code).toBe('full');
    expect((await startJoin(event, first)).event).toMatchObject({ myState: 'going', hold: null });
  });

  it('should skip a golfer who is no longer within the limits', async () => {
    const { event, freeSeat } = await createFullEvent();
    const queue = [await addToWaitlist(event, { handicap: 28 }), await addToWaitlist(event)];
    await event.host.patch(event.path, { handicapMax: 20 }).expect(200);
    await freeSeat();
    expect(await getStates(event, queue)).toEqual(['waitlisted', 'held']);
  });

  it.each([[12 * HOUR - 1, ['held', 'waitlisted']], [12 * HOUR, [null, 'held']]])('should pass an offer on after 12 hours (%s ms)', async (elapsed, states) => {
    const { event, freeSeat } = await createFullEvent();
    const queue = [await addToWaitlist(event), await addToWaitlist(event)];
    await freeSeat();
    await api.advance(elapsed);
    expect(await getStates(event, queue)).toEqual(states);
  });

  it('should let nobody overtake the line between an expiry and the sweep', async () => {
    const { event, freeSeat } = await createFullEvent();
    await addToWaitlist(event);
    const second = await addToWaitlist(event);
    await freeSeat();
    api.clock.advance(12 * HOUR);
    expect((await (await api.golfer()).post(`${event.path}/join`)).body.code).toBe('full');
    expect((await startJoin(event, second)).event.myState).toBe('going');
  });

  it('should pass on an offer that is given up', async () => {
    const { event, freeSeat } = await createFullEvent();
    const queue = [await addToWaitlist(event), await addToWaitlist(event)];
    await freeSeat();
    await queue[0].post(`${event.path}/leave`).expect(200);
    expect(await getStates(event, queue)).toEqual(['left', 'held']);
  });

  it.each([[DAY + 1, 0, 0], [DAY, 1, 1]])('should tell everyone at once from 24 hours ahead (%s ms)', async (startsIn, spotsLeft, notificationCount) => {
    const { event, freeSeat } = await createFullEvent({ startsIn });
    await addToWaitlist(event);
    const second = await addToWaitlist(event);
    await freeSeat();
    expect((await getEvent(event)).spotsLeft).toBe(spotsLeft);
    expect(await getNotificationTitles(second)).toHaveLength(notificationCount);
  });

  it('should offer the seats that a larger capacity adds', async () => {
    const { event } = await createFullEvent();
    const queue = [];
    while (queue.length < 3) queue.push(await addToWaitlist(event));
    await event.host.patch(event.path, { capacity: 4 }).expect(200);
    expect(await getStates(event, queue)).toEqual(['held', 'held', 'waitlisted']);
  });
});
