import { REMINDERS_BEFORE_START } from '@teeward/rules/events/limits';
import { isHostOrGoing } from '@teeward/rules/events/viewerEvent';
import { before } from '@teeward/rules/time';
import { useEffect, useMemo } from 'react';
import { useDevice } from '../../context/DeviceContext';
import useApiQuery from '../../hooks/useApiQuery';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import { getNotificationSwitches, NOTIFICATION_SWITCHES_KEY } from '../../services/notificationsService';
import { formatTimeAndVenue } from '../../utils/venueTime';
import useUpcomingEvents from './useUpcomingEvents';

const ID_PREFIX = 'event-reminder:';

const buildReminders = (events) => events
  .filter(isHostOrGoing)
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
  const { data: switches } = useApiQuery(NOTIFICATION_SWITCHES_KEY, getNotificationSwitches);
  const isEnabled = switches?.reminder;
  const isAllowed = useNotificationPermission().data;

  const reminders = useMemo(() => {
    if (!events || isEnabled === undefined) return null;
    return isEnabled ? buildReminders(events) : [];
  }, [events, isEnabled]);

  useEffect(() => {
    if (!reminders) return undefined;
    let isSuperseded = false;
    notifications.getScheduledIds().then((scheduledIds) => {
      if (isSuperseded) return;
      const expectedIds = reminders.map(({ id }) => id);
      scheduledIds
        .filter((id) => id.startsWith(ID_PREFIX) && !expectedIds.includes(id))
        .forEach((id) => notifications.cancel(id));
      // Scheduling an existing `id` replaces its time and text.
      if (isAllowed) reminders.forEach((reminder) => notifications.schedule(reminder));
    });
    return () => { isSuperseded = true; };
  }, [isAllowed, notifications, reminders]);
}
