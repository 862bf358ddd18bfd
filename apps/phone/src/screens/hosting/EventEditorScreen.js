import EventForm from '../../components/hosting/EventForm';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import useApiQuery from '../../hooks/useApiQuery';
import { getEvent } from '../../services/eventsService';
import { getRepeatDraft } from '../../services/hostingService';

// The form reads its initial values once, so they must not come from a stale cache entry.
const UNCACHED = { gcTime: 0, meta: { persist: 'never' } };

function EditForm({ eventId }) {
  const query = useApiQuery(['eventEditor', 'edit', eventId], (api) => getEvent(api, eventId), UNCACHED);
  return <QueryBoundary query={query}>{(event) => <EventForm event={event} />}</QueryBoundary>;
}

function RepeatForm({ eventId }) {
  const query = useApiQuery(['eventEditor', 'repeat', eventId], (api) => getRepeatDraft(api, eventId), UNCACHED);
  return (
    <QueryBoundary query={query}>
      {({ draft, players }) => <EventForm draft={draft} previousPlayers={players} />}
    </QueryBoundary>
  );
}

/** Route params: none to create, `id` to edit, or `repeatId` to host an event again. */
export default function EventEditorScreen({ route }) {
  const { id, repeatId } = route.params ?? {};
  if (id) return <Screen isModal title="Edit event"><EditForm eventId={id} /></Screen>;
  if (repeatId) return <Screen isModal title="Host again"><RepeatForm eventId={repeatId} /></Screen>;
  return <Screen isModal title="New event"><EventForm /></Screen>;
}
