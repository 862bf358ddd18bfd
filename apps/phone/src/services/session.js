import RequestError from './RequestError';

/** Stores the credentials: `undefined` until the keychain is read, then an object or null. */
export default function createSession(http, keychain) {
  let credentials;
  let pendingRefresh = null;
  const listeners = new Set();

  const setCredentials = (next) => {
    credentials = next;
    listeners.forEach((listener) => listener());
  };

  const saveCredentials = async ({ accountId, accessToken, refreshToken }) => {
    await keychain.save({ accountId, accessToken, refreshToken });
    setCredentials({ accountId, accessToken, refreshToken });
  };

  const clearCredentials = async () => {
    setCredentials(null);
    await keychain.clear();
  };

  const exchangeRefreshToken = async (previous) => {
    try {
      const { data } = await http.post('/auth/refresh', { refreshToken: previous.refreshToken });
      if (data?.success !== true) throw new RequestError();
      const next = { ...previous, accessToken: data.accessToken, refreshToken: data.refreshToken };
      // The user can sign out during the request or during the keychain write.
      if (credentials === previous) await keychain.save(next);
      if (credentials === previous) setCredentials(next);
    } catch (cause) {
      const error = new RequestError(cause);
      // Only a 401 signs the user out. Timeouts and 5xx responses do not.
      if (error.code === 'unauthenticated' && credentials === previous) await clearCredentials();
      throw error;
    }
  };

  return {
    saveCredentials,
    clearCredentials,
    getCredentials: () => credentials,
    // An unreadable keychain entry (after a restore to a new device) counts as signed out.
    loadCredentials: () => keychain.load().then(setCredentials, () => setCredentials(null)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Concurrent callers with the same `expiredAccessToken` share one refresh request. */
    refreshTokens: async (expiredAccessToken) => {
      if (!credentials || credentials.accessToken !== expiredAccessToken) return;
      pendingRefresh ??= exchangeRefreshToken(credentials)
        .finally(() => { pendingRefresh = null; });
      await pendingRefresh;
    },

    /** Clears the local tokens even if the sign-out request fails, so it works offline. */
    signOut: async () => {
      http.post('/auth/sign-out', { refreshToken: credentials.refreshToken }).catch(() => {});
      await clearCredentials();
    },
  };
}
