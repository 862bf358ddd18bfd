import { describe, expect, it } from 'vitest';
import { inTransaction } from '../../lib/transaction.js';
import notify from '../../services/notifications/notify.js';
import useTestApi from '../support/testApi.js';

const api = useTestApi();

const notice = (title, kind = 'seat') => ({ kind, title, body: 'A seat is yours.' });

describe('notifications', () => {
  it('should reach the inbox, the socket and the mailbox', async () => {
    const golfer = await api.golfer();
    const socket = await golfer.socket();
    await notify(api.ctx, [golfer.id], notice("You're in"));

    const { notification, muted } = await socket.waitFor('notification:new');
    expect(muted).toBe(false);
    expect((await golfer.get('/notifications')).body.notifications).toEqual([notification]);
    expect(await api.mailsTo(golfer.email)).toMatchObject([{ subject: "You're in" }]);
  });

  it('should leave no trace when their transaction rolls back', async () => {
    const golfer = await api.golfer();
    await expect(inTransaction(api.ctx, async (tx) => {
      await notify(tx, [golfer.id], notice('Never happened'));
      throw new Error('rolled back');
    })).rejects.toThrow('rolled back');
    expect((await golfer.get('/notifications')).body.notifications).toEqual([]);
    expect(await api.mailsTo(golfer.email)).toEqual([]);
  });

  it('should not mail a kind that is switched off', async () => {
    const golfer = await api.golfer();
    const { body } = await golfer.patch('/notifications/switches', { seat: false, nearby: true });
    expect(body.switches).toMatchObject({ seat: false, nearby: true, money: true });
    await notify(api.ctx, [golfer.id], notice('Quiet'));
    await notify(api.ctx, [golfer.id], notice('Loud', 'money'));
    expect(await api.mailsTo(golfer.email)).toMatchObject([{ subject: 'Loud' }]);
  });

  it('should page newest first, and read only up to what was seen', async () => {
    const golfer = await api.golfer();
    for (const title of ['One', 'Two', 'Three']) await notify(api.ctx, [golfer.id], notice(title));
    const first = (await golfer.get('/notifications', { limit: 2 })).body;
    const second = (await golfer.get('/notifications', { cursor: first.pagination.nextCursor })).body;
    expect([...first.notifications, ...second.notifications].map(({ title }) => title)).toEqual(['Three', 'Two', 'One']);
    expect(second.pagination).toEqual({ nextCursor: null, hasMore: false });

    await golfer.post('/notifications/read', { upToId: first.notifications[1].id }).expect(200);
    await golfer.get('/notifications/unread').expect(200, { success: true, count: 1 });
  });

  it.each([{ cursor: 'nonsense' }, { limit: 101 }, { limit: 'many' }])('should refuse the page %j', async (query) => {
    await (await api.golfer()).get('/notifications', query).expect(400);
  });
});
