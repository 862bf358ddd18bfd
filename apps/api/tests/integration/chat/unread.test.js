import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '@teeward/rules/time';
import mailUnreadChats from '../../../services/chat/conversations.mailUnread.service.js';
import { chatEnd, createChat } from '../../support/chats.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('unread messages', () => {
  it('should be counted by chat and in all, with the latest chat first', async () => {
    const [first, reader] = await createChat(api);
    const friend = await api.golfer();
    const second = await chatEnd(friend, await api.connect(friend, reader));
    await second.send('Nine after work?');
    api.clock.advance(MINUTE);
    await first.send('Saturday?');
    await first.send('Or Sunday');

    expect(await reader.chats()).toMatchObject([
      { user: { id: first.id }, unreadCount: 2, lastMessage: { text: 'Or Sunday' } },
      { user: { id: second.id }, unreadCount: 1 },
    ]);
    expect([await reader.unread(), await first.unread()]).toEqual([3, 0]);

    const { pagination } = (await reader.get('/conversations', { limit: 1 })).body;
    expect((await reader.get('/conversations', { cursor: pagination.nextCursor })).body.conversations)
      .toMatchObject([{ id: second.conversationId }]);
  });

  it('should be read only up to what was seen, never backwards or ahead', async () => {
    const [sender, reader] = await createChat(api);
    for (const text of ['One', 'Two', 'Three']) await sender.send(text);
    await reader.read(2).expect(200);
    await reader.read(1).expect(200);
    expect(await reader.unread()).toBe(1);
    await reader.read(999).expect(200);
    await sender.send('Four');
    expect(await reader.unread()).toBe(1);
  });

  it('should keep a message that arrives while the one before is being marked read', async () => {
    const [sender, reader] = await createChat(api);
    await sender.send('First');
    for (let seq = 1; seq <= 25; seq += 1) {
      await Promise.all([reader.read(seq), sender.send('Another')]);
      expect(await reader.unread()).toBe(1);
    }
  });

  it('should send one mail after ten minutes, and another only once the chat has been read', async () => {
    const [sender, reader] = await createChat(api);
    await sender.send('Running late');
    await sender.send('Tee off without me');
    await api.advance(10 * MINUTE - 1);
    expect(await api.mailsTo(reader.email)).toEqual([]);

    api.clock.advance(1);
    await Promise.all([mailUnreadChats(api.ctx), mailUnreadChats(api.ctx)]);
    await sender.send('Parking now');
    await api.advance(HOUR);
    expect(await api.mailsTo(reader.email)).toMatchObject([{
      subject: `${sender.displayName} sent you 2 messages`,
      text: expect.stringContaining('Tee off without me'),
    }]);

    await reader.read(3);
    await sender.send('Where are you?');
    await api.advance(10 * MINUTE);
    expect(await api.mailsTo(reader.email)).toHaveLength(2);
    expect(await api.mailsTo(sender.email)).toEqual([]);
  });

  it.each([
    ['read', (reader) => reader.read(1)],
    ['answered', (reader) => reader.send('Yes')],
    ['blocked', (reader, sender) => api.block(reader, sender)],
    ['switched off', (reader) => reader.patch('/notifications/switches', { chat: false })],
  ])('should send no mail for a chat that was %s', async (_name, act) => {
    const [sender, reader] = await createChat(api);
    await sender.send('Saturday?');
    await act(reader, sender);
    await api.advance(HOUR);
    expect(await api.mailsTo(reader.email)).toEqual([]);
  });
});
