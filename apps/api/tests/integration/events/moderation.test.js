import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import applyBlockToEvents from '../../../services/events/events.applyBlock.service.js';
import cancelEventAsAdmin from '../../../services/events/events.cancelAsAdmin.service.js';
import removeEventAsAdmin from '../../../services/events/events.removeAsAdmin.service.js';
import withdrawGolferFromEvents from '../../../services/events/events.withdrawGolfer.service.js';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addPlayer, addToWaitlist, createEvent, getEvent, getPaymentStatus, startJoin,
} = createEventHelpers(api);

const applyBlock = async (blocker, blocked) => {
  await api.block(blocker, blocked);
  await inTransaction(api.ctx, (tx) => applyBlockToEvents(tx, blocker.id, blocked.id));
};

const withdrawGolfer = (golfer, status) => (
  inTransaction(api.ctx, (tx) => withdrawGolferFromEvents(tx, golfer.id, status))
);

/** A paid event too close to its start for a refund on leaving, with one player. */
const createImminentEvent = async () => {
  const event = await createEvent({ priceMinor: 9500, startsIn: HOUR });
  return { event, player: await addPlayer(event) };
};

describe('a block', () => {
  it('should remove and refund a player whom the host blocks', async () => {
    const { event, player } = await createImminentEvent();
    await applyBlock(event.host, player);
    expect([(await getEvent(event)).goingCount, await getPaymentStatus(player)]).toEqual([1, 'refunded']);
  });

  it('should apply the usual terms to a player who blocks the host', async () => {
    const { event, player } = await createImminentEvent();
    await applyBlock(player, event.host);
    expect([(await getEvent(event)).goingCount, await getPaymentStatus(player)]).toEqual([1, 'succeeded']);
  });

  it('should end holds and waitlist entries', async () => {
    const event = await createEvent({ priceMinor: 9500, capacity: 2 });
    const payer = await api.golfer();
    await startJoin(event, payer);
    await applyBlock(await addToWaitlist(event), event.host);
    await applyBlock(event.host, payer);
    expect(await getEvent(event)).toMatchObject({ spotsLeft: 1, waitlistCount: 0 });
  });

  it('should not change an event that has started', async () => {
    const { event, player } = await createImminentEvent();
    api.clock.advance(HOUR);
    await applyBlock(event.host, player);
    expect((await getEvent(event)).goingCount).toBe(2);
  });

  it('should hide two players from each other but keep the count true', async () => {
    const event = await createEvent({ hostPlays: false });
    const [blocker, blocked] = [await addPlayer(event), await addPlayer(event)];
    await applyBlock(blocker, blocked);
    const { goingCount, players } = await getEvent(event, blocked);
    expect([goingCount, players.map(({ id }) => id)]).toEqual([2, [blocked.id]]);
  });
});

describe('withdrawing a golfer', () => {
  it('should cancel and refund the events they host', async () => {
    const { event, player } = await createImminentEvent();
    await withdrawGolfer(event.host, 'suspended');
    expect([(await getEvent(event, player)).status, await getPaymentStatus(player)]).toEqual(['cancelled', 'refunded']);
  });

  it.each([['suspended', 'refunded'], ['deleted', 'succeeded']])('should free the seat of a %s golfer and leave a late ticket %s', async (status, paymentStatus) => {
    const { event, player } = await createImminentEvent();
    await withdrawGolfer(player, status);
    expect((await getEvent(event)).goingCount).toBe(1);
    expect(await getPaymentStatus(player)).toBe(paymentStatus);
  });
});

describe('the admin', () => {
  it('should cancel and refund until the three held days end', async () => {
    const { event, player } = await createImminentEvent();
    api.clock.set(event.endsAt);
    await api.advance(3 * DAY - 1);
    await cancelEventAsAdmin(api.ctx, event.id, { reason: 'It never took place.' });
    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it('should not cancel once the three held days have ended', async () => {
    const { event } = await createImminentEvent();
    api.clock.set(Date.parse(event.endsAt) + 3 * DAY);
    await expect(cancelEventAsAdmin(api.ctx, event.id)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  it('should hide and refund a removed event', async () => {
    const { event, player } = await createImminentEvent();
    await removeEventAsAdmin(api.ctx, event.id);
    await player.get(event.path).expect(404);
    await api.anonymous.get(`/share${event.path}`).expect(404);
    expect(await getPaymentStatus(player)).toBe('refunded');
  });
});
