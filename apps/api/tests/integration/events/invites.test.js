import { describe, expect, it } from 'vitest';
import { DAY } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, confirmPayment, createEvent, getEvent, getNotificationTitles, startJoin,
} = createEventHelpers(api);

const sendInvites = (event, inviter, invitees) => (
  inviter.post(`${event.path}/invites`, { toUserIds: invitees.map(({ id }) => id) })
);

const addConnection = async (golfer, profile) => {
  const friend = await api.golfer(profile);
  await api.connect(golfer, friend);
  return friend;
};

const getChatCard = async (invitee) => (
  (await invitee.get(`/conversations/${invitee.conversationId}/messages`)).body.messages[0].card
);

describe('inviting', () => {
  it("should send an attendee's invitee a notification and a live card", async () => {
    const event = await createEvent();
    const player = await addPlayer(event, await api.golfer({ displayName: 'Cara C.' }));
    const invitee = await addInvitee(event, player);
    await addPlayer(event);
    expect(await getNotificationTitles(invitee)).toEqual(['Cara C. invited you to Saturday foursome']);
    expect((await getChatCard(invitee)).event).toMatchObject({ id: event.id, myState: 'invited', spotsLeft: 1 });
  });

  it('should empty the card for a reader who may no longer see the event', async () => {
    const event = await createEvent();
    const invitee = await addInvitee(event, await addPlayer(event));
    await api.block(event.host, invitee);
    expect(await getChatCard(invitee)).toEqual({ type: 'event', id: event.id, available: false });
  });

  it('should emit invite:new', async () => {
    const event = await createEvent();
    const friend = await addConnection(event.host);
    const socket = await friend.socket();
    await sendInvites(event, event.host, [friend]);
    expect((await socket.waitFor('invite:new')).invite).toMatchObject({ eventId: event.id, state: 'sent' });
  });

  it('should refuse a second invite, even after a decline', async () => {
    const event = await createEvent();
    const invitee = await addInvitee(event);
    await invitee.post(`${event.path}/invites/decline`).expect(200);
    expect((await sendInvites(event, event.host, [invitee])).body.code).toBe('already_invited');
  });

  it('should send none when one invitee is not a connection', async () => {
    const event = await createEvent();
    const friend = await addConnection(event.host);
    await sendInvites(event, event.host, [friend, await api.golfer()]).expect(403);
    expect((await getEvent(event, friend)).invite).toBeNull();
  });

  it('should refuse an inviter who is neither hosting nor going', async () => {
    const golfer = await api.golfer();
    const response = await sendInvites(await createEvent(), golfer, [await addConnection(golfer)]);
    expect(response.status).toBe(403);
  });

  it('should bind invitees to the handicap limits', async () => {
    const event = await createEvent({ handicapMax: 20 });
    const invitee = await addInvitee(event, event.host, { handicap: 28 });
    expect((await invitee.post(`${event.path}/join`)).body.code).toBe('handicap_limit');
  });

  it("should give each connection's status for the Invite sheet", async () => {
    const event = await createEvent({ handicapMax: 20, sameGenderOnly: true });
    await addConnection(event.host, { displayName: 'Ann' });
    await addConnection(event.host, { displayName: 'Bea', handicap: null });
    await addConnection(event.host, { displayName: 'Cal', gender: 'male' });
    await addPlayer(event, await addConnection(event.host, { displayName: 'Dee' }));
    await addInvitee(event, event.host, { displayName: 'Eve' });
    const { invitees } = (await event.host.get(`${event.path}/invitees`)).body;
    const rows = invitees.map((row) => [row.user.displayName, row.inviteStatus, row.canInvite]);
    expect(rows.sort()).toEqual([
      ['Ann', 'available', true], ['Bea', 'outside_limits', true], ['Cal', 'unavailable', false],
      ['Dee', 'going', false], ['Eve', 'invited', false],
    ]);
  });

  it('should list the events that a connection can be invited to', async () => {
    const first = await createEvent({ startsIn: DAY });
    const invitee = await addInvitee(first);
    const second = await createEvent();
    await addPlayer(second, first.host);
    expect((await first.host.get('/events/invitable', { userId: invitee.id })).body.events)
      .toMatchObject([{ id: first.id, canInvite: false }, { id: second.id, canInvite: true }]);
  });

  it('should let a golfer message the host of an event they can see', async () => {
    const { host } = await createEvent();
    expect((await (await api.golfer()).post('/conversations', { userId: host.id })).status).toBe(200);
  });
});

describe('a private event', () => {
  const createRequest = async (overrides) => {
    const event = await createEvent({ visibility: 'private', ...overrides });
    const player = await addPlayer(event, await addInvitee(event));
    const requester = await addInvitee(event, player);
    await startJoin(event, requester);
    const decide = (decision, golfer = event.host) => golfer.post(`${event.path}/attendees/${requester.id}/${decision}`);
    return {
      event, player, requester, decide,
    };
  };

  it.each([['get', ''], ['get', '/attendees'], ['get', '/calendar.ics'], ['post', '/join'], ['post', '/waitlist']])('should answer a stranger 404 to %s %s', async (method, suffix) => {
    const event = await createEvent({ visibility: 'private' });
    expect((await (await api.golfer())[method](`${event.path}${suffix}`)).status).toBe(404);
  });

  it("should seat the host's invitee directly and accept the invite", async () => {
    const event = await createEvent({ visibility: 'private' });
    expect((await startJoin(event, await addInvitee(event))).event).toMatchObject({ myState: 'going', invite: { state: 'accepted' } });
  });

  it("should make an attendee's invitee request, holding no seat", async () => {
    const { event, requester } = await createRequest();
    expect(await getEvent(event, requester)).toMatchObject({ myState: 'requested', spotsLeft: 2 });
  });

  it('should show requests only to the host', async () => {
    const { event, player } = await createRequest();
    const getStates = async (golfer) => (await golfer.get(`${event.path}/attendees`)).body.attendees.map(({ state }) => state);
    expect(await getStates(event.host)).toEqual(['going', 'going', 'requested']);
    expect(await getStates(player)).toEqual(['going', 'going']);
  });

  it.each([['approve', 'going'], ['decline', 'declined']])('should %s a request', async (decision, state) => {
    const { event, requester, decide } = await createRequest();
    await decide(decision).expect(200);
    expect((await getEvent(event, requester)).myState).toBe(state);
  });

  it('should let only the host approve', async () => {
    const { player, decide } = await createRequest();
    expect((await decide('approve', player)).status).toBe(403);
  });

  it.each([[{ capacity: 2 }, 'full'], [{ handicapMax: 10 }, 'handicap_limit']])('should check %j again on approval', async (changes, code) => {
    const { event, decide } = await createRequest();
    await event.host.patch(event.path, changes).expect(200);
    expect((await decide('approve')).body.code).toBe(code);
  });

  it('should keep a golfer who needs approval off the waitlist', async () => {
    const { event, requester } = await createRequest();
    await event.host.patch(event.path, { capacity: 2 }).expect(200);
    expect((await requester.post(`${event.path}/waitlist`)).status).toBe(403);
  });

  it.each([[DAY - 1, 200], [DAY, 409]])('should give an approved golfer 24 hours to pay (%s ms: %s)', async (elapsed, status) => {
    const { event, requester, decide } = await createRequest({ priceMinor: 9500 });
    await decide('approve').expect(200);
    const { payment } = await startJoin(event, requester);
    api.clock.advance(elapsed);
    expect((await confirmPayment(requester, payment)).status).toBe(status);
  });
});
