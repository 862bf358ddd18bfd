import { DeviceEventEmitter } from 'react-native';
import nativeModules from './nativeModules';
import { createPressData, onOpen } from '../../src/device/notificationPresses';

const { getInitialNotification } = nativeModules.NotifeeApiModule;
const EVENT_TYPES = { dismissed: 0, press: 1 };
const SUBJECT = { type: 'order', id: 'order-1' };

describe('onOpen', () => {
  let listener;
  let detail;
  let unsubscribe;

  const emitEvent = (type) => DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });

  async function subscribe() {
    unsubscribe = onOpen(listener);
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    listener = jest.fn();
    detail = { notification: { data: createPressData(SUBJECT) }, pressAction: { id: 'default' } };
    getInitialNotification.mockResolvedValue(null);
  });

  afterEach(() => unsubscribe());

  it('should report the subject of a pressed notification', async () => {
    await subscribe();
    emitEvent(EVENT_TYPES.press);
    expect(listener.mock.calls).toEqual([[SUBJECT]]);
  });

  it('should ignore a dismissal', async () => {
    await subscribe();
    emitEvent(EVENT_TYPES.dismissed);
    expect(listener).not.toHaveBeenCalled();
  });

  it('should report a press that preceded the subscription', async () => {
    emitEvent(EVENT_TYPES.press);
    await subscribe();
    expect(listener.mock.calls).toEqual([[SUBJECT]]);
  });

  it('should report the press that launched the app', async () => {
    getInitialNotification.mockResolvedValue(detail);
    await subscribe();
    expect(listener.mock.calls).toEqual([[SUBJECT]]);
  });

  it('should report a launch once when it also arrives as an event', async () => {
    getInitialNotification.mockResolvedValue(detail);
    await subscribe();
    emitEvent(EVENT_TYPES.press);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('should ignore the initial notification that Android repeats from Recents', async () => {
    getInitialNotification.mockResolvedValue({ notification: detail.notification });
    await subscribe();
    expect(listener).not.toHaveBeenCalled();
  });

  it('should not call a listener after it unsubscribes', async () => {
    const removedListener = jest.fn();
    const removeListener = onOpen(removedListener);
    await subscribe();
    removeListener();
    emitEvent(EVENT_TYPES.press);
    expect(removedListener).not.toHaveBeenCalled();
  });
});
