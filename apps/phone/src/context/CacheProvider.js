import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  CACHE_KEY, createQueryClient, createPersistOptions, OUTBOX_KEY,
} from '../services/cache';
import { useAuth } from './AuthContext';
import { useDevice } from './DeviceContext';
import { useServer } from './ServerContext';

/** Provides one account's query cache, persisted to device storage for offline use. */
export default function CacheProvider({ children }) {
  const { network, notifications, storage } = useDevice();
  const { accountId, session } = useAuth();
  const server = useServer();
  const [client] = useState(createQueryClient);
  const [options] = useState(() => createPersistOptions(storage, session, accountId));

  useEffect(() => (
    network.watch(`${server.url}/health`, (online) => onlineManager.setOnline(online))
  ), [network, server]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  // Stops the timers of pending mutations. Clearing the queries too would persist an empty cache.
  useEffect(() => () => client.getMutationCache().clear(), [client]);

  useEffect(() => {
    if (accountId) return;
    storage.removeItem(CACHE_KEY);
    storage.removeItem(OUTBOX_KEY);
    notifications.cancelAll();
  }, [accountId, notifications, storage]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={options}>
      {children}
    </PersistQueryClientProvider>
  );
}
