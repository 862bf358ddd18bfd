import { focusManager } from '@tanstack/react-query';
import timekeeper from 'timekeeper';
import { CLOCK_OFFSET_KEY } from './storageKeys';

const OFFSET_HEADER = 'dev-clock-offset-ms';

const readOffsetMs = () => Number(localStorage.getItem(CLOCK_OFFSET_KEY));

const applyStoredOffset = () => {
  timekeeper.reset();
  if (readOffsetMs() > 0) timekeeper.travel(Date.now() + readOffsetMs());
};

/**
 * Shifts `Date` by the dev API's clock offset, so that countdowns and relative dates agree with the
 * server's deadlines. The offset comes from each response of `http` and from the dev panel.
 */
export default function followServerClock(http) {
  applyStoredOffset();

  http.interceptors.response.use((response) => {
    const offsetMs = response.headers[OFFSET_HEADER];
    if (offsetMs && Number(offsetMs) !== readOffsetMs()) {
      localStorage.setItem(CLOCK_OFFSET_KEY, offsetMs);
      applyStoredOffset();
    }
    return response;
  });

  window.addEventListener('storage', ({ key }) => {
    if (key !== CLOCK_OFFSET_KEY) return;
    applyStoredOffset();
    // Simulates a return to the foreground, which refetches the visible queries.
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
