import { getJson, postJson } from './devApi.js';
import { formatDateTime, setText } from './dom.js';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;

const formatOffset = (minutes) => [
  [Math.floor(minutes / MINUTES_PER_DAY), 'd'],
  [Math.floor((minutes % MINUTES_PER_DAY) / 60), 'h'],
  [Math.ceil(minutes % 60), 'min'],
].filter(([count]) => count > 0).flat().join(' ');

const showClock = ({ now, offsetMinutes }) => {
  setText('clock-time', formatDateTime(now));
  setText('clock-offset', offsetMinutes > 0 ? `${formatOffset(offsetMinutes)} ahead` : '');
  // The app's frame receives a `storage` event when this value changes.
  const offsetMs = Math.round(offsetMinutes * MS_PER_MINUTE);
  localStorage.setItem(document.body.dataset.clockOffsetKey, offsetMs);
};

export const refreshClock = async () => showClock(await getJson('/dev/clock'));

export const advanceClock = async (advanceMinutes) => showClock(await postJson('/dev/clock', { advanceMinutes }));
