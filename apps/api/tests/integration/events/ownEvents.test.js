import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, createEvent, getTimeIn, startJoin,
} = createEventHelpers(api);

/** Reads the whole list in pages of one. */
const listTitles = async (golfer, state, cursor) => {
  const { events, pagination } = (await golfer.get('/events/mine', { state, cursor, limit: 1 }).expect(200)).body;
  const rest = pagination.hasMore ? await listTitles(golfer, state, pagination.nextCursor) : [];
  return [...events.map(({ title }) => title), ...rest];
};

const joinEventsOnDays = async (days) => {
  const golfer = await api.golfer();
  const events = await Promise.all(days.map((day) => createEvent({ title: `Day ${day}`, startsIn: day * DAY })));
  for (const event of events) await addPlayer(event, golfer);
  return { golfer, events };
};

describe("a golfer's own events", () => {
  it('should list upcoming ones soonest first', async () => {
    const { golfer } = await joinEventsOnDays([3, 2, 4]);

    expect(await listTitles(golfer, 'going')).toEqual(['Day 2', 'Day 3', 'Day 4']);
  });

  it('should list ended and cancelled ones latest first', async () => {
    const { golfer, events: [cancelled] } = await joinEventsOnDays([26, 2, 25, 3]);
    await cancelled.host.post(`${cancelled.path}/cancel`).expect(200);
    api.clock.advance(20 * DAY);

    expect(await listTitles(golfer, 'past')).toEqual(['Day 26', 'Day 3', 'Day 2']);
  });

  it('should sort a rescheduled event by its new start', async () => {
    const { golfer, events: [event] } = await joinEventsOnDays([2, 3]);

    await event.host.patch(event.path, { startsAt: getTimeIn(4 * DAY) }).expect(200);

    expect(await listTitles(golfer, 'going')).toEqual(['Day 3', 'Day 2']);
  });

  it('should keep an event of the longest duration until it ends', async () => {
    const event = await createEvent({ startsIn: DAY, endsAt: getTimeIn(15 * DAY) });

    api.clock.advance(15 * DAY - 1);

    expect(await listTitles(event.host, 'hosting')).toEqual([event.title]);
  });

  it('should include an event whose host does not play', async () => {
    const event = await createEvent({ hostPlays: false });

    expect(await listTitles(event.host, 'hosting')).toEqual([event.title]);
  });

  it('should include a seat that is held for payment', async () => {
    const [event, golfer] = await Promise.all([createEvent({ priceMinor: 9500 }), api.golfer()]);

    await startJoin(event, golfer);

    expect(await listTitles(golfer, 'going')).toEqual([event.title]);
  });

  it('should list an event once for an invitee who holds a seat', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const invitee = await addInvitee(event);

    await startJoin(event, invitee);

    expect((await invitee.get('/events/mine')).body.events).toMatchObject([{ myState: 'held' }]);
  });

  it('should return to the invites when the hold expires', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const invitee = await addInvitee(event);
    await startJoin(event, invitee);

    api.clock.advance(HOUR);

    expect(await listTitles(invitee, 'invited')).toEqual([event.title]);
    expect(await listTitles(invitee, 'going')).toEqual([]);
  });
});
