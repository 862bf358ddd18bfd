import { Platform } from 'react-native';
import nativeModules from './nativeModules';
import photoPicker from '../../src/device/photoPicker';

const { request } = nativeModules.RNPermissions;
const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
const ASSET = { uri: 'file:///cache/driver', type: 'image/jpeg' };

const setResponse = (launchPicker, response) => {
  launchPicker.mockImplementation((_options, callback) => callback(response));
};

describe('photoPicker.pick', () => {
  it('should return a camera photo as a FormData file', async () => {
    request.mockResolvedValue('granted');
    setResponse(launchCamera, { assets: [ASSET] });
    expect(await photoPicker.pick({ source: 'camera' })).toEqual({
      status: 'picked',
      photos: [{ uri: ASSET.uri, file: { uri: ASSET.uri, name: 'photo.jpeg', type: 'image/jpeg' } }],
    });
  });

  it('should require camera permission only on iOS', async () => {
    request.mockResolvedValue('blocked');
    setResponse(launchCamera, { assets: [ASSET] });
    const { status } = await photoPicker.pick({ source: 'camera' });
    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
  });

  it('should open the library without requesting a permission', async () => {
    setResponse(launchImageLibrary, { assets: [ASSET] });
    await photoPicker.pick({ source: 'library' });
    expect(request).not.toHaveBeenCalled();
  });

  it('should pass the options that downscale and convert HEIC', async () => {
    setResponse(launchImageLibrary, { assets: [ASSET] });
    await photoPicker.pick({ source: 'library' });
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      maxWidth: 1600, maxHeight: 1600, quality: 0.9, assetRepresentationMode: 'compatible',
    });
  });

  it.each([
    ['image/heic', 'image/jpeg'],
    ['image/jpg', 'image/jpeg'],
    [undefined, 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('should upload the asset type %s as %s', async (type, expectedType) => {
    setResponse(launchImageLibrary, { assets: [{ ...ASSET, type }] });
    const { photos } = await photoPicker.pick({ source: 'library' });
    expect(photos[0].file.type).toBe(expectedType);
  });

  it('should drop the photos beyond the limit', async () => {
    setResponse(launchImageLibrary, { assets: [ASSET, ASSET, ASSET] });
    const { photos } = await photoPicker.pick({ source: 'library', limit: 2 });
    expect(photos).toHaveLength(2);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('should map the response %j to %s', async (response, expectedStatus) => {
    setResponse(launchImageLibrary, response);
    expect(await photoPicker.pick({ source: 'library' })).toEqual({ status: expectedStatus });
  });
});
