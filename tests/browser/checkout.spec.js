import { buyListing, getListing, placeOrder } from '../../apps/api/tests/support/shop.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, expectHeading, expectText } from './support/locators.js';
import { createMarket, listIntentStatuses, payTotal } from './support/orders.js';

const CONFIRM_ROUTE = '**/payments/*/confirm';

// An earlier change could reach the listing screen through a refetch, before Buy is pressed.
const runBeforeOrderRequest = (page, changeListing) => page.route('**/orders', async (route) => {
  await changeListing();
  await route.continue();
}, { times: 1 });

const openListing = async ({ api, openApp }, marketOptions) => {
  const market = await createMarket(api, marketOptions);
  const page = await openApp({ golfer: market.buyer, path: `/listings/${market.listing.id}` });
  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeEnabled();
  return { ...market, page };
};

const openCheckout = async (fixtures, marketOptions) => {
  const market = await openListing(fixtures, marketOptions);
  await clickButton(market.page, 'Buy');
  await expectHeading(market.page, 'Checkout');
  return market;
};

const listOrders = async (buyer) => (await buyer.get('/orders')).body.orders;

const fillStreet = async (page, city) => {
  await page.getByLabel('Full name').fill('Robin Vale');
  await page.getByLabel('Street address').fill('1 Links Road');
  await page.getByLabel('City').fill(city);
};

const selectOption = async (page, fieldName, searchText, optionName) => {
  await clickButton(page, fieldName);
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill(searchText);
  await page.getByRole('radio', { name: optionName }).click();
};

test('should find and buy a used left-handed stiff driver for 112.50', async ({ api, openApp }) => {
  const { buyer, listing } = await createMarket(api, {
    isNewBuyer: true, clubType: 'driver', hand: 'left', flex: 'stiff',
  });
  const page = await openApp({ golfer: buyer, path: '/shop' });

  await page.getByRole('textbox').fill('used left-handed stiff drivr');
  await clickButton(page, /Ping G425 Max/);
  await clickButton(page, 'Buy');
  await fillStreet(page, 'Tempe');
  await selectOption(page, /^State/, 'ariz', 'Arizona');
  await page.getByLabel('ZIP code').fill('85281');
  await clickButton(page, 'Use address');
  await expectText(page, /Held for you for 9:\d\d/);
  await payTotal(page);

  await expectHeading(page, "It's yours");
  expect(await listOrders(buyer)).toMatchObject([{
    status: 'paid', totalMinor: 11250, feeMinor: 800, shipRegion: 'AZ',
  }]);
  expect((await getListing(buyer, listing)).status).toBe('sold_out');
  await expect.poll(() => api.getMails(buyer.email)).toMatchObject([{ subject: 'Your receipt for order 100001' }]);
});

test('should take a returning buyer from listing to paid in three taps', async ({ api, openApp }) => {
  const { page } = await openListing({ api, openApp });

  for (const name of ['Buy', 'Pay $112.50', 'Confirm and pay $112.50']) await clickButton(page, name);

  await expectHeading(page, "It's yours");
});

test('should charge once for a double tap', async ({ api, openApp }) => {
  const { page } = await openCheckout({ api, openApp });

  await clickButton(page, 'Pay $112.50');
  await page.getByRole('button', { name: 'Confirm and pay' }).dblclick();

  await expectHeading(page, "It's yours");
  expect(await listIntentStatuses(api)).toEqual(['succeeded']);
});

test('should charge for the chosen quantity', async ({ api, openApp }) => {
  const { page, buyer } = await openCheckout({ api, openApp }, { quantity: 3 });

  await clickButton(page, 'Raise quantity');
  await payTotal(page, '$212.50');

  await expectHeading(page, "It's yours");
  expect(await listOrders(buyer)).toMatchObject([{ qty: 2, totalMinor: 21250 }]);
});

test('should fit a new address to its country', async ({ api, openApp }) => {
  const { page } = await openCheckout({ api, openApp });

  await clickButton(page, 'Change address');
  await clickButton(page, 'New address');
  await selectOption(page, /^Country/, 'kingdom', 'United Kingdom');
  await fillStreet(page, 'St Andrews');
  await clickButton(page, 'Use address');
  await expect(page.getByRole('alert')).toHaveText('Postcode is required.');
  await page.getByLabel('Postcode').fill('ky169sf');
  await clickButton(page, 'Use address');

  await expectText(page, 'St Andrews KY16 9SF');
});

test("should show the gateway's message when declined, and pay on a retry", async ({ api, openApp }) => {
  const { page } = await openCheckout({ api, openApp });
  await api.setGatewayBehaviour({ confirm: 'fail', message: 'Insufficient funds.' });

  await payTotal(page);
  await expectText(page, "Insufficient funds. You haven't been charged.");
  await expectText(page, /You can try again until/);
  await api.setGatewayBehaviour({ confirm: 'succeed' });
  await clickButton(page, 'Try again');

  await expectHeading(page, "It's yours");
  expect(await listIntentStatuses(api)).toEqual(['failed', 'succeeded']);
});

test('should settle a pending payment live', async ({ api, openApp }) => {
  const { page } = await openCheckout({ api, openApp });
  await api.setGatewayBehaviour({ confirm: 'pending' });

  await payTotal(page);
  await expectHeading(page, 'Payment pending');
  await api.setGatewayBehaviour({ confirm: 'succeed' });

  await expectHeading(page, "It's yours");
});

test('should settle a pending payment after the app was closed', async ({ api, openApp }) => {
  const { page, buyer } = await openCheckout({ api, openApp });
  await api.setGatewayBehaviour({ confirm: 'pending' });
  await payTotal(page);
  await expectHeading(page, 'Payment pending');
  await page.close();

  const reopenedPage = await openApp({ golfer: buyer, path: '/orders' });
  await clickButton(reopenedPage, /^Payment pending/);
  await api.setGatewayBehaviour({ confirm: 'succeed' });
  await api.advanceClock(1);

  await expectHeading(reopenedPage, 'Paid');
});

test('should report the refund when a pending payment succeeds too late', async ({ api, openApp }) => {
  const { page, seller, listing } = await openCheckout({ api, openApp });
  await api.setGatewayBehaviour({ confirm: 'pending' });
  await payTotal(page);
  await expectHeading(page, 'Payment pending');

  await seller.delete(`/listings/${listing.id}`);
  await api.setGatewayBehaviour({ confirm: 'succeed' });

  await expectText(page, 'This item is no longer available. You get $112.50 back.');
});

test('should say that a sold item is no longer available', async ({ api, openApp }) => {
  const { page, listing } = await openListing({ api, openApp });
  await runBeforeOrderRequest(page, async () => buyListing(await api.createGolfer(), listing));

  await clickButton(page, 'Buy');

  await expectHeading(page, 'No longer available');
});

test('should show a changed price before charging it', async ({ api, openApp }) => {
  const { page, seller, listing } = await openListing({ api, openApp });
  await runBeforeOrderRequest(page, () => seller.patch(`/listings/${listing.id}`, { priceMinor: 12000 }));

  await clickButton(page, 'Buy');
  await expectText(page, 'The total is now $132.50.');
  await clickButton(page, 'See new total');
  await payTotal(page, '$132.50');

  await expectHeading(page, "It's yours");
});

test('should find the charge after losing the connection in mid-payment', async ({ api, openApp }) => {
  const { page, buyer } = await openCheckout({ api, openApp });
  await page.route(CONFIRM_ROUTE, async (route) => {
    await page.context().setOffline(true);
    await expectText(page, /^Offline/);
    await buyer.post(new URL(route.request().url()).pathname);
    await route.abort();
  });

  await payTotal(page);
  await expectHeading(page, 'Connection lost');
  await page.context().setOffline(false);

  await expectHeading(page, "It's yours");
  expect(await listIntentStatuses(api)).toEqual(['succeeded']);
});

test('should not charge by itself when the payment request never arrived', async ({ api, openApp }) => {
  const { page } = await openCheckout({ api, openApp });
  await page.route(CONFIRM_ROUTE, (route) => route.abort(), { times: 1 });

  await payTotal(page);

  await expectText(page, "Your payment didn't reach us.");
  expect(await listIntentStatuses(api)).toEqual([]);
});

test('should keep one order when its response is lost and the buyer retries', async ({ api, openApp }) => {
  const { page, buyer } = await openListing({ api, openApp });
  await page.route(`${api.url}/orders`, async (route) => {
    await route.fetch();
    await route.abort();
  }, { times: 1 });

  await clickButton(page, 'Buy');
  await clickButton(page, 'Retry');

  await expectText(page, /Held for you/);
  expect(await listOrders(buyer)).toMatchObject([{ number: '100001' }]);
});

for (const [verb, buttonNames, heading] of [
  ['resume', ['Continue to payment', 'Pay $112.50', 'Confirm and pay $112.50', 'View order'], 'Paid'],
  ['cancel', ['Cancel order', 'Yes, cancel it'], 'Cancelled'],
]) {
  test(`should ${verb} an unpaid order from Orders`, async ({ api, openApp }) => {
    const { buyer, listing } = await createMarket(api);
    await placeOrder(buyer, listing);
    const page = await openApp({ golfer: buyer, path: '/orders' });

    for (const name of [/^Awaiting payment/, ...buttonNames]) await clickButton(page, name);

    await expectHeading(page, heading);
  });
}
