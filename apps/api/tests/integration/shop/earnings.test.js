import { describe, expect, it } from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import { buyListing, createSale, ORDER_REQUESTS } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

describe('earnings', () => {
  it.each([
    ['paid', 'held', 10450, 0],
    ['disputed', 'held', 10450, 0],
    ['delivered', 'available', 0, 10450],
    ['refunded', 'void', 0, 0],
  ])('should show a %s sale as %s', async (orderStatus, status, heldMinor, availableMinor) => {
    const { seller, order } = await createSale(api, orderStatus);

    expect((await seller.get('/earnings')).body).toMatchObject({
      earnings: [{
        subjectId: order.id, grossMinor: 11250, feeMinor: 800, netMinor: 10450, status,
      }],
      balance: { heldMinor, availableMinor, paidOutMinor: 0 },
    });
  });

  it('should export a statement with formulas escaped and refunds netting zero', async () => {
    const sale = await createSale(api, 'delivered', { title: '=1+1 wedge', quantity: 2 });
    api.clock.advance(MINUTE);
    const refunded = await buyListing(sale.buyer, sale.listing);
    await ORDER_REQUESTS.cancel(sale.seller, refunded);
    const { text } = await sale.seller.get('/earnings/statement');

    expect(text.trim().split('\r\n')).toEqual([
      'Date (UTC),Type,Description,Gross,Fee,Net,Currency,Status,Paid out (UTC),Reference',
      `2030-05-01,Sale,"'=1+1 wedge",112.50,8.00,104.50,USD,Available,,${sale.order.paymentId}`,
      `2030-05-01,Sale,"'=1+1 wedge",112.50,0.00,0.00,USD,Refunded,,${refunded.paymentId}`,
    ]);
  });
});
