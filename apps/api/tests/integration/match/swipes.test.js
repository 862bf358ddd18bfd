import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '@teeward/rules/time';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const swipe = (from, to, action, more) => from.post('/swipes', { toUserId: to.id, action, ...more });
const connect = async (from, to) => (await swipe(from, to, 'connect').expect(200)).body.connection;
const ask = (from, to) => swipe(from, to, 'connect', { fromProfile: true });
const connectionsOf = async (golfer) => (await golfer.get('/connections')).body.connections;
const inboxOf = async (golfer) => (await golfer.get('/notifications')).body.notifications;
const relation = async (viewer, other) => (await viewer.get(`/users/${other.id}`)).body.user.relation;

describe('POST /swipes', () => {
  it('should connect two golfers who choose each other, and tell both phones', async () => {
    const [first, second] = await api.golfers(2);
    const sockets = [await first.socket(), await second.socket()];
    expect(await connect(first, second)).toBeNull();
    const { id, conversationId, user } = await connect(second, first);

    expect(user.id).toBe(first.id);
    expect(await Promise.all(sockets.map((socket) => socket.waitFor('conversation:matched')))).toMatchObject([
      { conversationId, connection: { id, user: { id: second.id } } },
      { conversationId, connection: { id, user: { id: first.id } } },
    ]);
    expect(await connectionsOf(first)).toMatchObject([{ conversationId, user: { id: second.id } }]);
    expect(await api.mailsTo(first.email)).toMatchObject([{ subject: `You matched with ${second.displayName}` }]);
  });

  it('should give one connection to golfers who connect at the same instant', async () => {
    for (let round = 0; round < 15; round += 1) {
      const [one, other] = await api.golfers(2);
      const replies = await Promise.all([connect(one, other), connect(other, one)]);
      expect(replies.filter(Boolean)).toHaveLength(1);
      const { id } = replies.find(Boolean);
      expect(await connectionsOf(one)).toMatchObject([{ id }]);
      expect(await connectionsOf(other)).toMatchObject([{ id }]);
    }
  });

  it('should answer a repeated Connect with the same connection, and tell nobody twice', async () => {
    const [first, second] = await api.golfers(2);
    await connect(first, second);
    const replies = await Promise.all([1, 2, 3].map(() => connect(second, first)));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await inboxOf(first)).toHaveLength(1);
  });

  it("should go by each golfer's latest word", async () => {
    const [fickle, keen] = await api.golfers(2);
    await connect(fickle, keen);
    await swipe(fickle, keen, 'pass').expect(200, { success: true, connection: null });
    expect(await connect(keen, fickle)).toBeNull();
    expect(await connect(fickle, keen)).toMatchObject({ user: { id: keen.id } });
  });

  it('should keep a Connect in the stack secret', async () => {
    const [admirer, other] = await api.golfers(2);
    await connect(admirer, other);
    expect(await inboxOf(other)).toEqual([]);
    expect(await relation(other, admirer)).toBe('none');
  });

  it('should tell the other golfer of a Connect from their profile, once', async () => {
    const [asker, friend] = await api.golfers(2);
    await ask(asker, friend);
    await swipe(asker, friend, 'pass');
    await ask(asker, friend);
    expect(await inboxOf(friend)).toMatchObject([
      { title: `${asker.displayName} wants to connect`, subject: { type: 'user', id: asker.id } },
    ]);
    expect(await relation(asker, friend)).toBe('request_sent');
    expect(await relation(friend, asker)).toBe('request_received');

    await ask(friend, asker);
    expect(await relation(asker, friend)).toBe('connected');
  });

  it('should let a golfer ask 50 others a day', async () => {
    const [asker, last, ...others] = await api.golfers(52);
    for (const other of others) await ask(asker, other).expect(200);
    await ask(asker, last).expect(429);
    expect(await inboxOf(last)).toEqual([]);
    api.clock.advance(DAY);
    await ask(asker, last).expect(200);
  });

  it('should refuse a swipe on oneself, on nobody and across a block', async () => {
    const [golfer, blocker] = await api.golfers(2);
    await connect(blocker, golfer);
    await api.block(blocker, golfer);
    await swipe(golfer, golfer, 'connect').expect(400);
    await swipe(golfer, blocker, 'wink').expect(400);
    await swipe(golfer, { id: randomUUID() }, 'connect').expect(404);
    await swipe(golfer, blocker, 'connect').expect(404);
  });
});

describe('GET /connections', () => {
  it('should page newest first and leave out a blocked golfer', async () => {
    const [golfer, ...friends] = await api.golfers(5);
    for (const friend of friends) {
      api.clock.advance(MINUTE);
      await api.connect(golfer, friend);
    }
    await api.block(friends[2], golfer);

    const first = (await golfer.get('/connections', { limit: 2 })).body;
    const second = (await golfer.get('/connections', { cursor: first.pagination.nextCursor })).body;
    expect([...first.connections, ...second.connections].map(({ user }) => user.id))
      .toEqual([friends[3].id, friends[1].id, friends[0].id]);
    expect(second.pagination.hasMore).toBe(false);
  });
});

describe('GET /users/:id', () => {
  it('should show a connection with their chat, and nothing of where they live', async () => {
    const [viewer, friend] = await api.golfers(2);
    const conversationId = await api.connect(viewer, friend);
    const { user } = (await viewer.get(`/users/${friend.id}`)).body;
    expect(user).toMatchObject({ relation: 'connected', conversationId, score: 100 });
    expect(Object.keys(user).sort()).toEqual([
      'conversationId', 'displayName', 'gender', 'handicap', 'id', 'isInstructor', 'isShop', 'level',
      'photoUrl', 'relation', 'score', 'sharedSlots', 'shopName', 'vibeTags',
    ]);
    expect(await relation(viewer, viewer)).toBe('self');
  });

  it('should not find either side of a block, or a malformed id', async () => {
    const [blocker, blocked] = await api.golfers(2);
    await api.block(blocker, blocked);
    await blocker.get(`/users/${blocked.id}`).expect(404);
    await blocked.get(`/users/${blocker.id}`).expect(404);
    await blocked.get('/users/tiger').expect(404);
  });
});

describe('the sweep', () => {
  it.each([
    ['pass', 30 * DAY - 1, 1], ['pass', 30 * DAY, 0], ['connect', 30 * DAY, 1],
  ])('should leave, of a %s that is %i ms old, %i rows', async (action, ageMs, expectedCount) => {
    const [golfer, other] = await api.golfers(2);
    await swipe(golfer, other, action).expect(200);

    await api.advance(ageMs);

    expect(await api.db.rows(sql`SELECT 1 FROM swipes WHERE from_user_id = ${golfer.id}`)).toHaveLength(expectedCount);
  });

  it('should not let an expired pass cause a second Connect notification', async () => {
    const [golfer, other] = await api.golfers(2);
    await ask(golfer, other).expect(200);
    await swipe(golfer, other, 'pass').expect(200);
    await api.advance(30 * DAY);

    await ask(golfer, other).expect(200);

    expect(await inboxOf(other)).toHaveLength(1);
  });
});
