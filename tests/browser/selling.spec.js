import { buyListing, getListing } from '../../apps/api/tests/support/shop.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, expectHeading, expectText } from './support/locators.js';
import { createMarket } from './support/orders.js';
import choosePhotos from './support/photos.js';

const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);
const listOwnListings = async (seller) => (await seller.get('/listings/mine')).body.listings;

const addPhotos = async (page, photoCount) => {
  await clickButton(page, 'Add photos');
  await choosePhotos(page, photoCount);
};

const fillListing = async (page) => {
  await addPhotos(page, 1);
  await fillField(page, 'Title', 'Tour driver');
  for (const name of ['Clubs', 'Left-handed', 'Like new']) await page.getByRole('radio', { name }).click();
  await fillField(page, 'Loft', '10,5°');
  await fillField(page, 'Price', '$100');
  await fillField(page, 'Shipping', '12,5');
  await page.getByRole('button', { name: 'Photo 1, cover' }).waitFor();
};

test.describe('the editor', () => {
  test('should publish a listing', async ({ api, openApp }) => {
    const seller = await api.createGolfer({ payout: true });
    const page = await openApp({ golfer: seller, path: '/shop' });
    await clickButton(page, 'Sell');
    await fillListing(page);

    await clickButton(page, 'Publish');

    await expectHeading(page, 'Tour driver');
    expect(await listOwnListings(seller)).toMatchObject([{
      status: 'active', hand: 'left', loft: 10.5, priceMinor: 10000, shippingMinor: 1250,
    }]);
  });

  test('should keep the form through payout setup', async ({ api, openApp }) => {
    const page = await openApp({ golfer: await api.createGolfer(), path: '/sell' });
    await fillListing(page);

    await clickButton(page, 'Publish');
    await fillField(page, 'Payout account ID', 'acct_12345678');
    await clickButton(page, 'Save payout account');
    await clickButton(page, 'Publish');

    await expectHeading(page, 'Tour driver');
  });

  test('should publish a draft that was saved with only a title', async ({ api, openApp }) => {
    const seller = await api.createGolfer({ payout: true });
    const page = await openApp({ golfer: seller, path: '/my-listings' });
    await clickButton(page, 'New listing');
    await fillField(page, 'Title', 'Old driver');
    await clickButton(page, 'Save draft');

    await page.getByRole('button', { name: 'Old driver Draft' }).click();
    await fillListing(page);
    await clickButton(page, 'Publish');

    await expect(page.getByRole('button', { name: 'Tour driver For sale' })).toBeVisible();
    expect(await listOwnListings(seller)).toHaveLength(1);
  });

  test('should keep one listing, with later edits, after a lost response', async ({ api, openApp }) => {
    const seller = await api.createGolfer({ payout: true });
    const page = await openApp({ golfer: seller, path: '/sell' });
    await fillListing(page);
    await page.route(`${api.url}/listings`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await clickButton(page, 'Publish');
    await expectText(page, "We couldn't reach Teeward.");

    await fillField(page, 'Price', '150');
    await clickButton(page, 'Publish');

    await expectHeading(page, 'Tour driver');
    expect(await listOwnListings(seller)).toMatchObject([{ priceMinor: 15000 }]);
  });

  test('should retry a failed upload', async ({ api, openApp }) => {
    const page = await openApp({ golfer: await api.createGolfer(), path: '/sell' });
    await page.route(`${api.url}/photos`, (route) => route.abort(), { times: 1 });
    await addPhotos(page, 2);

    await clickButton(page, 'Retry upload');

    await expect(page.getByRole('button', { name: /^Photo \d(, cover)?$/ })).toHaveCount(2);
  });
});

test.describe('My listings', () => {
  const openMenuItem = async (openApp, seller, title) => {
    const page = await openApp({ golfer: seller, path: '/my-listings' });
    await clickButton(page, 'Manage Ping G425 Max');
    await clickButton(page, title);
    return page;
  };

  test('should not undo a sale made during an edit', async ({ api, openApp }) => {
    const { seller, buyer, listing } = await createMarket(api, { quantity: 5 });
    const page = await openMenuItem(openApp, seller, 'Edit');
    await fillField(page, 'Price', '90');
    await buyListing(buyer, listing);

    await clickButton(page, 'Save changes');

    await expectText(page, '$90 · 4 in stock');
  });

  test('should report a sale made during a restock before applying it', async ({ api, openApp }) => {
    const { seller, buyer, listing } = await createMarket(api, { quantity: 5 });
    const page = await openMenuItem(openApp, seller, 'Restock');
    await fillField(page, 'Quantity in stock', '12');
    await buyListing(buyer, listing);

    await clickButton(page, 'Save stock');
    await expectText(page, 'is now 4');
    await clickButton(page, 'Save stock');

    await expectText(page, '$100 · 12 in stock');
  });

  test('should duplicate a listing with its photos', async ({ api, openApp }) => {
    const { seller, listing } = await createMarket(api);
    const page = await openMenuItem(openApp, seller, 'Duplicate');

    await fillField(page, 'Title', 'Ping G425 LST');
    await clickButton(page, 'Publish');

    await expectHeading(page, 'Ping G425 LST');
    expect(await listOwnListings(seller)).toMatchObject([
      { title: 'Ping G425 LST', photos: listing.photos }, { title: 'Ping G425 Max' },
    ]);
  });

  test('should remove a listing after confirmation', async ({ api, openApp }) => {
    const { seller, listing } = await createMarket(api);
    const page = await openMenuItem(openApp, seller, 'Remove');

    await clickButton(page, 'Remove listing');

    await expectHeading(page, 'No listings yet');
    expect((await getListing(seller, listing)).status).toBe('removed');
  });
});
