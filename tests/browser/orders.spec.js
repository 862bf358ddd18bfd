import { readFile } from 'node:fs/promises';
import { buyListing, ORDER_REQUESTS } from '../../apps/api/tests/support/shop.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, expectHeading, expectText } from './support/locators.js';
import { createMarket, listIntentStatuses } from './support/orders.js';
import choosePhotos from './support/photos.js';

const createPaidOrder = async (api) => {
  const { seller, buyer, listing } = await createMarket(api);
  const order = await buyListing(buyer, listing);
  return {
    seller, buyer, order, path: `/orders/${order.id}`,
  };
};

test('should show the buyer the tracking number as soon as the seller ships', async ({ api, openApp }) => {
  const { seller, buyer, path } = await createPaidOrder(api);
  const buyerPage = await openApp({ golfer: buyer, path });
  await expectHeading(buyerPage, 'Paid');
  const sellerPage = await openApp({ golfer: seller, path });

  await clickButton(sellerPage, 'Ship order');
  await sellerPage.evaluate(() => navigator.clipboard.writeText('1z 999 aa1 01 2345 6784\n'));
  await clickButton(sellerPage, 'Paste');
  await expect(sellerPage.getByRole('radio', { name: 'UPS' })).toBeChecked();
  await clickButton(sellerPage, 'Mark shipped');

  await expectHeading(buyerPage, 'Shipped');
  await expectText(buyerPage, /^1Z999AA10123456784$/);
});

test("should work through a pro shop's 20 orders, oldest first, with one entry and one tap each", async ({ api, openApp }) => {
  test.slow();
  const { seller, buyer, listing } = await createMarket(api, { quantity: 20 });
  const orderNumbers = [];
  while (orderNumbers.length < 20) orderNumbers.push((await buyListing(buyer, listing)).number);
  const page = await openApp({ golfer: seller, path: '/shop' });

  await clickButton(page, /^Orders, 20/);
  await clickButton(page, 'Ship 20 orders');
  await page.getByRole('radio', { name: 'USPS' }).click();
  for (const number of orderNumbers) {
    await expectText(page, `Order ${number} · Paid`);
    await page.getByLabel('Tracking number').fill(`PARCEL${number}`);
    await clickButton(page, 'Mark shipped');
  }

  await expectHeading(page, 'Nothing left to ship');
  expect((await buyer.get('/orders')).body.orders.reverse()).toMatchObject(orderNumbers.map((number) => (
    { number, carrier: 'USPS', trackingNo: `PARCEL${number}` }
  )));
});

test('should refund a club that never ships when the buyer cancels on day 5', async ({ api, openApp }) => {
  const { buyer, path } = await createPaidOrder(api);
  await api.setGatewayBehaviour({ refund: 'fail' });
  await api.advanceClock(5 * 24 * 60);
  const page = await openApp({ golfer: buyer, path });

  await clickButton(page, 'Cancel order');
  await expectText(page, "You'll get $112.50 back.");
  await clickButton(page, 'Yes, cancel it');
  await expectHeading(page, 'Refund on its way');
  await api.setGatewayBehaviour({ refund: 'succeed' });
  await api.advanceClock(1);

  await expectHeading(page, 'Refunded');
  expect(await listIntentStatuses(api)).toEqual(['refunded']);
});

test('should refund a club that never arrives after a report and a reply', async ({ api, openApp }) => {
  const {
    seller, buyer, order, path,
  } = await createPaidOrder(api);
  await ORDER_REQUESTS.ship(seller, order);
  const buyerPage = await openApp({ golfer: buyer, path });
  const sellerPage = await openApp({ golfer: seller, path });

  await clickButton(buyerPage, 'Report a problem');
  await buyerPage.getByRole('radio', { name: "It hasn't arrived" }).click();
  await clickButton(buyerPage, 'Add photos');
  await Promise.all([buyerPage.waitForResponse(`${api.url}/photos`), choosePhotos(buyerPage)]);
  await buyerPage.getByLabel('Tell us what happened').fill('The porch is empty.');
  await clickButton(buyerPage, 'Send report');

  await expect(sellerPage.getByRole('button', { name: "Buyer's report: photo 1" })).toBeVisible();
  await clickButton(sellerPage, 'Reply to the buyer');
  await sellerPage.getByLabel('Your side').fill('UPS lost it. Sorry.');
  await clickButton(sellerPage, 'Send reply');
  await expectText(buyerPage, 'UPS lost it. Sorry.');
  await clickButton(sellerPage, 'Refund buyer');
  await clickButton(sellerPage, 'Send the refund');

  await expectHeading(buyerPage, 'Refunded');
  expect(await listIntentStatuses(api)).toEqual(['refunded']);
});

test("should release the seller's earnings when the buyer confirms delivery", async ({ api, openApp }) => {
  const sale = await createPaidOrder(api);
  await ORDER_REQUESTS.ship(sale.seller, sale.order);
  const sellerPage = await openApp({ golfer: sale.seller, path: '/earnings' });
  await expect(sellerPage.getByLabel('Held: $104.50')).toBeVisible();
  const buyerPage = await openApp({ golfer: sale.buyer, path: sale.path });

  await clickButton(buyerPage, 'Mark received');
  await expectText(buyerPage, "you can't report a problem after this");
  await clickButton(buyerPage, 'Confirm delivery');

  await expect(sellerPage.getByLabel('Available: $104.50')).toBeVisible();
});

test('should export the earnings statement', async ({ api, openApp }) => {
  const { seller } = await createPaidOrder(api);
  const page = await openApp({ golfer: seller, path: '/earnings' });

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export statement (CSV)')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffDate.*Sale,Ping G425 Max,112.50,8.00,104.50,USD,Held/s);
});

test('should edit a saved address', async ({ api, openApp }) => {
  const { buyer } = await createMarket(api);
  const page = await openApp({ golfer: buyer, path: '/addresses' });

  await clickButton(page, 'Edit 12 Fairway Dr');
  await page.getByLabel('Street address').fill('9 Bunker Rd');
  await clickButton(page, 'Save address');

  await expectText(page, '9 Bunker Rd');
});
