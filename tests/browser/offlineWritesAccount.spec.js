import { PASSWORD } from '../../apps/api/tests/support/profiles.js';
import {
  expectHome, expectWelcome, selectCity, submitGameStep, submitIdentityStep, waitForCode,
} from './support/account.js';
import {
  confirmOnBadSignal, expectDisabledOffline, openPath, submitOnBadSignal,
} from './support/badSignal.js';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox } from './support/locators.js';

const NEW_PASSWORD = 'draw-over-the-bunker';

test('should disable sign-up writes offline and retry them after a 5xx', async ({ api, openApp }) => {
  const page = await openApp();

  await getButton(page, 'Create account').click();
  await getTextbox(page, 'E-mail').fill('robin@example.com');
  await submitOnBadSignal(page, 'POST /auth/sign-up', 'Send code');
  await getTextbox(page, 'Code').fill(await waitForCode(api, 'robin@example.com'));
  await getTextbox(page, 'Password').fill(NEW_PASSWORD);
  await submitOnBadSignal(page, 'POST /auth/verify', 'Create account');

  await submitIdentityStep(page);
  await submitGameStep(page);
  await getButton(page, /^Home area/).click();
  await selectCity(page, 'scottsdale', 'Scottsdale, Arizona, United States');
  await submitOnBadSignal(page, 'PUT /profile', 'Save profile');
  await expectHome(page);
});

test('should disable password reset offline and retry it after a 5xx', async ({ api, openApp }) => {
  const { email } = await api.createGolfer();
  const page = await openApp();

  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await submitOnBadSignal(page, 'POST /auth/forgot-password', 'Send code');
  await getTextbox(page, 'Code').fill(await waitForCode(api, email));
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await submitOnBadSignal(page, 'POST /auth/reset-password', 'Reset password');
  await expectHome(page);
});

test('should disable sign-in and profile writes offline and retry them after a 5xx', async ({ api, openApp }) => {
  const { email } = await api.createGolfer();
  const page = await openApp();

  await getButton(page, 'Sign in').click();
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(PASSWORD);
  await submitOnBadSignal(page, 'POST /auth/sign-in', 'Sign in');

  await getButton(page, 'Your profile').click();
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Display name').fill('Robin K.');
  await submitOnBadSignal(page, 'PATCH /profile', 'Save profile');
  await getButton(page, /Payout account/).click();
  await getTextbox(page, 'Payout account ID').fill('acct_12345');
  await submitOnBadSignal(page, 'PUT /profile/payout-account', 'Save payout account');
});

test('should disable settings writes offline and retry them after a 5xx', async ({ api, openApp }) => {
  const page = await openApp({ golfer: await api.createGolfer(), path: '/settings/notifications' });

  await submitOnBadSignal(page, 'PATCH /notifications/switches', page.getByRole('switch', { name: 'Invitations' }));

  await openPath(page, '/settings');
  await getButton(page, 'Change password').click();
  await getTextbox(page, 'Current password').fill(PASSWORD);
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await submitOnBadSignal(page, 'PUT /profile/password', 'Save password');

  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Delete my account').click();
  await confirmOnBadSignal(page, 'DELETE /account', 'Delete for good');
  await expectWelcome(page);
});

test('should disable swipes, reports and blocks offline and retry them after a 5xx', async ({ api, openApp }) => {
  await api.createGolfer({ displayName: 'Tess Sandoval' });
  await api.createGolfer({ displayName: 'Jordan Lee', handicap: 30 });
  const page = await openApp({ golfer: await api.createGolfer() });

  await expectDisabledOffline(page, getButton(page, 'Pass'));
  await submitOnBadSignal(page, 'POST /swipes', 'Connect');

  await getButton(page, 'More').click();
  await getButton(page, /Report this/).click();
  await getTextbox(page, "What's wrong?").fill('This is not their photo.');
  await confirmOnBadSignal(page, 'POST /reports', 'Send report');
  await getButton(page, 'More').click();
  await getButton(page, 'Block Jordan Lee').click();
  await confirmOnBadSignal(page, 'POST /blocks', 'Block');

  await openPath(page, '/settings/blocked');
  await getButton(page, 'Unblock Jordan Lee').click();
  await confirmOnBadSignal(page, 'DELETE /blocks/:blockedId', 'Unblock golfer');
});

test('should disable sending a message offline and keep its text', async ({ api, openApp }) => {
  const { morgan, path } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });
  await getTextbox(page, 'Message').fill('On the ninth');

  await expectDisabledOffline(page, getButton(page, 'Send'));

  await expect(getTextbox(page, 'Message')).toHaveValue('On the ninth');
});
