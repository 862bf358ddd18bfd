import { screen } from '@testing-library/react-native';
import { FIXED_CREDENTIALS } from '../../../../dev/stand-ins/signIn';
import createTestApp from '../support/testApp';
import { findAlert, pressButton, typeText } from '../support/interactions';

async function renderSignedOut(options) {
  const app = createTestApp({ isSignedIn: false, ...options });
  await app.render();
  return app;
}

async function submitSignIn(email = 'morgan@teeward.example') {
  await pressButton('Sign in');
  await typeText('E-mail', email);
  await typeText('Password', 'up-and-down-for-par');
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  it('should save only the credentials to the keychain', async () => {
    const { device } = await renderSignedOut();

    await submitSignIn();

    await screen.findByRole('tab', { name: 'Match' });
    expect(device.keychain.save).toHaveBeenCalledWith(FIXED_CREDENTIALS);
  });

  it('should show the message of a 401 response', async () => {
    const { signIn } = await renderSignedOut();
    signIn.rejectCredentials('Wrong password.');

    await submitSignIn();

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });

  it('should reject a malformed address without a request', async () => {
    const { endpoints } = await renderSignedOut();

    await submitSignIn('morgan');

    await findAlert('Type an e-mail address, like you@example.com.');
    expect(endpoints.getRequests('POST /auth/sign-in')).toEqual([]);
  });

  it('should report a keychain write error', async () => {
    const { device } = await renderSignedOut();
    device.keychain.save.mockRejectedValue(new Error('Keystore is locked'));

    await submitSignIn();

    expect(await screen.findByText(/couldn't save your sign-in/)).toBeOnTheScreen();
  });

  it('should disable the submit button while offline', async () => {
    await renderSignedOut({ isOnline: false });

    await pressButton('Sign in');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

describe('RequestCodeScreen', () => {
  it('should prefill the password reset with the address typed at sign-in', async () => {
    await renderSignedOut();
    await pressButton('Sign in');
    await typeText('E-mail', 'morgan@teeward.example');

    await pressButton('Forgot password?');

    await screen.findByText('Reset your password');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('morgan@teeward.example');
  });
});

describe('RedeemCodeScreen', () => {
  it('should keep the code when the server rejects the password', async () => {
    const { endpoints } = await renderSignedOut();
    const message = 'That password is too common.';
    endpoints.setResponse('POST /auth/sign-up', {});
    endpoints.setError('POST /auth/verify', {
      status: 400, code: 'invalid', message, fields: { password: message },
    });
    await pressButton('Create account');
    await typeText('E-mail', 'robin@example.com');
    await pressButton('Send code');

    await typeText('Code', '123456');
    await typeText('Password', 'password1');
    await pressButton('Create account');

    await findAlert(message);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  });
});
