import nativeModules from './nativeModules';
import storage from '../../src/device/storage';

describe('storage', () => {
  it('should return a stored value', async () => {
    await storage.setItem('draft', 'Need a fourth');
    expect(await storage.getItem('draft')).toBe('Need a fourth');
  });

  it('should return null for a removed key', async () => {
    await storage.setItem('draft', 'Need a fourth');
    await storage.removeItem('draft');
    expect(await storage.getItem('draft')).toBeNull();
  });

  it('should reject when a write fails', async () => {
    nativeModules.RNAsyncStorage.legacy_multiSet.mockRejectedValue(new Error('disk is full'));
    await expect(storage.setItem('draft', 'Need a fourth')).rejects.toThrow('disk is full');
  });
});
