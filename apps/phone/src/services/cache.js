import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import { DAY, SECOND } from '@teeward/rules/time';
import { version } from '../../package.json';
import RevalidatingQueryClient from './RevalidatingQueryClient';

export const CACHE_KEY = 'teeward.cache';
export const OUTBOX_KEY = 'teeward.outbox';
export const STATE_KEY_PREFIX = 'state';

const CACHE_LIFETIME = 14 * DAY;
// AsyncStorage on Android cannot read a value over about 2 MB, so the persisted cache is capped.
const MAX_PERSISTED_QUERIES = 80;
const MAX_PERSISTED_PAGES = 2;

export const createQueryClient = () => new RevalidatingQueryClient({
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

/** Queries of one kind differ only in the last key segment, which is an id or a set of filters. */
const getQueryKind = ({ queryKey }) => hashKey(queryKey.slice(0, Math.max(1, queryKey.length - 1)));

/**
 * Sorts 'always' queries first, then the newest of each kind, then the second newest, and so on.
 * Browsing many listings therefore evicts older listings, and not the orders or Saturday's event.
 */
const sortByPriority = (queries) => {
  const countsByKind = new Map();
  const getRank = (query) => {
    if (query.meta?.persist === 'always') return 0;
    const kind = getQueryKind(query);
    countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
    return countsByKind.get(kind);
  };
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({ query, rank: getRank(query) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ query }) => query);
};

/** Removes the responses that no screen is showing. Drafts and other cached state remain. */
export const removeInactiveResponses = (queryClient) => queryClient.removeQueries({
  type: 'inactive', predicate: ({ queryKey }) => queryKey[0] !== STATE_KEY_PREFIX,
});

const listContents = (queries) => queries.flatMap(({ queryHash, state: { data } }) => (
  [queryHash, ...(data?.pages ?? [data])]
));

const areIdentical = (first, second) => (
  first.length === second.length && first.every((item, index) => item === second[index])
);

/**
 * Every cache event triggers a save, including searches and later pages, which are not persisted.
 * The serializer returns its previous JSON unless the persisted data has changed.
 */
const createSerializer = () => {
  let previous;
  return ({ clientState, ...client }) => {
    const queries = sortByPriority(clientState.queries)
      .slice(0, MAX_PERSISTED_QUERIES)
      .map(truncatePages)
      .map(clearErrorState);
    const contents = listContents(queries);
    if (!previous || !areIdentical(contents, previous.contents)) {
      const json = JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
      previous = { contents, json };
    }
    return previous.json;
  };
};

const createAccountStorage = (storage, session, accountId) => {
  let storedValue;
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem: async (key, value) => {
      // Writes are throttled, so the last write can run after this account has signed out.
      const isSignedIn = accountId && session.getCredentials()?.accountId === accountId;
      if (!isSignedIn || value === storedValue) return;
      await storage.setItem(key, value);
      storedValue = value;
    },
  };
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
    serialize: createSerializer(),
    storage: createAccountStorage(storage, session, accountId),
  }),
});
