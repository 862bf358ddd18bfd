import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import useApiMutation from '../../hooks/useApiMutation';
import useApiQuery from '../../hooks/useApiQuery';
import useOnline from '../../hooks/useOnline';
import usePagedQuery, { findCachedRow } from '../../hooks/usePagedQuery';
import {
  getListing, getListingKey, LISTING_DETAILS_KEY, LISTINGS_KEY, listListings, listOwnListings,
} from '../../services/listingsService';

const findListingRow = (queryClient, id) => (
  findCachedRow(queryClient, LISTINGS_KEY, 'listings', id)
  ?? queryClient.getQueriesData({ queryKey: LISTING_DETAILS_KEY })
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
  return usePagedQuery([...LISTINGS_KEY, 'list', params], 'listings', (api, cursor) => listListings(api, { ...params, cursor }), {
    // Offline, the previous rows would stay on screen as if they matched the new filters.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    meta: { persist: getPersistence(params) },
  });
}

export function useOwnListingsQuery(status) {
  return usePagedQuery([...LISTINGS_KEY, 'mine', status], 'listings', (api, cursor) => listOwnListings(api, { status, cursor }));
}

/** With `allowsPlaceholder`, `data` is a cached list row until the full listing has loaded. */
export function useListingQuery(id, { allowsPlaceholder = false } = {}) {
  const queryClient = useQueryClient();
  return useApiQuery(getListingKey(id), (api) => getListing(api, id), {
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
    invalidates: [LISTINGS_KEY],
    onSuccess: (listing) => {
      queryClient.setQueryData(getListingKey(listing.id), listing);
      onSuccess(listing);
    },
    onError: ({ body }) => {
      if (body.quantity !== undefined) form.setValue('previousQuantity', body.quantity);
    },
  });
}
