import { CREDENTIALS_KEY } from './src/storageKeys.js';

/** Returns the Playwright storage state of a preview at `origin` with the golfer signed in. */
export default function createStorageState(origin, { id, accessToken, refreshToken }) {
  const value = JSON.stringify({ accountId: id, accessToken, refreshToken });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: CREDENTIALS_KEY, value }] }] };
}
