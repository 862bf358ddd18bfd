import appearance from './appearance';
import clipboard from './clipboard';
import datePicker from './datePicker';
import haptics from './haptics';
import keychain from './keychain';
import links from './links';
import location from './location';
import network from './network';
import notifications from './notifications';
import photoPicker from './photoPicker';
import share from './share';
import storage from './storage';

/** The platform interface. Every value of the `<App device>` prop implements this contract. */
export default {
  /** `setColorScheme('system' | 'light' | 'dark')` themes native dialogs and system bars. */
  appearance,

  /** `copy(text)`; `paste()` resolves to a string. */
  clipboard,

  /**
   * `{ isDialog, Picker }`. `Picker` takes `{ mode: 'date' | 'time', value, min?, label, dark,
   * onChange(value), onDismiss() }`. `value` and `min` are 'YYYY-MM-DD' or 'HH:mm' strings.
   * If `isDialog`, mount `Picker` alone and unmount it on the first `onChange` or `onDismiss`.
   * Otherwise render it in a sheet with a Done button: it calls `onChange` on every change.
   */
  datePicker,

  /** `playTap()`, `playSuccess()`, `playWarning()`. */
  haptics,

  /**
   * `save({ accountId, accessToken, refreshToken })`; `clear()`; `load()` resolves to the saved
   * object, or to null if there is none, it is unreadable or the app was reinstalled.
   */
  keychain,

  /** `open(url)` and `openMaps(query)` reject if no app handles the URL; `openSettings()`. */
  links,

  /**
   * `getCurrentPosition()` requests permission if necessary, and resolves to
   * `{ status: 'granted', lat, lng }` or `{ status: 'denied' | 'unavailable' }`.
   */
  location,

  /**
   * Online means that the API responds. `watch(healthUrl, listener)` calls `listener(isOnline)`
   * with the first result and with each change, and returns an unsubscribe function. `check()`
   * probes the watched URL immediately and resolves to `isOnline`.
   */
  network,

  /**
   * `requestPermission()` and `isAllowed()`, which never prompts, resolve to a boolean.
   * `show({ id, title, body, subject })`; `schedule({ id, title, body, subject, at })`, which
   * ignores an `at` in the past; `getScheduledIds()`; `cancel(id)`; `cancelAll()`. An `id` is a
   * string. `onOpen(listener)` returns an unsubscribe function and calls `listener(subject)` once
   * per press, including the press that launched the app. `subject` is `{ type, id }` or null.
   */
  notifications,

  /**
   * `pick({ source: 'library' | 'camera', limit })` resolves to `{ status: 'picked', photos }` or
   * `{ status: 'cancelled' | 'denied' | 'unavailable' }`. A photo is `{ uri, file }`, downscaled
   * and never HEIC; `file` is a value for `FormData.append`.
   */
  photoPicker,

  /**
   * `shareText(text)`; `shareFile({ name, mimeType, text })`, encoded as UTF-8.
   * Both also resolve when the user cancels.
   */
  share,

  /** `getItem(key)`, `setItem(key, value)`, `removeItem(key)`. `keychain` stores one key here. */
  storage,
};
