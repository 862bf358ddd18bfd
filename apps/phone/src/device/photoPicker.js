import { PHOTO_EDGE_PX } from '@teeward/rules/photos';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS } from 'react-native-permissions';
import requestPermission from './requestPermission';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_EDGE_PX,
  maxHeight: PHOTO_EDGE_PX,
  // A `quality` below 1 makes both platforms re-encode, which converts HEIC to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

// For a converted JPEG, `type` is still "image/heic" on Android and is "image/jpg" on iOS.
function toPhoto({ uri, type }) {
  const format = /png|gif/.exec(type)?.[0] ?? 'jpeg';
  return { uri, file: { uri, name: `photo.${format}`, type: `image/${format}` } };
}

async function runPicker(launchPicker, limit) {
  const response = await launchPicker({ ...PICKER_OPTIONS, selectionLimit: limit });
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  if (response.errorCode) return { status: 'unavailable' };
  // The file chooser of older Android versions ignores `selectionLimit`.
  return { status: 'picked', photos: response.assets.slice(0, limit).map(toPhoto) };
}

async function pick({ source, limit = 1 }) {
  if (source === 'library') return runPicker(launchImageLibrary, limit);

  // Without camera permission, iOS opens a black viewfinder and the library reports no error.
  const status = await requestPermission({ ios: PERMISSIONS.IOS.CAMERA });
  return status === 'granted' ? runPicker(launchCamera, 1) : { status };
}

export default { pick };
