import { describe, expect, it } from 'vitest';
import eraseAccount from '../../../services/safety/account.erase.service.js';
import { chatEnd, createChat } from '../../support/chats.js';
import { createMarket } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const openUnmatchedChat = async () => {
  const { buyer, seller } = await createMarket(api);
  const { conversation } = (await buyer.post('/conversations', { userId: seller.id })).body;
  return Promise.all([buyer, seller].map((golfer) => chatEnd(golfer, conversation.id)));
};

const countChats = (ends) => Promise.all(ends.map(async (end) => (await end.chats()).length));

describe('the chat list', () => {
  it('should omit a chat that was only opened', async () => {
    expect(await countChats(await openUnmatchedChat())).toEqual([0, 0]);
  });

  it('should include it after the first message', async () => {
    const [buyer, seller] = await openUnmatchedChat();

    await buyer.send('Is it still for sale?');

    expect(await countChats([buyer, seller])).toEqual([1, 1]);
  });

  it('should include it once the golfers match', async () => {
    const [buyer, seller] = await openUnmatchedChat();

    await buyer.post('/swipes', { toUserId: seller.id, action: 'connect' }).expect(200);
    await seller.post('/swipes', { toUserId: buyer.id, action: 'connect' }).expect(200);

    expect(await countChats([buyer, seller])).toEqual([1, 1]);
  });

  it("should omit a deleted match's chat that has no message", async () => {
    const [remaining, deleted] = await createChat(api);

    await eraseAccount(api.ctx, deleted.id);

    expect(await remaining.chats()).toEqual([]);
  });

  it.each([['remaining', 0], ['deleted', 1]])("should keep a deleted match's chat with a message from the %s golfer", async (_name, senderIndex) => {
    const ends = await createChat(api);
    await ends[senderIndex].send('Saturday?');

    await eraseAccount(api.ctx, ends[1].id);

    expect(await ends[0].chats()).toHaveLength(1);
  });
});
