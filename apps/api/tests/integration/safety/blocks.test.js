import { describe, expect, it } from 'vitest';
import createEventHelpers from '../../support/events.js';
import { createSale, getOrder, ORDER_REQUESTS } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent, addPlayer, getPaymentStatus } = createEventHelpers(api);

const blockGolfer = (blocker, blocked) => blocker.post('/blocks', { blockedId: blocked.id });

describe('blocks', () => {
  it('should list a repeated block once', async () => {
    const [blocker, blocked] = await api.golfers(2);
    await blockGolfer(blocker, blocked).expect(201);
    await blockGolfer(blocker, blocked).expect(201);

    const { body } = await blocker.get('/blocks').expect(200);

    expect(body.blocks.map(({ user }) => user.displayName)).toEqual([blocked.displayName]);
  });

  it('should reject blocking oneself', async () => {
    const golfer = await api.golfer();

    const { body } = await blockGolfer(golfer, golfer).expect(400);

    expect(body.message).toBe("You can't block yourself.");
  });

  it('should not let the blocked golfer remove the block', async () => {
    const [blocker, blocked] = await api.golfers(2);
    await blockGolfer(blocker, blocked);

    await blocked.delete(`/blocks/${blocker.id}`).expect(200);

    expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
  });

  it('should restore the connection and the chat on unblocking', async () => {
    const [blocker, blocked] = await api.golfers(2);
    const conversationId = await api.connect(blocker, blocked);
    await blockGolfer(blocker, blocked);

    await blocker.delete(`/blocks/${blocked.id}`).expect(200);

    expect((await blocked.get('/connections')).body.connections).toMatchObject([{ conversationId }]);
    await blocked.get(`/conversations/${conversationId}/messages`).expect(200);
  });

  it('should refund a player whom the host blocks', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const player = await addPlayer(event);

    await blockGolfer(event.host, player).expect(201);

    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it("should stop live updates of the blocker's event", async () => {
    const [event, otherEvent] = [await createEvent(), await createEvent()];
    const watcher = await api.golfer();
    const socket = await watcher.socket();
    await socket.emitWithAck('event:watch', { eventId: event.id });
    await socket.emitWithAck('event:watch', { eventId: otherEvent.id });

    await blockGolfer(event.host, watcher).expect(201);
    await expect.poll(() => api.ctx.io.sockets.adapter.rooms.has(`event:${event.id}`)).toBe(false);
    await addPlayer(event);
    await addPlayer(otherEvent);

    await socket.waitFor('event:updated');
    expect(JSON.stringify(socket.received('event:updated'))).not.toContain(event.id);
  });

  it('should let a paid order between the two finish', async () => {
    const { seller, buyer, order } = await createSale(api, 'paid');
    await blockGolfer(buyer, seller).expect(201);

    await ORDER_REQUESTS.ship(seller, order).expect(200);
    await ORDER_REQUESTS.receive(buyer, order).expect(200);

    expect((await getOrder(seller, order)).status).toBe('delivered');
  });
});
