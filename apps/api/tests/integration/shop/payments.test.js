import sql from 'sql-template-tag';
import {
  describe, expect, it, vi,
} from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import eraseAccount from '../../../services/safety/account.erase.service.js';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import {
  confirmPayment, createListing, createSale, getListing, getMailSubjects, getOrder, ORDER_REQUESTS,
  placeOrder, requestOrder, trackCharges,
} from '../../support/shop.js';
import { sendOverlapping } from '../../support/races.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi({ config: { gatewayTimeout: 300 } });

const getPayment = async ({ buyer, order }) => (await buyer.get(`/payments/${order.paymentId}`)).body.payment;

const createPendingSale = async (confirm = 'pending') => {
  const sale = await createSale(api, 'pending_payment');
  const listCharges = await trackCharges(api);
  await api.gateway.behave({ confirm });
  await confirmPayment(sale.buyer, sale.order).expect(202);
  await api.gateway.behave({ confirm: 'succeed' });
  return { ...sale, listCharges };
};

describe('paying for an order', () => {
  it("should return the gateway's message when declined", async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'fail', message: 'Insufficient funds.' });

    expect(await confirmPayment(buyer, order)).toMatchObject({
      status: 402, body: { code: 'payment_failed', message: 'Insufficient funds.', payment: { payable: true } },
    });
  });

  it('should succeed on a retry after a decline', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'fail' });
    await confirmPayment(buyer, order).expect(402);
    await api.gateway.behave({ confirm: 'succeed' });
    await confirmPayment(buyer, order).expect(200);

    expect((await getOrder(buyer, order)).status).toBe('paid');
  });

  it('should charge and take stock once for ten concurrent confirmations', async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment', { quantity: 5 });
    const listCharges = await trackCharges(api);
    await Promise.all(Array.from({ length: 10 }, () => confirmPayment(buyer, order).expect(200)));

    expect(await listCharges()).toEqual(['succeeded']);
    expect((await getListing(buyer, listing)).quantity).toBe(4);
  });

  it.each([
    ['the buyer cancels', ({ buyer, order }) => ORDER_REQUESTS.cancel(buyer, order).expect(200)],
    ['the buyer replaces the order', ({ buyer, listing }) => placeOrder(buyer, listing, { shipLine1: '9 Bunker Rd' })],
    ['the seller unpublishes', ({ seller, listing }) => seller.patch(`/listings/${listing.id}`, { status: 'draft' }).expect(200)],
    ['the seller removes the listing', ({ seller, listing }) => seller.patch(`/listings/${listing.id}`, { status: 'removed' }).expect(200)],
    ['the seller blocks the buyer', ({ seller, buyer }) => seller.post('/blocks', { blockedId: buyer.id }).expect(201)],
    ['the seller is suspended', ({ seller }) => suspendAccount(api.ctx, seller.id, 'Repeated reports.')],
    ['the seller is deleted', ({ seller }) => eraseAccount(api.ctx, seller.id)],
  ])('should not charge when %s during the hold', async (_name, invalidateOrder) => {
    const sale = await createSale(api, 'pending_payment');
    const listCharges = await trackCharges(api);
    await invalidateOrder(sale);

    await confirmPayment(sale.buyer, sale.order).expect(409);

    expect(await listCharges()).toEqual([]);
  });

  it('should leave no attempt when the gateway cannot create an intent', async () => {
    const sale = await createSale(api, 'pending_payment');
    vi.spyOn(api.gateway, 'createIntent').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await confirmPayment(sale.buyer, sale.order)).body.code).toBe('payments_unavailable');
    expect(await getPayment(sale)).toMatchObject({ pending: false, payable: true });
  });

  it('should commit the attempt and release its locks before it charges', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');
    let committedPayment;
    vi.spyOn(api.gateway, 'confirm').mockImplementationOnce(async (intentId) => {
      committedPayment = api.db.row(sql`SELECT id FROM payments WHERE provider_intent_id = ${intentId} FOR UPDATE NOWAIT`);
      return { status: 'pending' };
    });
    await confirmPayment(buyer, order).expect(202);

    expect(await committedPayment).toEqual({ id: order.paymentId });
  });

  it.each(['pending', 'hang', 'lose_reply'])('should settle a "%s" attempt in the sweep', async (behaviour) => {
    const { buyer, order, listCharges } = await createPendingSale(behaviour);
    await api.advance(MINUTE);

    expect((await getOrder(buyer, order)).status).toBe('paid');
    expect(await listCharges()).toEqual(['succeeded']);
  });

  it('should not charge again when the buyer retries after a lost response', async () => {
    const { buyer, order, listCharges } = await createPendingSale('lose_reply');
    await confirmPayment(buyer, order).expect(200);

    expect(await listCharges()).toEqual(['succeeded']);
  });

  it('should settle a pending attempt before expiring its order', async () => {
    const { buyer, order } = await createPendingSale();
    await api.advance(45 * MINUTE);

    expect((await getOrder(buyer, order)).status).toBe('paid');
  });

  it('should refuse a new order while a cancelled one has a pending attempt', async () => {
    const { seller, buyer, listing } = await createSale(api, 'cancelled');
    await api.gateway.behave({ confirm: 'pending' });
    await confirmPayment(buyer, await placeOrder(buyer, listing)).expect(202);
    await seller.patch(`/listings/${listing.id}`, { status: 'draft' }).expect(200);
    await seller.patch(`/listings/${listing.id}`, { status: 'active' }).expect(200);

    const { body } = await requestOrder(buyer, listing).expect(409);

    expect(body.message).toContain('still being processed');
  });

  it('should mail the buyer when a pending attempt is declined later', async () => {
    const { buyer } = await createPendingSale();
    await api.gateway.behave({ confirm: 'fail' });
    await api.advance(MINUTE);

    expect(await getMailSubjects(api, buyer)).toEqual(["Your payment didn't go through"]);
  });
});

describe('reading a payment', () => {
  it('should settle a pending attempt', async () => {
    expect(await getPayment(await createPendingSale())).toMatchObject({ status: 'succeeded', pending: false });
  });

  it('should not start a first attempt', async () => {
    expect(await getPayment(await createSale(api, 'pending_payment')))
      .toMatchObject({ status: 'created', providerIntentId: null });
  });

  it('should not retry a declined attempt', async () => {
    const sale = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'fail' });
    await confirmPayment(sale.buyer, sale.order).expect(402);
    await api.gateway.behave({ confirm: 'succeed' });

    expect((await getPayment(sale)).status).toBe('failed');
  });
});

describe('a late success', () => {
  const suspendGolfer = ({ id }) => api.db.run(sql`UPDATE users SET status = 'suspended' WHERE id = ${id}`);

  it.each([
    ['the buyer cancelled', ({ buyer, order }) => ORDER_REQUESTS.cancel(buyer, order)],
    ['the listing was removed', ({ seller, listing }) => seller.delete(`/listings/${listing.id}`)],
    ['the seller blocked the buyer', ({ seller, buyer }) => api.block(seller, buyer)],
    ['the seller was suspended', ({ seller }) => suspendGolfer(seller)],
    ['another buyer holds the stock', async ({ listing }) => {
      api.clock.advance(10 * MINUTE);
      await placeOrder(await api.golfer(), listing);
    }],
  ])('should be refunded and explained when %s', async (_name, invalidateOrder) => {
    const sale = await createPendingSale();
    await invalidateOrder(sale);
    await api.advance(0);

    expect(await getOrder(sale.buyer, sale.order)).toMatchObject({
      status: 'cancelled', payment: { status: 'refunded', refusalCode: 'unavailable' },
    });
    expect(await sale.listCharges()).toEqual(['refunded']);
    expect(await getMailSubjects(api, sale.buyer)).toEqual(expect.arrayContaining(['Refund on its way', '$112.50 refunded']));
  });

  it('should not add stock that the order never took', async () => {
    const { buyer, listing, order } = await createPendingSale();
    await ORDER_REQUESTS.cancel(buyer, order);
    await api.advance(0);

    expect((await getListing(buyer, listing)).quantity).toBe(1);
  });
});

describe('a refund', () => {
  it.each(['fail', 'lose_reply'])('should stay owed through a "%s" and complete on a retry', async (refund) => {
    const listCharges = await trackCharges(api);
    const sale = await createSale(api, 'refunded');
    await api.gateway.behave({ refund });
    await api.advance(MINUTE);
    expect(await getPayment(sale)).toMatchObject({ status: 'succeeded', refundOwed: true });

    await api.gateway.behave({ refund: 'succeed' });
    await api.advance(MINUTE);
    expect(await getPayment(sale)).toMatchObject({ status: 'refunded', refundOwed: false });
    expect(await listCharges()).toEqual(['refunded']);
  });

  it('should either refund or release when both are requested concurrently', async () => {
    const { buyer, seller, order } = await createSale(api, 'shipped');
    const responses = await sendOverlapping(api, 'orders', [
      ORDER_REQUESTS.refund(seller, order), ORDER_REQUESTS.receive(buyer, order),
      ORDER_REQUESTS.receive(buyer, order),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });
});

describe('without a gateway', () => {
  const unpaidApi = useTestApi({ gateway: null });

  it('should reject an order and hold no stock', async () => {
    const [seller, buyer] = await unpaidApi.golfers(2, { payout: true });
    const listing = await createListing(seller);

    expect(await requestOrder(buyer, listing)).toMatchObject({
      status: 503, body: { code: 'payments_unavailable', message: "Payments aren't available yet." },
    });
    expect((await getListing(seller, listing)).available).toBe(1);
  });
});
