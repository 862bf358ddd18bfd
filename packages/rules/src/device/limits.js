import { MINUTE, SECOND } from '../time.js';

export const PROBE_TIMEOUT_MS = 10 * SECOND;
export const ONLINE_PROBE_INTERVAL_MS = MINUTE;
export const OFFLINE_PROBE_INTERVAL_MS = 5 * SECOND;

export const POSITION_TIMEOUT_MS = 15 * SECOND;
export const POSITION_MAX_AGE_MS = 10 * MINUTE;
