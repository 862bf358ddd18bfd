import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { DAY, SECOND } from '@teeward/rules/time';
import { version } from '../../package.json';

export const CACHE_KEY = 'teeward.cache';

const CACHE_LIFETIME = 14 * DAY;
// AsyncStorage on Android cannot read a value over about 2 MB, so the persisted cache is capped.
const MAX_PERSISTED_QUERIES = 60;
const MAX_PERSISTED_PAGES = 2;

export const createQueryClient = () => new QueryClient({
  defaultOptions: {
    queries: {
      // Garbage collection would also drop the query from the offline cache.
      gcTime: Infinity,
      staleTime: 5 * SECOND,
      retry: (failures, error) => error.retryable && failures < 1,
    },
    // Mutations fail immediately when offline instead of being queued for later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const truncatePages = (query) => {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pages) return query;
  const data = {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
};

// A query whose refetch failed still has usable data for the next launch.
const clearErrorState = (query) => ({
  ...query,
  state: {
    ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true,
  },
});

const getPriority = ({ meta, state }) => (meta?.persist === 'always' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt);

const serializeClient = ({ clientState, ...client }) => {
  const queries = [...clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(truncatePages)
    .map(clearErrorState);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
};

/** A query's `meta.persist` can be 'always' (a tab's default list) or 'never' (a search). */
export const createPersistOptions = (storage, session, accountId) => ({
  maxAge: CACHE_LIFETIME,
  buster: `${version}:${accountId}`,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== 'never',
  },
  persister: createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: serializeClient,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so the last write can run after this account has signed out.
      setItem: async (key, value) => {
        if (accountId && session.getCredentials()?.accountId === accountId) {
          await storage.setItem(key, value);
        }
      },
    },
  }),
});
