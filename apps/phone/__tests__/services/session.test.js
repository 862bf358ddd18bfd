import createEndpoints from '../../../../dev/stand-ins/endpoints';
import { FIXED_CREDENTIALS } from '../../../../dev/stand-ins/signIn';
import createSession from '../../src/services/session';
import createTestDevice from '../support/testDevice';

describe('session', () => {
  it('should stay signed out when sign-out happens while refreshed tokens are being saved', async () => {
    const endpoints = createEndpoints();
    endpoints.setResponse('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
    const { keychain } = createTestDevice({ credentials: FIXED_CREDENTIALS });
    const session = createSession(endpoints.http, keychain);
    await session.loadCredentials();
    keychain.save.mockImplementation(() => session.signOut());

    await session.refreshTokens(FIXED_CREDENTIALS.accessToken);

    expect(session.getCredentials()).toBeNull();
  });
});
