import { buyListing, createListing, placeOrder } from '../../apps/api/tests/support/shop.js';
import { expect, test } from './support/fixtures.js';
import { clickButton, expectHeading, expectText } from './support/locators.js';
import { createMarket } from './support/orders.js';

const CATALOGUE = [
  {
    title: 'Tour driver', clubType: 'driver', hand: 'left', flex: 'stiff', priceMinor: 18000,
  },
  {
    title: 'Draw driver', clubType: 'driver', hand: 'right', flex: 'stiff', priceMinor: 9000,
  },
  {
    title: 'Piqué polo', category: 'apparel', condition: 'new', priceMinor: 12050,
  },
];

const getTiles = (page) => page.getByRole('button', { name: /\$12\.50 ship/ });
// FlashList recycles cells, so DOM order can differ from the order on screen.
const listTileTexts = (page) => getTiles(page).evaluateAll((tiles) => tiles
  .map((tile) => ({ text: tile.textContent, box: tile.getBoundingClientRect() }))
  .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
  .map(({ text }) => text));
const expectTiles = (page, titles) => expect.poll(() => listTileTexts(page))
  .toEqual(titles.map((title) => expect.stringContaining(title)));
const chooseChip = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test.describe('the grid', () => {
  const openShop = async (api, openApp, catalogue = CATALOGUE) => {
    const seller = await api.createGolfer({ payout: true });
    for (const overrides of catalogue) await createListing(seller, overrides);
    const page = await openApp({ golfer: await api.createGolfer(), path: '/shop' });
    await getTiles(page).first().waitFor();
    return page;
  };

  test('should search despite letter case, accents and typos', async ({ api, openApp }) => {
    const page = await openShop(api, openApp);

    await page.getByLabel('Search clubs').fill(' PIQUE ');
    await expectTiles(page, ['Piqué polo']);
    await page.getByLabel('Search clubs').fill('drivr');
    await expectTiles(page, ['Draw driver', 'Tour driver']);
  });

  test('should filter to a left-handed stiff driver', async ({ api, openApp }) => {
    const page = await openShop(api, openApp);

    await clickButton(page, 'Filter and sort');
    for (const name of ['Driver', 'Left-handed', 'Stiff', 'Good']) await chooseChip(page, name);
    await clickButton(page, 'Show results');

    await expectTiles(page, ['Tour driver']);
  });

  test('should sort by price up to a limit typed with a decimal comma', async ({ api, openApp }) => {
    const page = await openShop(api, openApp);

    await clickButton(page, 'Filter and sort');
    await chooseChip(page, 'Price: low to high');
    await page.getByLabel('Highest price').fill('120,50');
    await clickButton(page, 'Show results');

    await expectTiles(page, ['Draw driver', 'Piqué polo']);
  });

  test('should load the next page on scroll', async ({ api, openApp }) => {
    const catalogue = Array.from({ length: 22 }, (_, index) => ({ title: `Wedge ${index}` }));
    const page = await openShop(api, openApp, catalogue);

    await getTiles(page).first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(page.getByText('Wedge 0')).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('should paint a listing from its row before the detail loads', async ({ api, openApp }) => {
    const page = await openShop(api, openApp);
    await page.route(`${api.url}/listings/*`, () => {});

    await page.getByRole('button', { name: 'Tour driver' }).click();

    await expectHeading(page, 'Tour driver');
    await expectText(page, '$192.50');
  });
});

test.describe('a listing', () => {
  test('should open its photo full screen', async ({ api, openApp }) => {
    const { buyer, listing } = await createMarket(api);
    const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

    await clickButton(page, 'Photo 1 of 1');

    await expect(page.getByRole('dialog', { name: 'Photos' }).getByLabel('Photo 1 of 1')).toBeVisible();
  });

  test("should open the seller's other listings", async ({ api, openApp }) => {
    const { seller, buyer, listing } = await createMarket(api);
    await createListing(seller, { title: 'Blade putter' });
    await createListing(await api.createGolfer({ payout: true }), { title: 'Unrelated wedge' });
    const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

    await clickButton(page, 'See all');

    await expectTiles(page, ['Blade putter', 'Ping G425 Max']);
  });

  test('should disable Buy while another golfer holds the last one', async ({ api, openApp }) => {
    const { buyer, listing } = await createMarket(api);
    await placeOrder(await api.createGolfer(), listing);

    const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

    await expectText(page, 'Another golfer is paying for this.');
    await expect(page.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('should show that it has sold out', async ({ api, openApp }) => {
    const { buyer, listing } = await createMarket(api);
    await buyListing(await api.createGolfer(), listing);

    const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

    await expectText(page, 'Sold out');
  });

  test('should send the seller a message with the listing card', async ({ api, openApp }) => {
    const { seller, buyer, listing } = await createMarket(api);
    const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });

    await clickButton(page, 'Message seller');
    await page.getByRole('textbox').fill('Is the headcover included?');
    await clickButton(page, 'Send');

    const [conversation] = (await seller.get('/conversations')).body.conversations;
    await expect.poll(async () => (await seller.get(`/conversations/${conversation.id}/messages`)).body.messages)
      .toMatchObject([{ text: 'Is the headcover included?', card: { type: 'listing', id: listing.id } }]);
  });

  test('should leave the grid when its seller is blocked', async ({ api, openApp }) => {
    const { seller, buyer } = await createMarket(api);
    const page = await openApp({ golfer: buyer, path: '/shop' });
    await getTiles(page).click();

    await clickButton(page, 'More');
    await clickButton(page, `Block ${seller.displayName}`);
    await clickButton(page, 'Block');

    await expectHeading(page, 'Nothing for sale yet');
  });
});
