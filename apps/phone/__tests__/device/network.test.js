import axios from 'axios';
import { AppState, DeviceEventEmitter } from 'react-native';
import './nativeModules';
import network from '../../src/device/network';

const HEALTH_URL = 'https://api.teeward.example/health';
const WIFI = { type: 'wifi', isConnected: true };
const DISCONNECTED = { type: 'none', isConnected: false };

async function emitConnection(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

describe('network', () => {
  let adapter;
  let statuses;
  let unsubscribe;

  beforeEach(async () => {
    jest.useFakeTimers();
    adapter = jest.fn().mockResolvedValue({ status: 200 });
    axios.defaults.adapter = adapter;
    global.fetch = jest.fn();
    statuses = [];
    await emitConnection(WIFI);
    unsubscribe = network.watch(HEALTH_URL, (isOnline) => statuses.push(isOnline));
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => unsubscribe());

  it('should report online when the API responds', () => {
    expect(statuses).toEqual([true]);
  });

  it('should send no request except to the health URL', () => {
    expect(adapter.mock.calls.map(([request]) => request.url)).toEqual([HEALTH_URL]);
    expect(global.fetch).not.toHaveBeenCalled();
  });

  it('should report offline as soon as the connection drops', async () => {
    await emitConnection(DISCONNECTED);
    expect(statuses).toEqual([true, false]);
  });

  it('should report offline within a minute when the API is unreachable', async () => {
    adapter.mockRejectedValue(new Error('Network Error'));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(statuses).toEqual([true, false]);
  });

  it('should probe again five seconds after going offline', async () => {
    await emitConnection(DISCONNECTED);
    await jest.advanceTimersByTimeAsync(5000);
    expect(statuses).toEqual([true, false, true]);
  });

  it('should not report an unchanged status', async () => {
    await network.check();
    expect(statuses).toEqual([true]);
  });

  it('should resolve check to the result of a new probe', async () => {
    adapter.mockRejectedValue(new Error('Network Error'));
    expect(await network.check()).toBe(false);
  });

  it('should probe when the app returns to the foreground', async () => {
    adapter.mockRejectedValue(new Error('Network Error'));
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(statuses).toEqual([true, false]);
  });

  it('should not probe on a change of signal strength', async () => {
    await emitConnection({ ...WIFI, details: { strength: 40 } });
    expect(adapter).toHaveBeenCalledTimes(1);
  });

  it('should discard a probe that fails after a newer one succeeded', async () => {
    adapter.mockReturnValueOnce(new Promise((_resolve, reject) => {
      setTimeout(() => reject(new Error('timeout')), 10_000);
    }));
    network.check();
    await emitConnection({ type: 'cellular', isConnected: true });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(statuses).toEqual([true]);
  });

  it('should stop probing after unsubscribe', async () => {
    unsubscribe();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(adapter).toHaveBeenCalledTimes(1);
  });
});
