import { describe, expect, it } from 'vitest';
import { ADDRESS, createMarket, placeOrder } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const saveStreet = (golfer, shipLine1) => golfer.post('/addresses', { ...ADDRESS, shipLine1 });
const listStreets = async (golfer) => (await golfer.get('/addresses')).body.addresses.map(({ shipLine1 }) => shipLine1);

describe('saved addresses', () => {
  it.each([[{}, ['12 Fairway Dr']], [{ saveAddress: false }, []]])('should, after an order with %j, be %j', async (overrides, expected) => {
    const { buyer, listing } = await createMarket(api);
    await placeOrder(buyer, listing, overrides);

    expect(await listStreets(buyer)).toEqual(expected);
  });

  it('should move an equivalent address to the top instead of duplicating it', async () => {
    const golfer = await api.golfer();
    for (const street of ['1 oak st', '2 Elm St', '1 Oak St.']) await saveStreet(golfer, street);

    expect(await listStreets(golfer)).toEqual(['1 Oak St.', '2 Elm St']);
  });

  it('should merge an address that an edit makes equal to another', async () => {
    const golfer = await api.golfer();
    await saveStreet(golfer, '1 Oak St');
    const { body } = await saveStreet(golfer, '2 Elm St');
    await golfer.patch(`/addresses/${body.address.id}`, { shipLine1: '1 Oak St' }).expect(200);

    expect(await listStreets(golfer)).toEqual(['1 Oak St']);
  });

  it('should reject a twenty-first address', async () => {
    const golfer = await api.golfer();
    const responses = await Promise.all(Array.from({ length: 21 }, (_, index) => saveStreet(golfer, `${index} Oak St`)));

    expect(responses.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual([409]);
  });

  it('should delete an address', async () => {
    const golfer = await api.golfer();
    const { body } = await saveStreet(golfer, '1 Oak St');
    await golfer.delete(`/addresses/${body.address.id}`);

    expect(await listStreets(golfer)).toEqual([]);
  });

  it.each(['patch', 'delete'])("should answer 404 to a %s of another golfer's address", async (method) => {
    const [owner, stranger] = await api.golfers(2);
    const { body } = await saveStreet(owner, '1 Oak St');

    expect((await stranger[method](`/addresses/${body.address.id}`, {})).status).toBe(404);
  });
});
