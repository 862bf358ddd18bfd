import { Linking, Platform } from 'react-native';
import links from '../../src/device/links';

describe('links', () => {
  it('should open the platform\'s maps app with an encoded query', async () => {
    await links.openMaps('Pitch & Putt, Málaga');
    expect(Linking.openURL).toHaveBeenLastCalledWith(Platform.select({
      ios: 'https://maps.apple.com/?q=Pitch%20%26%20Putt%2C%20M%C3%A1laga',
      android: 'geo:0,0?q=Pitch%20%26%20Putt%2C%20M%C3%A1laga',
    }));
  });

  it('should reject when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));
    await expect(links.open('mailto:help@teeward.example')).rejects.toThrow('Could not open URL');
  });

  it('should open the app\'s system settings', async () => {
    await links.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
