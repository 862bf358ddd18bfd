import { screen } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import createTestApp from '../support/testApp';
import {
  findAlert, pressButton, pressByRole, typeText,
} from '../support/interactions';

describe('SettingsScreen', () => {
  it('should apply the selected theme', async () => {
    await createTestApp().render('settings');

    await pressByRole('radio', 'Dark');

    expect(screen.getByText('Settings')).toHaveStyle({ color: '#EDF2EE' });
  });

  it('should apply the selected theme to native dialogs and system bars', async () => {
    const app = createTestApp();
    await app.render('settings');

    await pressByRole('radio', 'Dark');

    expect(app.device.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('ChangePasswordScreen', () => {
  it('should show a wrong current password as a field error', async () => {
    const app = createTestApp();
    app.endpoints.setError('PUT /profile/password', {
      status: 400, code: 'invalid', message: 'Check the form.', fields: { currentPassword: "That isn't your password." },
    });
    await app.render('settings/password');

    await typeText('Current password', 'not-the-password');
    await typeText('New password', 'fade-into-the-wind');
    await pressButton('Save password');

    expect(await findAlert("That isn't your password.")).toBeOnTheScreen();
  });
});

describe('BlockedGolfersScreen', () => {
  it('should remove an unblocked golfer from the list', async () => {
    const { endpoints, render } = createTestApp();
    const block = { id: 'block-1', user: { id: 'user-2', displayName: 'Jordan L.', photoUrl: null } };
    endpoints.setResponse('GET /blocks', createPage('blocks', [block]));
    endpoints.setResponse('DELETE /blocks/user-2', () => endpoints.setResponse('GET /blocks', createPage('blocks')));
    await render('settings/blocked');

    await pressButton('Unblock Jordan L.');
    await pressButton('Unblock golfer');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  async function confirmDeletion(app) {
    await app.render('settings/delete');
    await typeText('Password', 'up-and-down-for-par');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('should clear the keychain after the deletion', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('DELETE /account', {});

    await confirmDeletion(app);

    await screen.findByRole('button', { name: 'Create account' });
    expect(app.device.keychain.clear).toHaveBeenCalledTimes(1);
  });

  it('should list the open orders that prevent the deletion', async () => {
    const app = createTestApp();
    const order = {
      id: 'order-1', number: '100042', title: 'Tour driver', status: 'disputed',
    };
    app.endpoints.setError('DELETE /account', {
      status: 409, code: 'open_orders', message: 'Finish your open sale first.', orders: [order],
    });

    await confirmDeletion(app);

    expect(await screen.findByText('Order 100042 · Problem reported')).toBeOnTheScreen();
  });
});
