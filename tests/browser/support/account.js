import { expect } from './fixtures.js';
import { getButton, getTextbox } from './locators.js';

export const expectHome = (page) => expect(page.getByRole('tab', { name: 'Match', exact: true })).toBeVisible();

export const expectWelcome = (page) => expect(page.getByRole('heading', { name: 'Teeward', exact: true })).toBeVisible();

/** Submits the sign-in form, starting from Welcome. */
export async function signIn(page, email, password) {
  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Searches for `searchText` in the open city sheet and selects the place with `label`. */
export async function selectCity(page, searchText, label) {
  await page.getByLabel('Search towns and cities', { exact: true }).fill(searchText);
  await getButton(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function waitForCode(api, email, mailCount = 1) {
  await expect.poll(() => api.getMails(email)).toHaveLength(mailCount);
  const [newestMail] = await api.getMails(email);
  return /\d{6}/.exec(newestMail.text)[0];
}

export async function submitIdentityStep(page, birthYear = '1990') {
  await getTextbox(page, 'Display name').fill('Robin K.');
  await getTextbox(page, 'Birth year').fill(birthYear);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await page.getByRole('switch', { name: "I'm 18 or older and accept the terms" }).click();
  await getButton(page, 'Continue').click();
}

export async function submitGameStep(page, handicap = '14.2') {
  await getTextbox(page, 'Handicap').fill(handicap);
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await page.getByRole('checkbox', { name: 'Walking' }).click();
  await page.getByRole('checkbox', { name: 'Music on' }).click();
  await getButton(page, 'Continue').click();
}
