import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { OUTBOX_KEY } from '../../services/cache';
import useOutbox from './useOutbox';

/**
 * Restores the outbox on mount and stores it after every change. It has its own storage key
 * because the query cache is written with a delay and is discarded by an app update.
 */
export default function useOutboxStorage() {
  const { storage } = useDevice();
  const { entries, restoreEntries } = useOutbox();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    storage.getItem(OUTBOX_KEY).then((json) => {
      restoreEntries(JSON.parse(json) ?? []);
      setIsRestored(true);
    });
  }, [restoreEntries, storage]);

  useEffect(() => {
    if (isRestored) storage.setItem(OUTBOX_KEY, JSON.stringify(entries));
  }, [entries, isRestored, storage]);
}
