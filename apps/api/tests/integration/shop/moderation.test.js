import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { DAY } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import restoreAccount from '../../../services/safety/account.restore.service.js';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import applyBlockToShop from '../../../services/shop/shop.applyBlock.service.js';
import eraseGolferFromShop from '../../../services/shop/shop.eraseGolfer.service.js';
import withdrawGolferFromShop from '../../../services/shop/shop.withdrawGolfer.service.js';
import {
  createSale, getListing, getOrder, ORDER_REQUESTS, placeOrder,
} from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const runService = (service, ...golfers) => (
  inTransaction(api.ctx, (tx) => service(tx, ...golfers.map(({ id }) => id)))
);

describe('a block', () => {
  it.each([['pending_payment', 'cancelled'], ['paid', 'paid']])('should leave a %s order %s', async (status, expected) => {
    const { seller, buyer, order } = await createSale(api, status);
    await runService(applyBlockToShop, seller, buyer);

    expect((await getOrder(buyer, order)).status).toBe(expected);
  });

  it('should name the seller only until the open order is finished', async () => {
    const { seller, buyer, order } = await createSale(api, 'shipped');
    await api.block(seller, buyer);
    expect(await getOrder(buyer, order)).toMatchObject({ sellerId: seller.id, canMessage: false });

    const { body } = await ORDER_REQUESTS.receive(buyer, order).expect(200);
    expect(JSON.stringify(body)).not.toContain(seller.id);
  });
});

describe('a suspension', () => {
  it.each([
    ['seller', 'pending_payment', 'cancelled'],
    ['seller', 'paid', 'refunded'],
    ['seller', 'shipped', 'shipped'],
    ['seller', 'disputed', 'disputed'],
    ['buyer', 'pending_payment', 'cancelled'],
    ['buyer', 'paid', 'paid'],
  ])('should, for the %s, leave a %s order %s', async (role, status, expected) => {
    const sale = await createSale(api, status);
    await runService(withdrawGolferFromShop, sale[role]);

    expect((await getOrder(sale.buyer, sale.order)).status).toBe(expected);
  });

  it.each(['pending_payment', 'paid'])('should hide a listing with a %s order only until the seller is restored', async (status) => {
    const { seller, buyer, listing } = await createSale(api, status);
    const listIds = async () => (await buyer.get('/listings')).body.listings.map(({ id }) => id);

    await suspendAccount(api.ctx, seller.id, 'Repeated reports.');
    expect(await listIds()).not.toContain(listing.id);

    await restoreAccount(api.ctx, seller.id);
    expect(await listIds()).toContain(listing.id);
  });

  it('should refund an unshipped sale that is disputed', async () => {
    const { seller, buyer, order } = await createSale(api, 'paid');
    await ORDER_REQUESTS.dispute(buyer, order);
    await runService(withdrawGolferFromShop, seller);

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'refunded', disputes: [{ outcome: 'refunded' }] });
  });
});

describe('an account deletion', () => {
  it.each(['paid', 'shipped', 'disputed'])('should be refused with the list of %s sales', async (status) => {
    const { seller, order } = await createSale(api, status);

    await expect(runService(eraseGolferFromShop, seller)).rejects.toMatchObject({
      code: 'open_orders', details: { orders: [{ id: order.id, number: order.number, status }] },
    });
  });

  it("should remove the seller's listings", async () => {
    const { seller, listing } = await createSale(api, 'pending_payment');
    await runService(eraseGolferFromShop, seller);

    expect((await getListing(seller, listing)).status).toBe('removed');
  });

  it("should erase the buyer's saved and delivered addresses", async () => {
    const { seller, buyer, order } = await createSale(api, 'delivered');
    await runService(eraseGolferFromShop, buyer);

    expect((await buyer.get('/addresses')).body.addresses).toEqual([]);
    expect((await getOrder(seller, order)).shipLine1).toBeNull();
  });

  it("should erase a replaced order's address", async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment');
    await placeOrder(buyer, listing, { shipLine1: '9 Bunker Rd' });

    await runService(eraseGolferFromShop, buyer);

    expect(await api.db.row(sql`SELECT ship_line1 FROM orders WHERE id = ${order.id}`)).toEqual({ shipLine1: null });
  });

  it("should keep an open order's address until the order is finished", async () => {
    const { seller, buyer, order } = await createSale(api, 'shipped');
    await runService(eraseGolferFromShop, buyer);
    await api.db.run(sql`UPDATE users SET status = 'deleted' WHERE id = ${buyer.id}`);
    expect((await getOrder(seller, order)).shipLine1).toBe('12 Fairway Dr');

    await api.advance(14 * DAY);
    expect((await getOrder(seller, order)).shipLine1).toBeNull();
  });
});
