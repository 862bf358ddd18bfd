import {
  buyListing, ORDER_REQUESTS, SHIPMENT,
} from '../../apps/api/tests/support/shop.js';
import {
  confirmOnBadSignal, expectDisabledOffline, expectSuccessOnRetry, getToastRetry, openPath,
  submitOnBadSignal,
} from './support/badSignal.js';
import { expect, test } from './support/fixtures.js';
import { expectText, getButton, getTextbox } from './support/locators.js';
import { createMarket, listIntentStatuses } from './support/orders.js';
import choosePhotos from './support/photos.js';

test('should disable listing writes offline and retry them after a 5xx', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer({ payout: true }), path: '/sell' });

  await getTextbox(page, 'Title').fill('Blade putter');
  await expectDisabledOffline(page, getButton(page, 'Add photos'));
  await getButton(page, 'Add photos').click();
  await expectSuccessOnRetry(page, 'POST /photos', () => choosePhotos(page), getButton(page, 'Retry upload'));
  await page.getByRole('radio', { name: 'Clubs' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await getTextbox(page, 'Price').fill('80');
  await getTextbox(page, 'Shipping').fill('9');
  await submitOnBadSignal(page, 'POST /listings', 'Publish');

  await getButton(page, 'Edit listing').click();
  await getTextbox(page, 'Price').fill('75');
  await submitOnBadSignal(page, 'PATCH /listings/:id', 'Save changes');

  await getButton(page, 'Manage Blade putter').click();
  await getButton(page, 'Remove').click();
  await confirmOnBadSignal(page, 'DELETE /listings/:id', 'Remove listing');
});

test('should disable checkout writes offline and charge once after a 5xx', async ({ api, openApp }) => {
  const { buyer, listing } = await createMarket(api);
  const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

  await submitOnBadSignal(page, 'POST /orders', 'Buy', getButton(page, 'Retry').last());

  await expectDisabledOffline(page, getButton(page, 'Change address'));
  await getButton(page, 'Change address').click();
  await expectSuccessOnRetry(page, 'PATCH /orders/:id', () => getButton(page, /Sam Ortiz/).click(), getToastRetry(page));

  const confirmButton = getButton(page, 'Confirm and pay $112.50');
  await getButton(page, 'Pay $112.50').click();
  await expectDisabledOffline(page, confirmButton);
  await expectSuccessOnRetry(page, 'POST /payments/:id/confirm', async () => {
    await confirmButton.click();
    await expectText(page, "Your payment didn't reach us");
    await expect(confirmButton).toBeHidden();
    await getButton(page, 'Pay $112.50').click();
  }, confirmButton);
  expect(await listIntentStatuses(api)).toEqual(['succeeded']);
});

test("should disable a buyer's order writes offline and retry them after a 5xx", async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createMarket(api);
  const order = await buyListing(buyer, listing);
  await ORDER_REQUESTS.ship(seller, order).expect(200);
  const page = await openApp({ golfer: buyer, path: `/orders/${order.id}` });

  await getButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: "It hasn't arrived" }).click();
  await getTextbox(page, 'Tell us what happened').fill('The porch is empty.');
  await submitOnBadSignal(page, 'POST /orders/:id/dispute', 'Send report');
  await getButton(page, 'Withdraw report').click();
  await confirmOnBadSignal(page, 'POST /orders/:id/withdraw-dispute', 'Yes, withdraw it');
  await getButton(page, 'Mark received').click();
  await confirmOnBadSignal(page, 'POST /orders/:id/receive', 'Confirm delivery');
});

test("should disable a seller's order writes offline and retry them after a 5xx", async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createMarket(api, { quantity: 2 });
  const order = await buyListing(buyer, listing);
  const unshippedOrder = await buyListing(buyer, listing);
  const page = await openApp({ golfer: seller, path: `/orders/${order.id}` });

  await getButton(page, 'Ship order').click();
  await getTextbox(page, 'Tracking number').fill(SHIPMENT.trackingNo);
  await submitOnBadSignal(page, 'POST /orders/:id/ship', 'Mark shipped');
  await ORDER_REQUESTS.dispute(buyer, order).expect(200);
  await getButton(page, 'Reply to the buyer').click();
  await getTextbox(page, 'Your side').fill('UPS lost it.');
  await submitOnBadSignal(page, 'POST /orders/:id/dispute-reply', 'Send reply');
  await getButton(page, 'Refund buyer').click();
  await confirmOnBadSignal(page, 'POST /orders/:id/refund', 'Send the refund');

  await openPath(page, `/orders/${unshippedOrder.id}`);
  await getButton(page, 'Cancel order').click();
  await confirmOnBadSignal(page, 'POST /orders/:id/cancel', 'Yes, cancel it');
});

test('should disable address writes offline and retry them after a 5xx', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer({ homeCountry: 'GB' }), path: '/addresses' });

  await getButton(page, 'Add an address').click();
  await getTextbox(page, 'Full name').fill('Robin Vale');
  await getTextbox(page, 'Street address').fill('1 Links Road');
  await getTextbox(page, 'City').fill('St Andrews');
  await getTextbox(page, 'Postcode').fill('KY16 9JD');
  await submitOnBadSignal(page, 'POST /addresses', 'Save address');
  await getButton(page, 'Edit 1 Links Road').click();
  await getTextbox(page, 'Full name').fill('Robin Kerr');
  await submitOnBadSignal(page, 'PATCH /addresses/:id', 'Save address');
  await getButton(page, 'Delete 1 Links Road').click();
  await confirmOnBadSignal(page, 'DELETE /addresses/:id', 'Delete address');
});
