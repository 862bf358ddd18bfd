import NetInfo from '@react-native-community/netinfo';
import {
  OFFLINE_PROBE_INTERVAL_MS, ONLINE_PROBE_INTERVAL_MS, PROBE_TIMEOUT_MS,
} from '@teeward/rules/device/limits';
import axios from 'axios';
import { AppState } from 'react-native';

// NetInfo only triggers our probe. Its own reachability test defaults to a Google URL, cannot be
// awaited, and on Android is overridden by the system's value.
NetInfo.configure({ reachabilityShouldRun: () => false });

const activeProbes = new Set();

// Any HTTP status counts as reachable: a 5xx is a failed request with Retry, not "Offline".
const isReachable = (url) => axios
  .head(url, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
  .then(() => true, () => false);

function watch(healthUrl, listener) {
  let wasOnline;
  let previousConnection;
  let probeTimer;
  // Incremented to discard the result of a probe that is still in flight.
  let generation = 0;

  function cancelProbes() {
    generation += 1;
    clearTimeout(probeTimer);
  }

  function reportStatus(isOnline) {
    cancelProbes();
    const intervalMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
    probeTimer = setTimeout(runProbe, intervalMs);
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    listener(isOnline);
  }

  const runProbe = async () => {
    cancelProbes();
    const probeGeneration = generation;
    const isOnline = await isReachable(healthUrl);
    if (probeGeneration === generation) reportStatus(isOnline);
    return isOnline;
  };

  const unsubscribeNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    // Android also emits an event for every change of signal strength.
    const connection = `${type}:${isConnected}`;
    if (connection === previousConnection) return;
    previousConnection = connection;
    if (isConnected === false) reportStatus(false);
    else runProbe();
  });
  // A suspended app receives no NetInfo events.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runProbe();
  });
  activeProbes.add(runProbe);

  return () => {
    activeProbes.delete(runProbe);
    appStateSubscription.remove();
    unsubscribeNetInfo();
    cancelProbes();
  };
}

async function check() {
  const results = await Promise.all([...activeProbes].map((runProbe) => runProbe()));
  return results.every(Boolean);
}

export default { watch, check };
