import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { chatEnd, createChat } from '../../support/chats.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const seqsOf = ({ messages }) => messages.map(({ seq }) => seq);
const upTo = (length) => Array.from({ length }, (_, index) => index + 1);

describe('message:send', () => {
  it('should acknowledge, deliver and store the same message', async () => {
    const [sender, reader] = await createChat(api);
    const { success, message } = await sender.send("  <b>7:40</b>\nat Renée's?\u0000 ");
    expect(success).toBe(true);
    expect(message).toMatchObject({ seq: 1, senderId: sender.id, text: "<b>7:40</b>\nat Renée's?" });
    expect(await reader.live.waitFor('message:new')).toEqual({ message });
    expect((await reader.page()).messages).toEqual([message]);
  });

  it('should store a message once however often it is sent, from however many sockets', async () => {
    const [sender, reader] = await createChat(api);
    const reconnected = await chatEnd(sender, sender.conversationId);
    const content = { id: randomUUID(), text: 'On my way' };
    const ends = [sender, reconnected, sender];
    const replies = await Promise.all(ends.map((end) => end.send(content)));
    const { messages } = await reader.page();
    expect(messages).toHaveLength(1);
    expect(replies.map(({ message }) => message)).toEqual(Array(3).fill(messages[0]));
  });

  it("should not hand over another golfer's message for its id", async () => {
    const [sender] = await createChat(api);
    const [stranger] = await createChat(api);
    const { message } = await sender.send('The gate code is 4417');
    expect(await stranger.send({ id: message.id, text: 'Hello' }))
      .toEqual({ success: false, code: 'wrong_state', message: 'That id is already in use.' });
  });

  it('should number bursts from both sides with no gap, each side in the order it sent', async () => {
    const ends = await createChat(api);
    await Promise.all(ends.flatMap((end) => upTo(20).map((count) => end.send(String(count)))));
    const page = await ends[0].page({ after: 0, limit: 100 });
    expect(seqsOf(page)).toEqual(upTo(40));
    for (const { id } of ends) {
      const theirs = page.messages.filter(({ senderId }) => senderId === id);
      expect(theirs.map(({ text }) => Number(text))).toEqual(upTo(20));
    }
  });

  it("should take the sender's own upload and no other picture", async () => {
    const [sender, reader] = await createChat(api);
    const imageUrl = await sender.photo();
    expect(await sender.send({ imageUrl })).toMatchObject({ message: { imageUrl, text: null } });
    for (const foreign of [await reader.photo(), 'https://example.com/pixel.jpg']) {
      expect(await sender.send({ imageUrl: foreign })).toMatchObject({ code: 'invalid' });
    }
    expect(seqsOf(await reader.page())).toEqual([1]);
  });

  it.each([
    [{ text: ' \n ' }, 'Write a message or add a photo.'],
    [{ text: 'a'.repeat(2001) }, 'A message can have at most 2000 characters.'],
    [{ card: { type: 'order', id: randomUUID() } }, 'A card shows an event or a listing.'],
    [{ card: 'event' }, 'A card shows an event or a listing.'],
    [{ id: 7, text: 'Hello' }, "That isn't a valid id."],
  ])('should refuse bad input with its cause (%#)', async (content, message) => {
    const [sender] = await createChat(api);
    expect(await sender.send(content)).toMatchObject({ success: false, code: 'invalid', message });
  });
});

describe('GET /conversations/:id/messages', () => {
  it('should page back through history, and forward from a seq', async () => {
    const [sender, reader] = await createChat(api);
    await Promise.all(upTo(7).map((count) => sender.send(`Message ${count}`)));

    const latest = await reader.page({ limit: 4 });
    expect(seqsOf(latest)).toEqual([7, 6, 5, 4]);
    expect(seqsOf(await reader.page({ cursor: latest.pagination.nextCursor }))).toEqual([3, 2, 1]);

    const missed = await reader.page({ after: 2, limit: 3 });
    expect(seqsOf(missed)).toEqual([3, 4, 5]);
    const rest = await reader.page({ after: 2, cursor: missed.pagination.nextCursor });
    expect(seqsOf(rest)).toEqual([6, 7]);
    expect(rest.pagination.hasMore).toBe(false);
  });

  it.each([-1, 1.5, 'last', 2 ** 31])('should refuse after=%s', async (after) => {
    const [reader] = await createChat(api);
    await reader.get(`/conversations/${reader.conversationId}/messages`, { after }).expect(400);
  });
});
