import { useMemo } from 'react';
import useCachedState from '../../hooks/useCachedState';

/**
 * The account's unacknowledged messages, oldest first, persisted across restarts. An entry is a
 * `message:send` payload, plus a picked `photo` to upload and an `error` after a failed attempt.
 * An entry without `error` is queued; `useOutboxSender` sends it.
 */
export default function useOutbox() {
  const [entries, setEntries] = useCachedState('outbox', [], { persist: 'never' });

  const actions = useMemo(() => {
    const updateEntries = (predicate, changes) => setEntries((previous) => (
      previous.map((entry) => (predicate(entry) ? { ...entry, ...changes } : entry))
    ));
    // Timed-out entries are always requeued together, which preserves their order.
    const retryEntries = (id) => (
      updateEntries((entry) => entry.id === id || entry.error?.retryable, { error: null })
    );
    return {
      updateEntries,
      retryEntries,
      addEntry: (entry) => {
        retryEntries();
        setEntries((previous) => [...previous, entry]);
      },
      restoreEntries: (storedEntries) => {
        setEntries((previous) => [...storedEntries, ...previous]);
        retryEntries();
      },
      removeEntry: (id) => setEntries((previous) => previous.filter((entry) => entry.id !== id)),
    };
  }, [setEntries]);

  return { entries, ...actions };
}
