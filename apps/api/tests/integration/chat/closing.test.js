import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { chatEnd, createChat } from '../../support/chats.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const setStatus = (golfer, status) => api.db.run(sql`UPDATE users SET status = ${status} WHERE id = ${golfer.id}`);

const expectShutOut = async (end) => {
  expect(await end.send('Hello?')).toMatchObject({ success: false, code: 'not_found' });
  await end.get(`/conversations/${end.conversationId}`).expect(404);
  await end.get(`/conversations/${end.conversationId}/messages`).expect(404);
  await end.read(1).expect(404);
  expect(await end.chats()).toEqual([]);
  expect(await end.unread()).toBe(0);
};

describe('who can read a chat', () => {
  it('should shut out a third golfer', async () => {
    const [sender] = await createChat(api);
    await sender.send('Just between us');
    await expectShutOut(await chatEnd(await api.golfer(), sender.conversationId));
  });

  it('should shut out both sides of a block, until it is lifted', async () => {
    const [blocked, blocker] = await createChat(api);
    await blocked.send('Hello');
    await api.block(blocker, blocked);
    await expectShutOut(blocked);
    await expectShutOut(blocker);
    await blocked.post('/conversations', { userId: blocker.id }).expect(404);

    await api.db.run(sql`DELETE FROM blocks WHERE blocker_id = ${blocker.id}`);
    expect(await blocker.chats()).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Hello' } }]);
  });

  it('should hide the chat of a suspended golfer', async () => {
    const [suspended, reader] = await createChat(api);
    await suspended.send('Hello');
    await setStatus(suspended, 'suspended');
    await expectShutOut(reader);
  });

  it("should keep a deleted golfer's words without their name, id or photos", async () => {
    const [leaver, reader] = await createChat(api);
    const imageUrl = await reader.photo();
    await reader.send({ imageUrl });
    await leaver.send({ text: 'Great round', imageUrl: await leaver.photo() });
    await setStatus(leaver, 'deleted');

    const chats = await reader.chats();
    const { messages } = await reader.page();
    expect(chats).toMatchObject([{ user: null, closed: true }]);
    expect(messages).toMatchObject([
      { senderId: null, text: 'Great round', imageUrl: null }, { senderId: reader.id, imageUrl },
    ]);
    expect(JSON.stringify([chats, messages])).not.toContain(leaver.id);
    expect(await reader.send('Hello?')).toMatchObject({ success: false, code: 'wrong_state' });
  });
});
