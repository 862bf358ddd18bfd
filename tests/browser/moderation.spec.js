import { buyListing, ORDER_REQUESTS } from '../../apps/api/tests/support/shop.js';
import openAdminConsole from './support/adminConsole.js';
import { openPath } from './support/badSignal.js';
import { expect, test } from './support/fixtures.js';
import {
  expectHeading, expectText, getButton, getTextbox,
} from './support/locators.js';
import { createMarket, listIntentStatuses } from './support/orders.js';

/** Follows the console's link `name`, then submits its confirmation form. */
async function confirmAdminAction(consolePage, name, reason) {
  await consolePage.getByRole('link', { name, exact: true }).click();
  if (reason) await consolePage.getByLabel('Reason').fill(reason);
  await getButton(consolePage, name).click();
}

test('should remove a reported listing through the console and tell its seller', async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createMarket(api);
  const page = await openApp({ golfer: buyer, path: `/listings/${listing.id}` });
  await getButton(page, 'More').click();
  await getButton(page, 'Report this listing').click();
  await getTextbox(page, "What's wrong?").fill('The serial number is forged.');
  await getButton(page, 'Send report').click();
  await expectText(page, 'Report sent');

  const consolePage = await openAdminConsole({ api, openApp });
  await expect(consolePage.getByRole('article')).toContainText(/The serial number is forged\.\s+Ping G425 Max/);
  await confirmAdminAction(consolePage, 'Remove listing', 'Counterfeit clubs are not allowed.');

  const sellerPage = await openApp({ golfer: seller, path: '/notifications' });
  await expectText(sellerPage, 'Counterfeit clubs are not allowed.');
  await page.reload();
  await expectHeading(page, 'Not available');
});

test('should reject an application through the console, then approve its revision', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/apply/instructor' });
  const consolePage = await openAdminConsole({ api, openApp });
  const submitApplication = async (details) => {
    await getTextbox(page, 'Your teaching background').fill(details);
    await getButton(page, 'Send application').click();
    await expectHeading(page, "We're reviewing your application");
    await consolePage.goto('/admin/applications');
    await expect(consolePage.getByRole('article')).toContainText(details);
  };

  await submitApplication('I have coached juniors for ten years.');
  await confirmAdminAction(consolePage, 'Turn down', 'Tell us where you teach.');
  await expectText(page, 'Tell us where you teach.');

  await submitApplication('I have coached juniors for ten years at Saguaro Links.');
  await confirmAdminAction(consolePage, 'Approve');
  await getButton(page, 'Open the Studio').click();
  await expect(getButton(page, 'New offering')).toBeVisible();
});

test('should refund a dispute through the console and show both sides the reason', async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createMarket(api);
  const order = await buyListing(buyer, listing);
  await ORDER_REQUESTS.ship(seller, order).expect(200);
  const buyerPage = await openApp({ golfer: buyer, path: `/orders/${order.id}` });
  const sellerPage = await openApp({ golfer: seller, path: `/orders/${order.id}` });
  await getButton(buyerPage, 'Report a problem').click();
  await buyerPage.getByRole('radio', { name: "It hasn't arrived" }).click();
  await getTextbox(buyerPage, 'Tell us what happened').fill('The porch is empty.');
  await getButton(buyerPage, 'Send report').click();
  await getButton(sellerPage, 'Reply to the buyer').click();
  await getTextbox(sellerPage, 'Your side').fill('UPS collected it on Monday.');
  await getButton(sellerPage, 'Send reply').click();
  await expectText(buyerPage, 'UPS collected it on Monday.');

  const consolePage = await openAdminConsole({ api, openApp });
  await consolePage.getByRole('link', { name: 'Disputes' }).click();
  await consolePage.getByRole('link', { name: `Order ${order.number}` }).click();
  await expect(consolePage.getByRole('main')).toContainText(/The porch is empty\..*UPS collected it on Monday\./s);
  await confirmAdminAction(consolePage, 'Refund the buyer', 'UPS confirms the parcel is lost.');

  for (const page of [buyerPage, sellerPage]) {
    await expectHeading(page, 'Refunded');
    await expect(page.getByText('UPS confirms the parcel is lost.').first()).toBeVisible();
  }
  await expect.poll(() => listIntentStatuses(api)).toEqual(['refunded']);
});

test('should never show a golfer in the Match stack of someone they blocked', async ({ api, openApp }) => {
  const blocker = await api.createGolfer({ displayName: 'Morgan Reyes' });
  const blocked = await api.createGolfer({ displayName: 'Jordan Lee' });
  await api.createGolfer({ displayName: 'Tess Sandoval', handicap: 30 });
  const blockedPage = await openApp({ golfer: blocked });
  await expectHeading(blockedPage, 'Morgan Reyes');

  const blockerPage = await openApp({ golfer: blocker, path: `/golfers/${blocked.id}` });
  await getButton(blockerPage, 'More').click();
  await getButton(blockerPage, 'Block Jordan Lee').click();
  await getButton(blockerPage, 'Block').click();
  await expectText(blockerPage, 'Jordan Lee is blocked');

  await blockedPage.reload();
  await expectHeading(blockedPage, 'Tess Sandoval');
  await getButton(blockedPage, 'Pass').click();
  await expectText(blockedPage, 'No golfers fit your filters nearby.');
});

test("should offer Report and Block on an order and on a seller's listings", async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createMarket(api, { quantity: 2 });
  const order = await buyListing(buyer, listing);
  const page = await openApp({ golfer: buyer, path: `/orders/${order.id}` });
  const expectSafetyMenu = async () => {
    await getButton(page, 'More').click();
    await expect(page.getByRole('dialog')).toContainText(new RegExp(`Report this.*Block ${seller.displayName}`));
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await expectSafetyMenu();
  await openPath(page, `/sellers/${seller.id}`);
  await expectHeading(page, 'Saguaro Pro Shop');
  await expectSafetyMenu();
});
