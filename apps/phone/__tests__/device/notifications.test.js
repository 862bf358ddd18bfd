import { Platform } from 'react-native';
import nativeModules from './nativeModules';
import notifications from '../../src/device/notifications';

const { NotifeeApiModule: notifee } = nativeModules;
const CONTENT = {
  id: 'reminder-1', title: 'Tee time at 7:40', body: 'Saguaro Links', subject: { type: 'event', id: 'event-1' },
};
const FUTURE_DATE = new Date('2100-01-01T00:00:00Z');

describe('notifications', () => {
  beforeEach(() => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  });

  it('should not request a permission that is already granted', async () => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    expect(await notifications.requestPermission()).toBe(true);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('should share one prompt between concurrent permission requests', async () => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus: 1 });
    const requests = [notifications.requestPermission(), notifications.requestPermission()];
    expect(await Promise.all(requests)).toEqual([true, true]);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([['AUTHORIZED', true, 1], ['DENIED', false, 0]])('should map the prompt result %s to %s', async (_name, expected, authorizationStatus) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await notifications.requestPermission()).toBe(expected);
  });

  it.each([['NOT_DETERMINED', false, -1], ['PROVISIONAL', true, 2]])('should map the setting %s to %s without prompting', async (_name, expected, authorizationStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    expect(await notifications.isAllowed()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('should display a notification with the platform\'s options', async () => {
    await notifications.show(CONTENT);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'reminder-1',
      title: 'Tee time at 7:40',
      [Platform.OS]: Platform.select({
        ios: { sound: 'default' },
        android: { channelId: 'updates', smallIcon: 'ic_notification', pressAction: { launchActivity: 'default' } },
      }),
    });
  });

  it('should display markup in a message literally', async () => {
    await notifications.show({ ...CONTENT, body: '<b>Pitch & putt' });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(Platform.select({
      ios: '<b>Pitch & putt',
      android: '&lt;b&gt;Pitch &amp; putt',
    }));
  });

  it('should accept a null body and subject', async () => {
    await notifications.show({ ...CONTENT, body: null, subject: null });
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('should schedule an inexact alarm that fires in Doze mode', async () => {
    const SET_AND_ALLOW_WHILE_IDLE = 1;
    await notifications.schedule({ ...CONTENT, at: FUTURE_DATE });
    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: FUTURE_DATE.getTime(),
      alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('should not schedule a time in the past', async () => {
    await notifications.schedule({ ...CONTENT, at: new Date('2020-01-01T00:00:00Z') });
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('should list the scheduled ids', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['reminder-1']);
    expect(await notifications.getScheduledIds()).toEqual(['reminder-1']);
  });

  it('should cancel a notification by id', async () => {
    await notifications.cancel('reminder-1');
    const cancelledIds = Platform.OS === 'ios'
      ? notifee.cancelNotification.mock.lastCall
      : notifee.cancelAllNotificationsWithIds.mock.lastCall[0];
    expect(cancelledIds).toEqual(['reminder-1']);
  });

  it('should cancel all notifications', async () => {
    await notifications.cancelAll();
    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});
