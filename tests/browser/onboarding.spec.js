import { PASSWORD } from '../../apps/api/tests/support/profiles.js';
import {
  expectHome, selectCity, signIn, submitGameStep, submitIdentityStep,
} from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { getAlert, getButton, getTextbox } from './support/locators.js';
import choosePhotos from './support/photos.js';

const SCOTTSDALE_LABEL = 'Scottsdale, Arizona, United States';

const getHomeAreaField = (page) => page.getByRole('button', { name: /^Home area/ });

test('should show the entered handicap, vibes and availability after onboarding', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp();

  await signIn(page, account.email, PASSWORD);
  await submitIdentityStep(page);
  await submitGameStep(page, '+2,4');
  await getHomeAreaField(page).click();
  await selectCity(page, 'scottsdale az', SCOTTSDALE_LABEL);
  await page.getByRole('checkbox', { name: 'Wednesday evening' }).click();
  await page.getByRole('checkbox', { name: 'Saturday morning' }).click();
  await getButton(page, 'Save profile').click();

  await expectHome(page);
  await getButton(page, 'Your profile').click();
  await expect(page.getByRole('group', { name: 'Handicap: +2.4' })).toBeVisible();
  await expect(page.getByText('Walking', { exact: true })).toBeVisible();
  await expect(page.getByText('Music on', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'When you play: Wednesday evening, Saturday morning', exact: true })).toBeVisible();
  expect((await account.get('/profile')).body.user.handicap).toBe(-2.4);
});

test('should show candidates by distance band when location is denied', async ({ api, openApp }) => {
  await api.createGolfer({ displayName: 'Jordan L.', homeLat: 33.6, homeLng: -111.9 });
  const page = await openApp({ golfer: await api.createAccount() });
  await submitIdentityStep(page);
  await submitGameStep(page);

  await getHomeAreaField(page).click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Location is off for Teeward')).toBeVisible();
  await selectCity(page, 'Scottsdale', SCOTTSDALE_LABEL);
  await getButton(page, 'Save profile').click();

  await expect(page.getByText('Jordan L.', { exact: true })).toBeVisible();
  await expect(page.getByText('5–15 km')).toBeVisible();
});

test('should save the nearest town as the home area when location is granted', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp({ golfer: account, permissions: ['geolocation'], geolocation: { latitude: 33.5234, longitude: -111.8876 } });
  await submitIdentityStep(page);
  await submitGameStep(page);

  await getHomeAreaField(page).click();
  await getButton(page, 'Use my location').click();
  await expect(getHomeAreaField(page)).toContainText('Scottsdale');
  await getButton(page, 'Save profile').click();

  await expectHome(page);
  expect((await account.get('/profile')).body.user).toMatchObject({
    homeLabel: SCOTTSDALE_LABEL, homeLat: 33.51, homeLng: -111.9, homeCountry: 'US',
  });
});

test('should save the uploaded photo', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp({ golfer: account });

  await getButton(page, 'Add a photo').click();
  await choosePhotos(page);
  await submitIdentityStep(page);
  await submitGameStep(page);
  await getHomeAreaField(page).click();
  await selectCity(page, 'Scottsdale', SCOTTSDALE_LABEL);
  await getButton(page, 'Save profile').click();

  await expectHome(page);
  const { photoUrl } = (await account.get('/profile')).body.user;
  await api.anonymous.get(photoUrl).expect(200).expect('Content-Type', 'image/jpeg');
});

test('should reject a birth year under 18 years ago', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createAccount() });

  await submitIdentityStep(page, String(new Date().getFullYear() - 17));

  await expect(getAlert(page, 'Teeward is for golfers aged 18 and over.')).toBeVisible();
});

test('should keep the values of a later step after going back', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createAccount() });
  await submitIdentityStep(page);
  await getTextbox(page, 'Handicap').fill('9.1');

  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Display name')).toHaveValue('Robin K.');
  await getButton(page, 'Continue').click();

  await expect(getTextbox(page, 'Handicap')).toHaveValue('9.1');
});
