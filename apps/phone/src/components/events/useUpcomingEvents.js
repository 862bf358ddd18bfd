import useApiQuery from '../../hooks/useApiQuery';
import { EVENTS_KEY, listOwnEvents } from '../../services/eventsService';

// iOS keeps 64 scheduled notifications per app, and each event has two reminders.
const MAX_EVENTS = 25;

/** Returns the user's soonest events in any state, or undefined until they have loaded. */
export default function useUpcomingEvents() {
  const fetchEvents = async (api) => (await listOwnEvents(api, { limit: MAX_EVENTS })).events;
  return useApiQuery([...EVENTS_KEY, 'upcoming'], fetchEvents).data;
}

/** Returns the number of invitations and join requests that the user has not answered. */
export function useUnansweredCount() {
  return (useUpcomingEvents() ?? [])
    .reduce((count, event) => count + (event.myState === 'invited' ? 1 : event.requestCount), 0);
}
