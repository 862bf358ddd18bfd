import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, addToWaitlist, createEvent, getEvent, getNotificationTitles,
  getPaymentStatus, startJoin,
} = createEventHelpers(api);

const removePlayer = (event, player) => event.host.post(`${event.path}/attendees/${player.id}/remove`);

describe('managing an event', () => {
  it.each([
    ['patch', ''], ['post', '/cancel'], ['post', '/announcements'], ['post', '/find-players'],
    ['get', '/roster'], ['get', '/roster.csv'], ['get', '/host-again'],
  ])('should refuse a player %s %s', async (method, suffix) => {
    const event = await createEvent();
    const player = await addPlayer(event);
    expect((await player[method](`${event.path}${suffix}`, { text: 'Hello' })).status).toBe(403);
  });

  it('should refund a removed player at any notice', async () => {
    const event = await createEvent({ priceMinor: 9500, startsIn: HOUR });
    const player = await addPlayer(event);
    await removePlayer(event, player).expect(200);
    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it('should bar a removed player from rejoining', async () => {
    const event = await createEvent();
    const player = await addPlayer(event);

    await removePlayer(event, player).expect(200);

    expect((await player.post(`${event.path}/join`)).status).toBe(403);
  });

  it.each([[-1, 200], [0, 409]])('should close removal and cancellation at the end (%s ms: %s)', async (offset, status) => {
    const event = await createEvent();
    const player = await addPlayer(event);
    api.clock.set(Date.parse(event.endsAt) + offset);
    expect((await removePlayer(event, player)).status).toBe(status);
    expect((await event.host.post(`${event.path}/cancel`)).status).toBe(status);
  });

  it('should show who has paid and the takings', async () => {
    const event = await createEvent({ priceMinor: 9500, startsIn: HOUR });
    await addPlayer(event);
    await removePlayer(event, await addPlayer(event));
    await (await addPlayer(event)).post(`${event.path}/leave`);
    await startJoin(event, await api.golfer());
    const { roster } = (await event.host.get(`${event.path}/roster`)).body;
    expect(roster.golfers.map(({ state, paidMinor }) => [state, paidMinor]))
      .toEqual([['going', 0], ['going', 9500], ['left', 9500], ['held', 0]]);
    expect(roster.takings).toMatchObject({ paidCount: 2, totalMinor: 19000, refundedMinor: 9500 });
  });

  it('should export the roster with names kept as text', async () => {
    const host = await api.golfer({ displayName: 'Renée D.', handicap: -1.2, payout: true });
    const event = await createEvent({ host, priceMinor: 9500, guests: ['=SUM(A1)'] });
    await addPlayer(event, await api.golfer({ displayName: 'Priya N.', handicap: null, level: 'new' }));
    expect((await host.get(`${event.path}/roster.csv`)).text.trim().split('\r\n')).toEqual([
      'Name,Status,Handicap,Level,Paid (USD)',
      'Renée D.,Going,"\'+1.2",Intermediate,0.00',
      'Priya N.,Going,,New to golf,95.00',
      '"\'=SUM(A1)",Guest,,,0.00',
    ]);
  });

  it('should send a repeated announcement once', async () => {
    const event = await createEvent();
    const player = await addPlayer(event);
    const announcement = { id: crypto.randomUUID(), text: 'Frost delay.' };
    await event.host.post(`${event.path}/announcements`, announcement).expect(201);
    await event.host.post(`${event.path}/announcements`, announcement).expect(201);
    expect((await api.mailsTo(player.email)).filter(({ text }) => text.startsWith('Frost delay.'))).toHaveLength(1);
    expect((await getEvent(event, player)).announcements).toMatchObject([announcement]);
  });

  it('should hide an announcement from the waitlist', async () => {
    const event = await createEvent({ capacity: 2, guests: ['Sam'] });
    const waitlisted = await addToWaitlist(event);

    await event.host.post(`${event.path}/announcements`, { text: 'Frost delay.' }).expect(201);

    expect((await getEvent(event, waitlisted)).announcements).toEqual([]);
  });

  it('should remind players 24 hours and 2 hours ahead, once each', async () => {
    const player = await addPlayer(await createEvent({ startsIn: 2 * DAY }));
    const counts = [];
    for (const elapsed of [DAY - 1, 1, 22 * HOUR - 1, 1, HOUR]) {
      await api.advance(elapsed);
      counts.push((await getNotificationTitles(player)).filter((title) => title.startsWith('Coming up')).length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
  });
});

describe('cancelling an event', () => {
  it('should refund every player and late leaver', async () => {
    const event = await createEvent({ priceMinor: 9500, startsIn: HOUR });
    const players = [await addPlayer(event), await addPlayer(event), await addPlayer(event)];
    await players[0].post(`${event.path}/leave`);
    expect((await event.host.post(`${event.path}/cancel`)).body.event.status).toBe('cancelled');
    for (const player of players) expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it('should owe refunds while the gateway is down and send them afterwards', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const player = await addPlayer(event);
    await api.gateway.behave({ refund: 'fail' });
    await event.host.post(`${event.path}/cancel`).expect(200);
    await api.advance(HOUR);
    expect((await getEvent(event, player)).payment).toMatchObject({ status: 'succeeded', refundOwed: true });
    await api.gateway.behave({ refund: 'succeed' });
    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it('should mail the reason to players, payers, the waitlist and invitees', async () => {
    const event = await createEvent({ priceMinor: 9500, capacity: 3 });
    const payer = await api.golfer();
    await startJoin(event, payer);
    const others = [await addPlayer(event), await addToWaitlist(event), await addInvitee(event)];
    await event.host.post(`${event.path}/cancel`, { reason: 'Course flooded' }).expect(200);
    for (const { email } of [payer, ...others]) {
      expect((await api.mailsTo(email)).filter(({ text }) => text.includes('Course flooded'))).toHaveLength(1);
    }
  });
});

describe('Host again', () => {
  const getDraft = async (event) => (await event.host.get(`${event.path}/host-again`).expect(200)).body;

  it('should keep the venue time across a clock change', async () => {
    const event = await createEvent({ lat: 55.95, lng: -3.2, startsAt: '2030-10-26T08:10' });
    const { body } = await event.host.post('/events', (await getDraft(event)).draft);
    expect([event.startsAt, body.event.startsAt]).toEqual(['2030-10-26T08:10:00+01:00', '2030-11-02T08:10:00+00:00']);
  });

  it('should move an old event to the next same weekday that is ahead', async () => {
    const event = await createEvent({ startsAt: '2031-01-04T07:40' });
    api.clock.set('2031-01-25T07:40:00-07:00');
    expect((await getDraft(event)).draft.startsAt).toBe('2031-02-01T07:40:00');
  });

  it('should offer the players who are connections', async () => {
    const event = await createEvent();
    const friend = await addPlayer(event, await addInvitee(event));
    await addPlayer(event);
    expect((await getDraft(event)).players).toMatchObject([{ id: friend.id }]);
  });
});
