import { describe, expect, it } from 'vitest';
import { createPaidLesson } from '../../support/academy.js';
import createEventHelpers from '../../support/events.js';
import { createSale } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { addInvitee, addPlayer, createEvent } = createEventHelpers(api);

/** Each returns `[provider, customer]`. */
const PAIR_FACTORIES = {
  host: async () => {
    const event = await createEvent();
    return [event.host, await addPlayer(event)];
  },
  instructor: async () => {
    const { instructor, student } = await createPaidLesson(api);
    return [instructor, student];
  },
  seller: async () => {
    const { seller, buyer } = await createSale(api, 'paid');
    return [seller, buyer];
  },
};

const openChat = async (golfer, other) => (await golfer.post('/conversations', { userId: other.id })).body;

describe.each(Object.entries(PAIR_FACTORIES))('opening a chat as %s', (_role, createPair) => {
  it('should be allowed with their own customer', async () => {
    const [provider, customer] = await createPair();

    expect(await openChat(provider, customer)).toMatchObject({ success: true });
  });

  it("should be forbidden with someone else's customer", async () => {
    const [[provider], [, otherCustomer]] = await Promise.all([createPair(), createPair()]);

    expect(await openChat(provider, otherCustomer)).toMatchObject({ code: 'forbidden' });
  });
});

describe('opening a chat with a host', () => {
  it.each([['public', true], ['private', false]])('should, for a stranger and a %s event, succeed: %s', async (visibility, success) => {
    const { host } = await createEvent({ visibility });

    expect(await openChat(await api.golfer(), host)).toMatchObject({ success });
  });

  it("should be allowed for a player's invitee to a private event", async () => {
    const event = await createEvent({ visibility: 'private' });
    const player = await addPlayer(event, await addInvitee(event));
    const invitee = await addInvitee(event, player);

    expect(await openChat(invitee, event.host)).toMatchObject({ success: true });
  });
});
