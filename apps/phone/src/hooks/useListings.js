import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { getListing, listListings, listOwnListings } from '../services/listingsService';
import useApiMutation from './useApiMutation';
import useApiQuery from './useApiQuery';
import useOnline from './useOnline';
import usePagedQuery, { findCachedRow } from './usePagedQuery';

const DETAIL_KEY = ['listings', 'detail'];

const findListingRow = (queryClient, id) => (
  findCachedRow(queryClient, ['listings'], 'listings', id)
  ?? queryClient.getQueriesData({ queryKey: DETAIL_KEY })
    .flatMap(([, listing]) => listing?.otherListings ?? [])
    .find((row) => row.id === id)
);

const getPersistence = (params) => {
  if (params.q) return 'never';
  return Object.keys(params).length === 0 ? 'always' : undefined;
};

/** `filters` are the query parameters of `GET /listings`; null values are omitted. */
export function useListingsQuery(filters) {
  const params = Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== null));
  return usePagedQuery(['listings', 'list', params], 'listings', (api, cursor) => listListings(api, { ...params, cursor }), {
    // Offline, the previous rows would stay on screen as if they matched the new filters.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    meta: { persist: getPersistence(params) },
  });
}

export function useOwnListingsQuery(status) {
  return usePagedQuery(['listings', 'mine', status], 'listings', (api, cursor) => listOwnListings(api, { status, cursor }));
}

/** With `allowsPlaceholder`, `data` is a cached list row until the full listing has loaded. */
export function useListingQuery(id, { allowsPlaceholder = false } = {}) {
  const queryClient = useQueryClient();
  return useApiQuery([...DETAIL_KEY, id], (api) => getListing(api, id), {
    enabled: Boolean(id),
    placeholderData: allowsPlaceholder ? () => findListingRow(queryClient, id) : undefined,
  });
}

/**
 * A mutation whose request resolves to a listing. After a stock conflict it sets the current stock
 * as `previousQuantity` in `form`, so that the seller can review the error and save again.
 */
export function useListingMutation(sendRequest, { form, onSuccess }) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    form,
    invalidates: [['listings']],
    onSuccess: (listing) => {
      queryClient.setQueryData([...DETAIL_KEY, listing.id], listing);
      onSuccess(listing);
    },
    onError: ({ body }) => {
      if (body.quantity !== undefined) form.setValue('previousQuantity', body.quantity);
    },
  });
}
