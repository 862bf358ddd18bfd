import notifee, {
  AlarmType, AndroidImportance, AuthorizationStatus, TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createPressData, onOpen } from './notificationPresses';

const UPDATES_CHANNEL = { id: 'updates', name: 'Messages and updates' };
const REMINDERS_CHANNEL = { id: 'reminders', name: 'Reminders before you play' };

const HTML_ESCAPES = {
  '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>',
};

// notifee parses `title` and `body` as HTML on Android.
const escapeText = (text) => (
  Platform.OS === 'android' ? text.replace(/[&<>\n]/g, (character) => HTML_ESCAPES[character]) : text
);

const isAuthorized = (settings) => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const isAllowed = async () => isAuthorized(await notifee.getNotificationSettings());

let pendingPermissionRequest = null;

// On Android, notifee requests the permission even if it is granted, and keeps only the newest
// caller's callback, so the earlier of two concurrent requests would never resolve.
async function requestPermission() {
  if (await isAllowed()) return true;
  pendingPermissionRequest ??= notifee.requestPermission()
    .finally(() => { pendingPermissionRequest = null; });
  return isAuthorized(await pendingPermissionRequest);
}

async function buildNotification({
  id, title, body, subject,
}, channel) {
  const channelId = await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body ?? ''),
    data: createPressData(subject),
    ios: { sound: 'default' },
    // Without `pressAction`, a press does not open the app.
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
}

async function show(content) {
  await notifee.displayNotification(await buildNotification(content, UPDATES_CHANNEL));
}

async function schedule({ at, ...content }) {
  const notification = await buildNotification(content, REMINDERS_CHANNEL);
  const timestamp = new Date(at).getTime();
  // notifee throws on a timestamp in the past.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // Fires in Doze mode and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

export default {
  requestPermission,
  isAllowed,
  show,
  schedule,
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onOpen,
};
