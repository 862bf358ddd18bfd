import { PASSWORD } from '../../apps/api/tests/support/profiles.js';
import { buyListing, createListing } from '../../apps/api/tests/support/shop.js';
import { expectWelcome, signIn } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { getAlert, getButton, getTextbox } from './support/locators.js';

async function signOut(page) {
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectWelcome(page);
}

async function requestDeletion(page, password = PASSWORD) {
  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Password').fill(password);
  await page.getByText('What you earned is still paid').scrollIntoViewIfNeeded();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
}

test('should keep the dark theme after a restart', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(237, 242, 238)');
});

test('should change the password', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/settings' });

  await getButton(page, 'Change password').click();
  await getTextbox(page, 'Current password').fill(PASSWORD);
  await getTextbox(page, 'New password').fill('fade-into-the-wind');
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await api.anonymous.post('/auth/sign-in', { email: golfer.email, password: 'fade-into-the-wind' }).expect(200);
});

test('should revoke the access token on sign-out', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/settings' });

  await signOut(page);

  await expect.poll(async () => (await golfer.get('/profile')).status).toBe(401);
});

test('should keep nothing of the previous account after another signs in', async ({ api, openApp }) => {
  const previous = await api.createGolfer({ displayName: 'Morgan R.' });
  const next = await api.createGolfer({ displayName: 'Robin K.', homeLat: 56.34, homeLng: -2.8 });
  const page = await openApp({ golfer: previous, path: '/settings' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(previous.email);

  await signOut(page);
  await signIn(page, next.email, PASSWORD);

  await expect.poll(readStorage).toContain(next.email);
  expect(await readStorage()).not.toContain(previous.id);
});

test('should unblock a golfer', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const blocked = await api.createGolfer({ displayName: 'Jordan L.' });
  await golfer.post('/blocks', { blockedId: blocked.id }).expect(201);
  const page = await openApp({ golfer, path: '/settings' });

  await getButton(page, 'Blocked golfers').click();
  await getButton(page, 'Unblock Jordan L.').click();
  await getButton(page, 'Unblock golfer').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await golfer.get(`/users/${blocked.id}`).expect(200);
});

test('should delete the account and return to Welcome', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/settings' });

  await requestDeletion(page);

  await expectWelcome(page);
  await api.anonymous.post('/auth/sign-in', { email: golfer.email, password: PASSWORD }).expect(401);
});

test('should delete an account that has no profile', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp({ golfer: account });

  await getButton(page, 'Account options').click();
  await requestDeletion(page);

  await expectWelcome(page);
  await api.anonymous.post('/auth/sign-in', { email: account.email, password: PASSWORD }).expect(401);
});

test('should keep the account when the password is wrong', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp({ golfer, path: '/settings' });

  await requestDeletion(page, 'not-the-password');

  await expect(getAlert(page, "That isn't your password.")).toBeVisible();
  await golfer.get('/profile').expect(200);
});

test('should link to the open sale that prevents deletion', async ({ api, openApp }) => {
  const seller = await api.createGolfer({ payout: true });
  const listing = await createListing(seller, { title: 'Tour driver' });
  const order = await buyListing(await api.createGolfer(), listing);
  const page = await openApp({ golfer: seller, path: '/settings', viewport: { width: 320, height: 568 } });

  await requestDeletion(page);
  await expect(getAlert(page, 'Finish or refund your 1 open sale')).toBeInViewport();
  await page.getByRole('button', { name: /^Tour driver/ }).click();

  await expect(page).toHaveURL(new RegExp(order.id));
});
