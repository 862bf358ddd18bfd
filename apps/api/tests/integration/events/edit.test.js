import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addPlayer, addToWaitlist, confirmPayment, createEvent, getEvent, getNotificationTitles,
  getPaymentStatus, getTimeIn, startJoin,
} = createEventHelpers(api);

const editEvent = (event, changes) => event.host.patch(event.path, changes);

describe('editing an event', () => {
  it('should change only the fields that are sent', async () => {
    const event = await createEvent({ description: 'Walking.', handicapMax: 20, guests: ['Sam'] });
    const { body } = await editEvent(event, { title: 'Sunday foursome', handicapMax: null });
    expect(body.event).toMatchObject({
      title: 'Sunday foursome', handicapMax: null, description: 'Walking.', guests: ['Sam'], startsAt: event.startsAt,
    });
  });

  it('should keep the length when only the start moves', async () => {
    const event = await createEvent({ startsAt: '2031-06-01T07:00', endsAt: '2031-06-01T09:00' });
    expect((await editEvent(event, { startsAt: '2031-06-02T15:00' })).body.event.endsAt).toBe('2031-06-02T17:00:00-07:00');
  });

  it.each([[3, 200], [2, 400]])('should keep capacity at or above going plus holds (%s: %s)', async (capacity, status) => {
    const event = await createEvent({ priceMinor: 9500, guests: ['Sam'] });
    await startJoin(event, await api.golfer());
    expect((await editEvent(event, { capacity })).status).toBe(status);
  });

  it("should free and retake the host's seat", async () => {
    const event = await createEvent();
    expect((await editEvent(event, { hostPlays: false })).body.event.goingCount).toBe(0);
    expect((await editEvent(event, { hostPlays: true })).body.event.goingCount).toBe(1);
  });

  it.each([['is paying', startJoin], ['has paid', addPlayer]])('should fix the price once someone %s', async (_name, join) => {
    const event = await createEvent({ priceMinor: 9500 });
    await join(event, await api.golfer());
    const { status, body } = await editEvent(event, { priceMinor: 9000 });
    expect([status, Object.keys(body.fields)]).toEqual([409, ['priceMinor']]);
  });

  it('should not charge an abandoned checkout at the old price', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const golfer = await api.golfer();
    const { payment } = await startJoin(event, golfer);
    api.clock.advance(10 * MINUTE);
    await editEvent(event, { priceMinor: 12000 }).expect(200);
    await confirmPayment(golfer, payment).expect(409);
    expect((await startJoin(event, golfer)).payment.amountMinor).toBe(12000);
  });

  it('should remove nobody when the limits tighten', async () => {
    const event = await createEvent();
    const player = await addPlayer(event);
    await editEvent(event, { handicapMax: 5 }).expect(200);
    expect((await getEvent(event, player)).myState).toBe('going');
  });

  it('should refuse to change who a same-gender event is for', async () => {
    const event = await createEvent({ sameGenderOnly: true });
    expect((await editEvent(event, { sameGenderOnly: false })).status).toBe(400);
  });

  it.each([
    [{ venueName: 'Papago Park' }, ['New venue for Saturday foursome']],
    [{ startsAt: '2031-06-01T07:00' }, ['New time for Saturday foursome']],
    [{ venueName: 'SAGUARO LINKS', description: 'Bring water.' }, []],
  ])('should notify players and the waitlist after %j with %j', async (changes, titles) => {
    const event = await createEvent({ capacity: 2 });
    const player = await addPlayer(event);
    const waiting = await addToWaitlist(event);
    await editEvent(event, changes).expect(200);
    expect((await getNotificationTitles(player)).slice(0, -1)).toEqual(titles);
    expect(await getNotificationTitles(waiting)).toEqual(titles);
  });

  it.each([[DAY - 1, 'refunded'], [DAY, 'succeeded']])('should refund leaving for 24 hours after a change (%s ms: %s)', async (elapsed, status) => {
    const event = await createEvent({ priceMinor: 9500, startsIn: 30 * HOUR });
    const player = await addPlayer(event);
    await editEvent(event, { venueName: 'Papago Park' }).expect(200);
    api.clock.advance(elapsed);
    await player.post(`${event.path}/leave`).expect(200);
    expect(await getPaymentStatus(player)).toBe(status);
  });

  it('should give no such refund to a golfer who joins after the change', async () => {
    const event = await createEvent({ priceMinor: 9500, startsIn: 10 * HOUR });
    await editEvent(event, { venueName: 'Papago Park' }).expect(200);
    expect((await getEvent(event, await addPlayer(event))).leaveTerms.refundMinor).toBe(0);
  });

  it.each([
    [3 * DAY, DAY, 200], [3 * DAY, DAY - 1, 409],
    [10 * HOUR, 9 * HOUR, 200], [10 * HOUR, 9 * HOUR - 1, 409],
  ])('should answer moving a paid start from %s to %s ms away with %s', async (startsIn, newStartsIn, status) => {
    const event = await createEvent({ priceMinor: 9500, startsIn });
    await addPlayer(event);
    expect((await editEvent(event, { startsAt: getTimeIn(newStartsIn) })).status).toBe(status);
  });

  it('should not let small short-notice moves add up', async () => {
    const event = await createEvent({ priceMinor: 9500, startsIn: 10 * HOUR });
    await addPlayer(event);
    await editEvent(event, { startsAt: getTimeIn(9 * HOUR) }).expect(200);
    expect((await editEvent(event, { startsAt: getTimeIn(8.5 * HOUR) })).status).toBe(409);
  });

  it('should shorten holds to a new start', async () => {
    const event = await createEvent({ capacity: 2, guests: ['Sam'] });
    const waiting = await addToWaitlist(event);
    await editEvent(event, { guests: [] }).expect(200);
    const { body } = await editEvent(event, { startsAt: getTimeIn(HOUR) });
    expect((await getEvent(event, waiting)).hold.expiresAt).toBe(body.event.startsAt);
  });
});
