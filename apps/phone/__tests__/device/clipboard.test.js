import nativeModules from './nativeModules';
import clipboard from '../../src/device/clipboard';

describe('clipboard', () => {
  it('should copy text', async () => {
    await clipboard.copy('1Z999AA10123456784');
    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('1Z999AA10123456784');
  });

  it('should paste text', async () => {
    nativeModules.RNCClipboard.getString.mockResolvedValue('482913');
    expect(await clipboard.paste()).toBe('482913');
  });
});
