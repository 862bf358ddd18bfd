import { useQueryClient } from '@tanstack/react-query';
import { SECOND } from '@teeward/rules/time';
import { useThrottledCallback } from 'use-debounce';
import { useSocketEvent } from '../../context/SocketContext';
import { EVENTS_KEY, getEventKey } from '../../services/eventsService';
import useEventReminders from './useEventReminders';

// A large event emits an update for every join, so refetches are throttled.
const MIN_REFETCH_INTERVAL = SECOND;

/** Keeps cached events and scheduled reminders up to date while the user is signed in. */
export default function EventsListener() {
  const queryClient = useQueryClient();
  const refetchEvents = useThrottledCallback(
    () => queryClient.invalidateQueries({ queryKey: EVENTS_KEY }),
    MIN_REFETCH_INTERVAL,
  );

  useSocketEvent('event:updated', ({ event: seatCounts }) => {
    queryClient.setQueryData(getEventKey(seatCounts.id), (event) => (
      event && seatCounts.revision > event.revision ? { ...event, ...seatCounts } : undefined
    ));
    refetchEvents();
  });
  useSocketEvent('notification:new', ({ notification }) => {
    if (notification.subject?.type === 'event') refetchEvents();
  });
  useSocketEvent('payment:updated', ({ payment }) => {
    if (payment.purpose === 'event') refetchEvents();
  });
  useEventReminders();
  return null;
}
