import { Platform } from 'react-native';
import nativeModules from './nativeModules';
import share from '../../src/device/share';

const { open } = nativeModules.RNShare;
const CSV_FILE = { name: 'roster.csv', mimeType: 'text/csv; charset=utf-8', text: 'Zoë,€95,🏌' };

describe('share', () => {
  beforeEach(() => { open.mockResolvedValue({ success: true, message: 'OK' }); });

  it('should share text as the message', async () => {
    await share.shareText('Need a fourth');
    expect(open.mock.lastCall[0].message).toBe('Need a fourth');
  });

  it('should resolve when the user cancels', async () => {
    open.mockResolvedValue({ success: false, message: 'CANCELED' });
    await expect(share.shareText('Need a fourth')).resolves.toBeUndefined();
  });

  it('should reject when the share sheet cannot open', async () => {
    open.mockRejectedValue(new Error('not_available'));
    await expect(share.shareFile(CSV_FILE)).rejects.toThrow('not_available');
  });

  it('should encode a file as a UTF-8 data URL', async () => {
    await share.shareFile(CSV_FILE);
    expect(open.mock.lastCall[0].urls).toEqual([`data:text/csv;base64,${Buffer.from(CSV_FILE.text).toString('base64')}`]);
  });

  it('should replace the characters that a filename cannot contain', async () => {
    await share.shareFile({ ...CSV_FILE, name: 'Sat 8/5: skins?.csv' });
    expect(open.mock.lastCall[0].filenames).toEqual(['Sat 8-5- skins-.csv']);
  });

  it('should share a calendar file in the form that the platform opens', async () => {
    await share.shareFile({ name: 'round.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' });
    expect(open.mock.lastCall[0]).toMatchObject(Platform.select({
      ios: { filenames: ['round.ics'] },
      android: { filename: 'round', showAppsToView: true, useInternalStorage: true },
    }));
  });
});
