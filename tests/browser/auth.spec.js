import { PASSWORD } from '../../apps/api/tests/support/profiles.js';
import {
  expectHome, expectWelcome, signIn, waitForCode,
} from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { getAlert, getButton, getTextbox } from './support/locators.js';

const NEW_PASSWORD = 'draw-over-the-bunker';

async function requestSignUpCode(page, email) {
  await getButton(page, 'Create account').click();
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
}

async function submitSignUpCode(page, code) {
  await getTextbox(page, 'Code').fill(code);
  await getTextbox(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Create account').click();
}

test('should sign up with an address and a code typed with capitals and spaces', async ({ api, openApp }) => {
  const page = await openApp();

  await requestSignUpCode(page, ' Robin@Example.com ');
  const code = await waitForCode(api, 'robin@example.com');
  await submitSignUpCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('should recover from an expired code without retyping the password', async ({ api, openApp }) => {
  const page = await openApp();
  await requestSignUpCode(page, 'robin@example.com');
  const expiredCode = await waitForCode(api, 'robin@example.com');
  await api.advanceClock(11);
  await submitSignUpCode(page, expiredCode);
  await expect(getAlert(page, 'That code is wrong or has expired')).toBeVisible();

  await getButton(page, 'Send a new code').click();
  await expect(getTextbox(page, 'Code')).toBeEmpty();
  await getTextbox(page, 'Code').fill(await waitForCode(api, 'robin@example.com', 2));
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test("should show the server's message for a wrong password", async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp();

  await signIn(page, golfer.email, 'not-the-password');

  await expect(getAlert(page, "That e-mail and password don't match.")).toBeVisible();
});

test('should stay signed in after a restart', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const page = await openApp();
  await signIn(page, golfer.email, PASSWORD);
  await expectHome(page);

  await page.reload();

  await expectHome(page);
});

test('should reset a forgotten password and sign out the other phone', async ({ api, openApp }) => {
  const golfer = await api.createGolfer();
  const otherPage = await openApp({ golfer });
  await expectHome(otherPage);
  const page = await openApp();

  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'E-mail').fill(golfer.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Code').fill(await waitForCode(api, golfer.email));
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Reset password').click();

  await expectHome(page);
  await expectWelcome(otherPage);
  await api.anonymous.post('/auth/sign-in', { email: golfer.email, password: NEW_PASSWORD }).expect(200);
});

test('should open Terms, Privacy and Support while signed out', async ({ api, openApp }) => {
  const { supportEmail } = api.ctx.config;
  const page = await openApp();

  for (const title of ['Terms', 'Privacy', 'Support']) {
    await getButton(page, title).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByText(supportEmail)).toBeVisible();
    await getButton(page, 'Back').click();
  }
});
