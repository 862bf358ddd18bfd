import { Platform } from 'react-native';
import Share from 'react-native-share';

const INVALID_FILENAME_CHARACTERS = /[\\/:*?"<>|\n]/g;

function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false });
}

const shareText = (text) => openShareSheet({ message: text });

function shareFile({ name, mimeType, text }) {
  const [type] = mimeType.split(';');
  const url = `data:${type};base64,${encodeBase64(text)}`;
  const filename = name.replace(INVALID_FILENAME_CHARACTERS, '-');

  // Android calendar apps handle ACTION_VIEW, not ACTION_SEND. The library lists such apps only
  // for a single `url`, and then appends the extension to `filename` itself.
  const attachment = Platform.OS === 'android' && type === 'text/calendar'
    ? { url, filename: filename.replace(/\.ics$/, ''), showAppsToView: true }
    : { urls: [url], filenames: [filename] };

  // The library's FileProvider does not cover its default directory, the external cache.
  return openShareSheet({ ...attachment, type, useInternalStorage: true });
}

export default { shareText, shareFile };
