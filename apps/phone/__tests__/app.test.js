import { act, screen, waitFor } from '@testing-library/react-native';
import createTestApp from './support/testApp';

describe('App', () => {
  it('should open the tab that a deep link names', async () => {
    await createTestApp().render('events');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
  });

  it('should show the Offline banner when the network goes down', async () => {
    const app = createTestApp();
    await app.render();
    await screen.findByRole('tab', { name: 'Match' });

    act(() => app.device.setOnline(false));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('should stay mounted when a listener throws while rendering', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = createTestApp();
    await app.render();
    await screen.findByRole('tab', { name: 'Match' });

    act(() => app.socket.emitFromServer('conversation:matched', { connection: { id: 'connection-1' } }));

    await waitFor(() => expect(String(consoleError.mock.calls)).toContain('MatchedSheet'));
    expect(screen.getByRole('tab', { name: 'Match' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it('should clear the keychain when the refresh token is rejected', async () => {
    const app = createTestApp();
    app.endpoints.setError('GET /profile', { status: 401, code: 'unauthenticated', message: 'Please sign in again.' });
    app.signIn.rejectCredentials();

    await app.render();

    await waitFor(() => expect(app.device.keychain.clear).toHaveBeenCalledTimes(1));
  });

  it('should stay signed in when the refresh request times out', async () => {
    const app = createTestApp();
    app.endpoints.setError('GET /profile', { status: 401, code: 'unauthenticated', message: 'Please sign in again.' });
    app.endpoints.setTimeoutError('POST /auth/refresh');

    await app.render();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(app.device.keychain.clear).not.toHaveBeenCalled();
  });
});
