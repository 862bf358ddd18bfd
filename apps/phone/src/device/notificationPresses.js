import notifee, { EventType } from '@notifee/react-native';
import { v4 as uuid } from 'uuid';

const listeners = new Set();
const handledPressIds = new Set();
let pendingPress = null;

/** Returns a notification's `data`: its `subject`, and a `pressId` that deduplicates presses. */
export const createPressData = (subject) => ({
  pressId: uuid(),
  subject: JSON.stringify(subject ?? null),
});

function flushPendingPress() {
  if (!pendingPress || listeners.size === 0) return;
  const subject = JSON.parse(pendingPress.subject);
  pendingPress = null;
  listeners.forEach((listener) => listener(subject));
}

// The press that launches the app can arrive both as an event and as the initial notification.
function handlePress({ data }) {
  if (!data?.pressId || handledPressIds.has(data.pressId)) return;
  handledPressIds.add(data.pressId);
  pendingPress = data;
  flushPendingPress();
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

// A press can precede the first render, so both handlers register when the bundle loads.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export function onOpen(listener) {
  listeners.add(listener);
  flushPendingPress();
  notifee.getInitialNotification().then((initial) => {
    // Reopened from Recents, Android repeats the initial notification without `pressAction`.
    if (initial?.pressAction) handlePress(initial.notification);
  });
  return () => { listeners.delete(listener); };
}
