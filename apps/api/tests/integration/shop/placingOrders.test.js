import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import { recordAttempt } from '../../../services/checkout/attempts.js';
import { waitForLockWaiters } from '../../support/races.js';
import {
  buyListing, confirmPayment, createListing, createMarket, createSale, getListing, getOrder,
  ORDER_REQUESTS, placeOrder, requestOrder, trackCharges,
} from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('buying', () => {
  it('should total 112.50 with a fee of 8.00, and sell the listing out', async () => {
    const { buyer, listing, order } = await createSale(api, 'paid');

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'paid', totalMinor: 11250, feeMinor: 800 });
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'sold_out', quantity: 0 });
  });

  it('should charge shipping once for several items', async () => {
    const { buyer, listing } = await createMarket(api, { quantity: 5 });
    const order = await buyListing(buyer, listing, { qty: 3 });

    expect(order).toMatchObject({ totalMinor: 31250, feeMinor: 2400, netMinor: 28850 });
  });

  it('should mail the buyer a receipt', async () => {
    const { buyer, order } = await createSale(api, 'paid');
    const [mail] = await api.mailsTo(buyer.email);

    expect(mail.subject).toBe(`Your receipt for order ${order.number}`);
    expect(mail.text).toContain('1 × Ping G425 Max: $100.00\nShipping: $12.50\nTotal paid: $112.50');
  });

  it.each([
    ['pending_payment', null], ['cancelled', null], ['paid', '12 Fairway Dr'],
  ])('should show the seller of a %s order the street %j', async (status, expected) => {
    const { seller, order } = await createSale(api, status);

    expect((await getOrder(seller, order)).shipLine1).toBe(expected);
  });

  it.each([
    [{ expectedTotalMinor: 10000 }, 409, { code: 'price_changed', totalMinor: 11250 }],
    [{ qty: 2 }, 409, { code: 'unavailable', available: 1 }],
    [{ shipCountry: 'GB', shipPostal: 'KY16 9SF' }, 400, { fields: { shipCountry: "The seller doesn't ship to United Kingdom." } }],
    [{ shipPostal: '' }, 400, { fields: { shipPostal: 'ZIP code is required.' } }],
  ])('should reject an order with %j', async (overrides, status, body) => {
    const { buyer, listing } = await createMarket(api, { shipsTo: ['US'] });

    expect(await requestOrder(buyer, listing, overrides)).toMatchObject({ status, body });
  });

  it('should reject a change of address to a country that the seller excludes', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment', { shipsTo: ['US'] });
    const response = await buyer.patch(`/orders/${order.id}`, { shipCountry: 'GB', shipPostal: 'KY16 9SF' });

    expect(Object.keys(response.body.fields)).toEqual(['shipCountry']);
  });

  it('should forbid a seller to buy their own listing', async () => {
    const { seller, listing } = await createMarket(api);

    expect((await requestOrder(seller, listing)).status).toBe(403);
  });

  it('should answer 404 to a blocked buyer', async () => {
    const { seller, buyer, listing } = await createMarket(api);
    await api.block(seller, buyer);

    expect((await requestOrder(buyer, listing)).status).toBe(404);
  });
});

describe('repeated orders', () => {
  it.each([
    ['with the same id', { id: randomUUID() }], ['without an id', {}],
  ])('should make one order from concurrent requests %s', async (_name, overrides) => {
    const { buyer, listing } = await createMarket(api, { quantity: 5 });
    const orders = await Promise.all([1, 2, 3].map(() => placeOrder(buyer, listing, overrides)));

    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  });

  it('should return a paid order when its id is sent again', async () => {
    const { buyer, listing, order } = await createSale(api, 'paid');

    expect(await placeOrder(buyer, listing, { id: order.id })).toMatchObject({ id: order.id, status: 'paid' });
  });

  it("should reject the id of another buyer's order", async () => {
    const { listing, order } = await createSale(api, 'paid', { quantity: 5 });

    expect((await requestOrder(await api.golfer(), listing, { id: order.id })).body.code).toBe('wrong_state');
  });

  it('should replace the unpaid order and its hold', async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment', { quantity: 5 });
    await placeOrder(buyer, listing, { qty: 2 });

    expect((await getOrder(buyer, order)).status).toBe('cancelled');
    expect((await buyer.get('/orders')).body.orders).toMatchObject([{ qty: 2, status: 'pending_payment' }]);
    expect((await getListing(await api.golfer(), listing)).available).toBe(3);
  });

  it('should return the unpaid order while its payment is pending', async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment', { quantity: 5 });
    await api.gateway.behave({ confirm: 'pending' });
    await confirmPayment(buyer, order).expect(202);

    expect((await placeOrder(buyer, listing, { qty: 2 })).id).toBe(order.id);
  });

  it('should return the unpaid order when its payment starts concurrently', async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment');

    const { response } = await inTransaction(api.ctx, async (tx) => {
      await recordAttempt(tx, order.payment, await api.gateway.createIntent('order', 11250, 'USD'));
      const pendingResponse = placeOrder(buyer, listing, { id: randomUUID() });
      await waitForLockWaiters(api, 1);
      return { response: pendingResponse };
    });

    expect(await response).toMatchObject({ id: order.id, status: 'pending_payment' });
  });

  it("should reject a new order while a cancelled one's payment is pending", async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'pending' });
    await confirmPayment(buyer, order).expect(202);
    await ORDER_REQUESTS.cancel(buyer, order).expect(200);

    expect((await requestOrder(buyer, listing)).body.code).toBe('wrong_state');
  });

  it('should accept five of seven concurrent unpaid orders', async () => {
    const { seller, buyer } = await createMarket(api);
    const listings = await Promise.all(Array.from({ length: 7 }, () => createListing(seller)));
    const responses = await Promise.all(listings.map((listing) => requestOrder(buyer, listing)));

    expect(responses.map(({ status }) => status).sort())
      .toEqual([201, 201, 201, 201, 201, 409, 409]);
  });
});

describe('50 buyers racing for one club', () => {
  const EXPECTED_RESULTS = ['200 succeeded', ...Array(49).fill('409 This item is no longer available.')];
  const formatResults = (responses) => responses
    .map(({ status, body }) => `${status} ${body.message ?? body.payment.status}`).sort();

  it('should charge once when all order and pay together', async () => {
    const { listing } = await createMarket(api);
    const buyers = await api.golfers(50);
    const listCharges = await trackCharges(api);

    const responses = await Promise.all(buyers.map(async (buyer) => {
      const response = await requestOrder(buyer, listing);
      return response.ok ? confirmPayment(buyer, response.body.order) : response;
    }));

    expect(formatResults(responses)).toEqual(EXPECTED_RESULTS);
    expect(await listCharges()).toEqual(['succeeded']);
  });

  it('should charge once when all pay for orders whose holds have expired', async () => {
    const { seller, listing } = await createMarket(api, { quantity: 50 });
    const buyers = await api.golfers(50);
    const orders = await Promise.all(buyers.map((buyer) => placeOrder(buyer, listing)));
    api.clock.advance(10 * MINUTE);
    await seller.patch(`/listings/${listing.id}`, { quantity: 1 }).expect(200);
    const listCharges = await trackCharges(api);

    const responses = await Promise.all(
      buyers.map((buyer, index) => confirmPayment(buyer, orders[index])),
    );

    expect(formatResults(responses)).toEqual(EXPECTED_RESULTS);
    expect(await listCharges()).toEqual(['succeeded']);
  });
});
