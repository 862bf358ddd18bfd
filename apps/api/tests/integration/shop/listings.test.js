import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildListingInput, buyListing, createListing, createMarket, createSale, getListing, getOrder,
  placeOrder,
} from '../../support/shop.js';
import { sendOverlapping } from '../../support/races.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('creating a listing', () => {
  it('should require a payout account to publish', async () => {
    const seller = await api.golfer();
    const response = await seller.post('/listings', await buildListingInput(seller));

    expect([response.status, response.body.code]).toEqual([403, 'payout_account_required']);
  });

  it('should require a payout account to publish a draft', async () => {
    const seller = await api.golfer();
    const draft = await createListing(seller, { status: 'draft' });
    const response = await seller.patch(`/listings/${draft.id}`, { status: 'active' });

    expect(response.body.code).toBe('payout_account_required');
  });

  it('should name the fields that a draft lacks when it is published', async () => {
    const seller = await api.golfer({ payout: true });
    const { body } = await seller.post('/listings', { title: 'Old putter', status: 'draft' }).expect(201);
    const response = await seller.patch(`/listings/${body.listing.id}`, { status: 'active', shippingMinor: 0 });

    expect(Object.keys(response.body.fields)).toEqual(['photos', 'category', 'condition', 'priceMinor']);
  });

  it('should allow a quantity above 1 only to pro shops', async () => {
    const seller = await api.golfer({ payout: true });
    const response = await seller.post('/listings', await buildListingInput(seller, { quantity: 2 }));

    expect(response.body.fields).toEqual({ quantity: 'Only pro shops can list more than one of an item.' });
  });

  it("should reject another golfer's photo", async () => {
    const [seller, other] = await api.golfers(2, { payout: true });
    const response = await seller.post('/listings', await buildListingInput(other));

    expect([response.status, Object.keys(response.body.fields)]).toEqual([400, ['photos']]);
  });

  it('should drop the details of another category', async () => {
    const { listing } = await createMarket(api, { category: 'apparel', size: 'M', flex: 'stiff' });

    expect(listing).toMatchObject({ size: 'M', flex: null });
  });

  it('should create one listing when the same id is sent twice', async () => {
    const seller = await api.golfer({ payout: true });
    const input = await buildListingInput(seller, { id: randomUUID() });
    await sendOverlapping(api, 'listings', [1, 2].map(() => seller.post('/listings', input).expect(201)));

    expect((await seller.get('/listings/mine')).body.listings).toHaveLength(1);
  });
});

describe('reading a listing', () => {
  it("should include the seller's completed sales and other listings", async () => {
    const { seller, buyer } = await createSale(api, 'delivered');
    await createListing(seller, { title: 'Stand bag' });

    expect(await getListing(buyer, await createListing(seller))).toMatchObject({
      seller: { isShop: true, completedSales: 1 },
      otherListings: [{ title: 'Stand bag', createdAt: '2030-05-01T15:00:00.000Z' }],
      actions: ['buy', 'message'],
    });
  });

  it('should withhold Buy while another buyer holds the stock', async () => {
    const { listing } = await createSale(api, 'pending_payment');

    expect(await getListing(await api.golfer(), listing)).toMatchObject({ available: 0, actions: ['message'] });
  });

  it('should point the buyer to their unpaid order', async () => {
    const { buyer, listing, order } = await createSale(api, 'pending_payment');

    expect(await getListing(buyer, listing))
      .toMatchObject({ available: 1, unpaidOrderId: order.id });
  });

  it('should hide a draft from other golfers', async () => {
    const { buyer, listing } = await createMarket(api, { status: 'draft' });

    expect((await buyer.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('should fill a chat card until the listing is removed', async () => {
    const { seller, buyer, listing } = await createMarket(api);
    const getCard = async () => (await buyer.get('/conversations/card', { type: 'listing', id: listing.id })).body.card;

    expect(await getCard()).toMatchObject({ available: true, listing: { title: 'Ping G425 Max' } });
    await seller.delete(`/listings/${listing.id}`);
    expect(await getCard()).toEqual({ type: 'listing', id: listing.id, available: false });
  });
});

describe('editing a listing', () => {
  it.each([
    [{ quantity: 3, previousQuantity: 3 }],
    [{ quantity: 3 }],
    [{ status: 'active' }],
  ])('should keep a concurrent sale when %j is saved', async (changes) => {
    const { seller, listing } = await createSale(api, 'paid', { quantity: 3 });
    const { body } = await seller.patch(`/listings/${listing.id}`, { title: 'New title', ...changes });

    expect(body.listing).toMatchObject({ title: 'New title', quantity: 2 });
  });

  it('should reject a new quantity that is based on stale stock', async () => {
    const { seller, listing } = await createSale(api, 'paid', { quantity: 3 });
    const response = await seller.patch(`/listings/${listing.id}`, { quantity: 5, previousQuantity: 3 });

    expect(response.body).toMatchObject({ code: 'wrong_state', quantity: 2 });
  });

  it('should put a restocked listing back on sale', async () => {
    const { seller, listing } = await createSale(api, 'paid');
    const { body } = await seller.patch(`/listings/${listing.id}`, { quantity: 1, previousQuantity: 0 });

    expect(body.listing).toMatchObject({ status: 'active', quantity: 1 });
  });

  it('should reject a quantity below what buyers hold', async () => {
    const { seller, buyer, listing } = await createMarket(api, { quantity: 3 });
    await placeOrder(buyer, listing, { qty: 2 });

    expect((await seller.patch(`/listings/${listing.id}`, { quantity: 1 })).status).toBe(409);
  });

  it('should make the new title searchable', async () => {
    const { seller, buyer, listing } = await createMarket(api);
    await seller.patch(`/listings/${listing.id}`, { title: 'Odyssey Rossie' });

    expect((await buyer.get('/listings', { q: 'odysey' })).body.listings).toMatchObject([{ id: listing.id }]);
  });

  it('should leave an order as it was bought', async () => {
    const { seller, buyer, listing } = await createMarket(api);
    const order = await buyListing(buyer, listing);
    await seller.patch(`/listings/${listing.id}`, { title: 'Other', priceMinor: 1, photos: [await seller.photo()] }).expect(200);

    expect(await getOrder(buyer, order)).toMatchObject({ title: 'Ping G425 Max', itemMinor: 10000, photos: listing.photos });
  });

  it.each(['patch', 'delete'])('should forbid another golfer to %s it', async (method) => {
    const { buyer, listing } = await createMarket(api);

    expect((await buyer[method](`/listings/${listing.id}`, { priceMinor: 1 })).status).toBe(403);
  });

  it.each([
    ['removed', 'pending_payment', 'cancelled'],
    ['draft', 'pending_payment', 'cancelled'],
    ['removed', 'paid', 'paid'],
  ])('should, when it becomes %s, leave a %s order %s', async (status, orderStatus, expected) => {
    const sale = await createSale(api, orderStatus);
    await sale.seller.patch(`/listings/${sale.listing.id}`, { status }).expect(200);

    expect((await getOrder(sale.buyer, sale.order)).status).toBe(expected);
  });
});
