import { describe, expect, it } from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import decideDispute from '../../../services/shop/disputes.decide.service.js';
import {
  buyListing, confirmPayment, createMarket, createSale, DISPUTE, getListing, getMailSubjects,
  getOrder, ORDER_REQUESTS, placeOrder,
} from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('shipping', () => {
  it('should send the buyer the tracking number over the socket', async () => {
    const { buyer, seller, order } = await createSale(api, 'paid');
    const socket = await buyer.socket();
    await seller.post(`/orders/${order.id}/ship`, { carrier: ' ups', trackingNo: '1z 999 aa1 01 2345 6784' });

    expect((await socket.waitFor('order:updated')).order).toMatchObject({
      status: 'shipped',
      carrier: 'UPS',
      trackingNo: '1Z999AA10123456784',
      trackingUrl: 'https://www.ups.com/track?tracknum=1Z999AA10123456784',
    });
  });

  it('should mail the buyer a corrected tracking number', async () => {
    const { buyer, seller, order } = await createSale(api, 'shipped');
    await seller.post(`/orders/${order.id}/ship`, { carrier: 'Evri', trackingNo: 'H01' });

    expect(await getMailSubjects(api, buyer)).toContain('Your tracking number changed');
  });

  it('should record each step with its actor, and ignore a repeated shipment', async () => {
    const { buyer, seller, order } = await createSale(api, 'shipped');
    await ORDER_REQUESTS.ship(seller, order);
    const { body } = await ORDER_REQUESTS.receive(buyer, order);

    expect(body.order.timeline.map(({ label, by }) => `${label} by ${by}`))
      .toEqual(['Order placed by buyer', 'Paid by buyer', 'Shipped by seller', 'Received by buyer']);
  });
});

describe('stock after a refund', () => {
  it.each([['paid', 'active', 1], ['shipped', 'sold_out', 0]])('should, for a %s order, be %s at %i', async (orderStatus, status, quantity) => {
    const { seller, listing, order } = await createSale(api, orderStatus);
    await ORDER_REQUESTS.refund(seller, order).expect(200);

    expect(await getListing(seller, listing)).toMatchObject({ status, quantity });
  });

  it('should not return to a removed listing', async () => {
    const { seller, listing, order } = await createSale(api, 'paid');
    await seller.delete(`/listings/${listing.id}`);
    await ORDER_REQUESTS.cancel(seller, order).expect(200);

    expect(await getListing(seller, listing)).toMatchObject({ status: 'removed', quantity: 0 });
  });
});

describe('disputes', () => {
  it("should show the report and the seller's reply, each with its photos", async () => {
    const { buyer, seller, order } = await createSale(api, 'shipped');
    const [photos, replyPhotos] = [[await buyer.photo()], [await seller.photo()]];
    await buyer.post(`/orders/${order.id}/dispute`, { ...DISPUTE, photos });
    await seller.post(`/orders/${order.id}/dispute-reply`, { reply: 'Here is the receipt.', photos: replyPhotos });

    expect((await getOrder(buyer, order)).disputes).toMatchObject([{
      ...DISPUTE, photos, reply: 'Here is the receipt.', replyPhotos, outcome: null,
    }]);
  });

  it('should open once before shipping and once after', async () => {
    const { buyer, seller, order } = await createSale(api, 'paid');
    const disputeTwice = async () => {
      const first = await ORDER_REQUESTS.dispute(buyer, order);
      await ORDER_REQUESTS.withdrawDispute(buyer, order);
      return [first.status, (await ORDER_REQUESTS.dispute(buyer, order)).status];
    };

    expect(await disputeTwice()).toEqual([200, 409]);
    await ORDER_REQUESTS.ship(seller, order);
    expect(await disputeTwice()).toEqual([200, 409]);
  });

  it('should not take stock again when withdrawn', async () => {
    const { buyer, listing, order } = await createSale(api, 'paid', { quantity: 3 });
    await ORDER_REQUESTS.dispute(buyer, order);
    await ORDER_REQUESTS.withdrawDispute(buyer, order).expect(200);

    expect((await getListing(buyer, listing)).quantity).toBe(2);
  });

  it.each([['refunded', 'void'], ['delivered', 'available']])("should end %s by the admin's decision, with earnings %s", async (outcome, earningsStatus) => {
    const { buyer, seller, order } = await createSale(api, 'disputed');
    const decision = { outcome, note: 'We checked with the carrier.' };
    await decideDispute(api.ctx, order.id, decision);

    expect(await getOrder(buyer, order)).toMatchObject({ status: outcome, disputes: [decision] });
    expect((await seller.get('/earnings')).body.earnings).toMatchObject([{ status: earningsStatus }]);
  });
});

describe('order lists', () => {
  const listOrderIds = async (golfer, path, query) => {
    const { orders, pagination } = (await golfer.get(path, { ...query, limit: 1 })).body;
    const cursor = pagination.nextCursor;
    const laterIds = cursor ? await listOrderIds(golfer, path, { ...query, cursor }) : [];
    return [...orders.map(({ id }) => id), ...laterIds];
  };

  const createOrderHistory = async () => {
    const { seller, buyer, listing } = await createMarket(api, { quantity: 9 });
    const paid = await buyListing(buyer, listing);
    const shipped = await buyListing(buyer, listing);
    const refunded = await buyListing(buyer, listing);
    await placeOrder(buyer, listing);
    await ORDER_REQUESTS.ship(seller, shipped);
    await ORDER_REQUESTS.cancel(seller, refunded);
    return { seller, buyer, saleIds: [paid.id, shipped.id, refunded.id] };
  };

  it('should list sales by urgency, without unpaid orders', async () => {
    const { seller, saleIds } = await createOrderHistory();

    expect(await listOrderIds(seller, '/orders', { role: 'seller' })).toEqual(saleIds);
  });

  it('should count the orders that need action', async () => {
    const { seller, buyer } = await createOrderHistory();

    expect((await seller.get('/orders/counts')).body.counts).toEqual({ buyer: 0, seller: 1, toShip: 1 });
    expect((await buyer.get('/orders/counts')).body.counts).toEqual({ buyer: 1, seller: 0, toShip: 0 });
  });

  it('should queue orders to ship by time of payment', async () => {
    const sale = await createSale(api, 'pending_payment', { quantity: 2 });
    const paidFirst = await buyListing(await api.golfer(), sale.listing);
    api.clock.advance(MINUTE);
    await confirmPayment(sale.buyer, sale.order);

    expect(await listOrderIds(sale.seller, '/orders/to-ship')).toEqual([paidFirst.id, sale.order.id]);
  });
});
