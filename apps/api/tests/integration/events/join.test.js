import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, createEvent, getEvent, getNotificationTitles, startJoin,
} = createEventHelpers(api);

const joinAsNewGolfer = async (event, profile) => (await api.golfer(profile)).post(`${event.path}/join`);

describe('joining a free event', () => {
  it('should seat the fourth golfer and tell the fifth that it is full', async () => {
    const event = await createEvent({ guests: ['Sam', 'Lee'] });
    const fourth = await joinAsNewGolfer(event);
    const fifth = await joinAsNewGolfer(event);
    expect(fourth.body).toMatchObject({ payment: null, event: { myState: 'going', status: 'full', spotsLeft: 0 } });
    expect([fifth.status, fifth.body.code]).toEqual([409, 'full']);
  });

  it('should seat and notify once when the request is repeated', async () => {
    const event = await createEvent({ capacity: 2 });
    const golfer = await api.golfer();
    await Promise.all([startJoin(event, golfer), startJoin(event, golfer)]);
    expect((await getEvent(event)).goingCount).toBe(2);
    expect(await getNotificationTitles(golfer)).toEqual(["You're going to Saturday foursome"]);
  });

  it('should reopen a full event when someone leaves', async () => {
    const event = await createEvent({ capacity: 2 });
    const player = await addPlayer(event);
    const { body } = await player.post(`${event.path}/leave`).expect(200);
    expect(body.event).toMatchObject({ status: 'open', spotsLeft: 1, myState: 'left' });
  });

  it('should tell the host who joined and who left', async () => {
    const event = await createEvent();
    const player = await addPlayer(event, await api.golfer({ displayName: 'Tess S.' }));
    await player.post(`${event.path}/leave`).expect(200);
    expect(await getNotificationTitles(event.host))
      .toEqual(['Tess S. left Saturday foursome', 'Tess S. joined Saturday foursome']);
  });

  it.each([[4.9, 403], [5, 200], [20, 200], [20.1, 403]])('should answer handicap %s with %s when the limits are 5 to 20', async (handicap, status) => {
    const event = await createEvent({ handicapMin: 5, handicapMax: 20 });
    expect((await joinAsNewGolfer(event, { handicap })).status).toBe(status);
  });

  it("should show the limit beside the golfer's handicap", async () => {
    const event = await createEvent({ handicapMax: 20 });
    const { body } = await joinAsNewGolfer(event, { handicap: 28 });
    expect(body).toMatchObject({ code: 'handicap_limit', message: 'This event is for handicaps of 20.0 or better. Yours is 28.0.' });
  });

  it.each([[44.9, 403], [45, 200]])('should count no handicap as 45 against a maximum of %s', async (handicapMax, status) => {
    const event = await createEvent({ handicapMax });
    expect((await joinAsNewGolfer(event, { handicap: null })).status).toBe(status);
  });

  it.each([[DAY - 1, 200], [DAY, 409]])('should close joining at the start (%s ms later: %s)', async (elapsed, status) => {
    const event = await createEvent({ startsIn: DAY });
    api.clock.advance(elapsed);
    expect((await joinAsNewGolfer(event)).status).toBe(status);
  });

  it.each([[DAY - 1, 200], [DAY, 409]])('should close leaving at the start (%s ms later: %s)', async (elapsed, status) => {
    const event = await createEvent({ startsIn: DAY });
    const player = await addPlayer(event);
    api.clock.advance(elapsed);
    expect((await player.post(`${event.path}/leave`)).status).toBe(status);
  });

  it.each([[5.5 * HOUR - 1, 'open'], [5.5 * HOUR, 'completed']])('should complete at the end (%s ms later: %s)', async (elapsed, status) => {
    const event = await createEvent({ startsIn: HOUR });
    await api.advance(elapsed);
    expect((await getEvent(event)).status).toBe(status);
  });

  it('should refuse a cancelled event', async () => {
    const event = await createEvent();
    await event.host.post(`${event.path}/cancel`).expect(200);
    expect((await joinAsNewGolfer(event)).body).toMatchObject({ code: 'unavailable', message: 'This event was cancelled.' });
  });

  it('should describe how the group fits the viewer', async () => {
    const event = await createEvent({ host: await api.golfer({ handicap: -1.2, vibeTags: ['cart'] }) });
    const friend = await addPlayer(event, await api.golfer({ handicap: 18, vibeTags: ['walking'] }));
    const viewer = await api.golfer({ handicap: 9, vibeTags: ['walking', 'relaxed'] });
    await api.connect(viewer, friend);
    expect((await getEvent(event, viewer)).fit).toEqual({
      myHandicap: 9, withinLimits: true, handicapSpread: { min: -1.2, max: 18 }, sharedVibes: ['walking'], connectionsGoing: 1,
    });
  });

  it('should list the event with its players', async () => {
    const event = await createEvent({ title: 'Listed round' });
    const player = await addPlayer(event);
    const { body } = await player.get('/events', { q: 'listed' }).expect(200);
    expect(body.events).toMatchObject([{ myState: 'going', players: [{ id: event.host.id }, { id: player.id }] }]);
  });
});

describe('live seat counts', () => {
  it('should reach a golfer who watches the event', async () => {
    const event = await createEvent();
    const socket = await (await api.golfer()).socket();
    await socket.emitWithAck('event:watch', { eventId: event.id });
    await addPlayer(event);
    expect(await socket.waitFor('event:updated')).toEqual({
      event: {
        id: event.id, status: 'open', capacity: 4, goingCount: 2, spotsLeft: 2, revision: 1,
      },
    });
  });

  it('should reach a player who does not watch', async () => {
    const event = await createEvent();
    const socket = await (await addPlayer(event)).socket();
    await addPlayer(event);
    const update = await socket.waitFor('event:updated', ({ event: { revision } }) => revision === 2);
    expect(update.event.goingCount).toBe(3);
  });

  it('should keep only invitees watching when the event becomes private', async () => {
    const event = await createEvent();
    const strangerSocket = await (await api.golfer()).socket();
    const inviteeSocket = await (await addInvitee(event)).socket();
    await strangerSocket.emitWithAck('event:watch', { eventId: event.id });
    await inviteeSocket.emitWithAck('event:watch', { eventId: event.id });

    await event.host.patch(event.path, { visibility: 'private' }).expect(200);

    await expect.poll(() => api.ctx.io.sockets.adapter.rooms.get(`event:${event.id}`), { timeout: 10_000 })
      .toEqual(new Set([inviteeSocket.id]));
  });

  it('should refuse to watch a private event without an invite', async () => {
    const event = await createEvent({ visibility: 'private' });
    const socket = await (await api.golfer()).socket();
    expect(await socket.emitWithAck('event:watch', { eventId: event.id })).toMatchObject({ code: 'not_found' });
  });
});
