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
