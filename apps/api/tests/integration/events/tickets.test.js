import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@teeward/rules/time';
import createEventHelpers from '../../support/events.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addPlayer, confirmPayment, createEvent, getEvent, getPaymentStatus, startJoin,
} = createEventHelpers(api);

const createPaidEvent = (overrides) => createEvent({ priceMinor: 9500, ...overrides });

const startCheckout = async (event) => {
  const golfer = await api.golfer();
  return { ...golfer, payment: (await startJoin(event, golfer)).payment };
};

const startPendingPayment = async (event) => {
  const payer = await startCheckout(event);
  await api.gateway.behave({ confirm: 'pending' });
  await confirmPayment(payer, payer.payment).expect(202);
  await api.gateway.behave({ confirm: 'succeed' });
  return payer;
};

describe('buying a ticket', () => {
  it('should seat the golfer once they have paid', async () => {
    const event = await createPaidEvent();
    expect(await getEvent(event, await addPlayer(event))).toMatchObject({
      myState: 'going', hold: null, spotsLeft: 2, payment: { status: 'succeeded', amountMinor: 9500 },
    });
  });

  it.each([[10 * MINUTE - 1, 2], [10 * MINUTE, 3]])('should hold the seat for ten minutes (%s ms later: %s left)', async (elapsed, spotsLeft) => {
    const event = await createPaidEvent();
    await startCheckout(event);
    api.clock.advance(elapsed);
    expect(await getEvent(event)).toMatchObject({ goingCount: 1, spotsLeft });
  });

  it('should keep the same payment and expiry through a failure and a second join', async () => {
    const event = await createPaidEvent();
    const golfer = await api.golfer();
    const first = await startJoin(event, golfer);
    api.clock.advance(5 * MINUTE);
    await api.gateway.behave({ confirm: 'fail' });
    await confirmPayment(golfer, first.payment).expect(402);
    const second = await startJoin(event, golfer);
    expect([second.payment.id, second.event.hold]).toEqual([first.payment.id, first.event.hold]);
  });

  it('should end a hold at the start', async () => {
    const event = await createPaidEvent({ startsIn: 4 * MINUTE });
    expect((await getEvent(event, await startCheckout(event))).hold.expiresAt).toBe(event.startsAt);
  });

  it('should refuse a total that has changed', async () => {
    const event = await createPaidEvent();
    const { body } = await (await api.golfer()).post(`${event.path}/join`, { expectedTotalMinor: 9000 });
    expect(body).toMatchObject({ code: 'price_changed', totalMinor: 9500 });
  });

  it('should take a new hold when the first has expired', async () => {
    const payer = await startCheckout(await createPaidEvent());
    await api.advance(HOUR);
    expect((await confirmPayment(payer, payer.payment)).status).toBe(200);
  });

  it('should refuse without a charge when the seat went after the hold expired', async () => {
    const event = await createPaidEvent({ capacity: 2 });
    const payer = await startCheckout(event);
    api.clock.advance(10 * MINUTE);
    await addPlayer(event);
    expect((await confirmPayment(payer, payer.payment)).body.code).toBe('full');
    expect(await getPaymentStatus(payer)).toBe('created');
  });

  it('should seat a late success when there is still room', async () => {
    const event = await createPaidEvent();
    const payer = await startPendingPayment(event);
    await api.advance(HOUR);
    expect((await getEvent(event, payer)).myState).toBe('going');
  });

  it.each([
    ['the seat is sold', (event) => { api.clock.advance(10 * MINUTE); return addPlayer(event); }],
    ['the event is cancelled', (event) => event.host.post(`${event.path}/cancel`).expect(200)],
    ['the event has started', () => api.clock.advance(3 * DAY)],
    ['the golfer has left', (event, payer) => payer.post(`${event.path}/leave`).expect(200)],
    ['the golfer is removed', (event, payer) => event.host.post(`${event.path}/attendees/${payer.id}/remove`).expect(200)],
    ['the golfer is blocked', (event, payer) => api.block(event.host, payer)],
  ])('should refund a late success when %s', async (_name, change) => {
    const event = await createPaidEvent({ capacity: 2 });
    const payer = await startPendingPayment(event);
    await change(event, payer);
    expect(await getPaymentStatus(payer)).toBe('refunded');
  });

  it.each([
    [3 * DAY - 1, { heldMinor: 9500, availableMinor: 0 }],
    [3 * DAY, { heldMinor: 0, availableMinor: 9500 }],
  ])('should release takings, with no fee, three days after the end (%s ms)', async (elapsed, balance) => {
    const event = await createPaidEvent();
    await addPlayer(event);
    api.clock.set(event.endsAt);
    await api.advance(elapsed);
    expect((await event.host.get('/earnings')).body.balance).toMatchObject(balance);
  });
});

describe('leaving a paid event', () => {
  it.each([[DAY + 1, 9500, 'refunded'], [DAY, 0, 'succeeded']])('should state and apply the refund %s ms ahead', async (startsIn, refundMinor, status) => {
    const event = await createPaidEvent({ startsIn });
    const player = await addPlayer(event);
    expect((await getEvent(event, player)).leaveTerms.refundMinor).toBe(refundMinor);
    await player.post(`${event.path}/leave`).expect(200);
    expect(await getPaymentStatus(player)).toBe(status);
  });

  it('should keep the seat when the refund is no longer what the golfer saw', async () => {
    const event = await createPaidEvent({ startsIn: DAY });
    const player = await addPlayer(event);
    const { body } = await player.post(`${event.path}/leave`, { expectedRefundMinor: 9500 });
    expect([body.code, (await getEvent(event, player)).myState]).toEqual(['price_changed', 'going']);
  });

  it('should refund only the earliest late leaver for one later ticket', async () => {
    const event = await createPaidEvent({ startsIn: 5 * HOUR });
    const [second, first] = [await addPlayer(event), await addPlayer(event)];
    await first.post(`${event.path}/leave`);
    await second.post(`${event.path}/leave`);
    await addPlayer(event);
    expect([await getPaymentStatus(first), await getPaymentStatus(second)]).toEqual(['refunded', 'succeeded']);
    expect((await getEvent(event, second)).refundIfSeatTaken).toBe(true);
  });

  it('should leave a late leaver who rejoins charged once', async () => {
    const event = await createPaidEvent({ startsIn: 5 * HOUR });
    const first = await addPlayer(event);
    await first.post(`${event.path}/leave`);
    const second = await addPlayer(event, first);
    expect([await getPaymentStatus(first), await getPaymentStatus(second)]).toEqual(['refunded', 'succeeded']);
  });
});
