import { REMINDERS_BEFORE_START } from '@teeward/rules/events/limits';
import { before } from '@teeward/rules/time';
import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';
import useApiQuery from '../../hooks/useApiQuery';
import { getNotificationSwitches, NOTIFICATION_KEYS } from '../../services/notificationsService';
import { formatTimeAndVenue } from './eventText';
import useUpcomingEvents from './useUpcomingEvents';

const ID_PREFIX = 'event-reminder:';

const buildReminders = (events) => events
  .filter(({ myState }) => myState === 'going' || myState === 'hosting')
  .flatMap((event) => REMINDERS_BEFORE_START.map((leadTimeMs) => ({
    id: `${ID_PREFIX}${event.id}:${leadTimeMs}`,
    title: `Coming up: ${event.title}`,
    body: formatTimeAndVenue(event),
    subject: { type: 'event', id: event.id },
    at: before(event.startsAt, leadTimeMs),
  })))
  .filter(({ at }) => at > Date.now());

/** Keeps the device's scheduled reminders equal to those of the user's upcoming events. */
export default function useEventReminders() {
  const { notifications } = useDevice();
  const events = useUpcomingEvents();
  const isEnabled = useApiQuery(NOTIFICATION_KEYS.switches, getNotificationSwitches).data?.reminder;

  useEffect(() => {
    if (!events || isEnabled === undefined) return undefined;
    const reminders = isEnabled ? buildReminders(events) : [];
    let isSuperseded = false;

    const syncReminders = async () => {
      const isAllowed = reminders.length > 0 && await notifications.requestPermission();
      const obsoleteIds = (await notifications.getScheduledIds())
        .filter((id) => id.startsWith(ID_PREFIX))
        .filter((id) => !reminders.some((reminder) => reminder.id === id));
      if (isSuperseded) return;
      obsoleteIds.forEach((id) => notifications.cancel(id));
      // Scheduling an existing `id` replaces its time and text.
      if (isAllowed) reminders.forEach((reminder) => notifications.schedule(reminder));
    };

    syncReminders();
    return () => { isSuperseded = true; };
  }, [events, isEnabled, notifications]);
}
