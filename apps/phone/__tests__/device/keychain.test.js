import nativeModules from './nativeModules';
import keychain from '../../src/device/keychain';

const {
  getGenericPasswordForOptions: getPassword,
  resetGenericPasswordForOptions: resetPassword,
  setGenericPasswordForOptions: setPassword,
} = nativeModules.RNKeychainManager;

const CREDENTIALS = { accountId: 'account-1', accessToken: 'access-secret', refreshToken: 'refresh-secret' };

describe('keychain', () => {
  let entries;

  beforeEach(() => {
    entries = new Map();
    getPassword.mockImplementation(async ({ service }) => entries.get(service) ?? false);
    resetPassword.mockImplementation(async ({ service }) => entries.delete(service));
    setPassword.mockImplementation(async ({ service, storage }, username, password) => {
      entries.set(service, { username, password });
      return { service, storage };
    });
  });

  it('should load the saved credentials', async () => {
    await keychain.save(CREDENTIALS);
    expect(await keychain.load()).toEqual(CREDENTIALS);
  });

  it('should load null before the first save', async () => {
    expect(await keychain.load()).toBeNull();
  });

  it('should delete the entry on clear', async () => {
    await keychain.save(CREDENTIALS);
    await keychain.clear();
    expect(entries.size).toBe(0);
  });

  it('should discard the credentials of a previous installation', async () => {
    await keychain.save(CREDENTIALS);
    nativeModules.RNAsyncStorage.legacy_multiGet.mockResolvedValue([]);

    expect(await keychain.load()).toBeNull();
    expect(entries.size).toBe(0);
  });

  it('should load null when the entry cannot be decrypted', async () => {
    await keychain.save(CREDENTIALS);
    getPassword.mockRejectedValue(new Error('Decryption failed'));
    expect(await keychain.load()).toBeNull();
  });

  it('should reject when the library reports a failed save', async () => {
    setPassword.mockResolvedValue(false);
    await expect(keychain.save(CREDENTIALS)).rejects.toThrow('setGenericPassword returned false');
  });

  it('should store the entry for this device only, without a biometric prompt', async () => {
    await keychain.save(CREDENTIALS);
    expect(setPassword.mock.lastCall[0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('should not write tokens to unencrypted storage', async () => {
    await keychain.save(CREDENTIALS);
    expect(JSON.stringify(nativeModules.RNAsyncStorage.legacy_multiSet.mock.calls)).not.toContain('secret');
  });
});
