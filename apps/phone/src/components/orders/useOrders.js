import { useQueryClient } from '@tanstack/react-query';
import useApiMutation from '../../hooks/useApiMutation';
import useApiQuery from '../../hooks/useApiQuery';
import usePagedQuery, { findCachedRow } from '../../hooks/usePagedQuery';
import { ADDRESSES_KEY } from '../../services/addressesService';
import { EARNINGS_KEY } from '../../services/earningsService';
import { LISTINGS_KEY } from '../../services/listingsService';
import {
  getOrder, getOrderCounts, getOrderKey, listOrders, listOrdersToShip, ORDER_COUNTS_KEY,
  ORDER_DETAILS_KEY, ORDER_LISTS_KEY, sendOrderAction,
} from '../../services/ordersService';

/** The queries, besides the order's own, that a change to an order makes stale. */
const ORDER_DEPENDENT_KEYS = [
  ORDER_LISTS_KEY, ORDER_COUNTS_KEY, LISTINGS_KEY, EARNINGS_KEY, ADDRESSES_KEY,
];

export const useOrdersQuery = (role) => (
  usePagedQuery([...ORDER_LISTS_KEY, role], 'orders', (api, cursor) => listOrders(api, role, cursor))
);

export const useOrdersToShipQuery = () => usePagedQuery([...ORDER_LISTS_KEY, 'to-ship'], 'orders', listOrdersToShip);

/** Until the order has loaded, `data` is its cached list row, without `timeline` or `disputes`. */
export function useOrderQuery(id) {
  const queryClient = useQueryClient();
  return useApiQuery(getOrderKey(id), (api) => getOrder(api, id), {
    enabled: Boolean(id),
    placeholderData: () => findCachedRow(queryClient, ORDER_LISTS_KEY, 'orders', id),
  });
}

export const useOrderCounts = () => (
  useApiQuery(ORDER_COUNTS_KEY, getOrderCounts).data ?? { buyer: 0, seller: 0, toShip: 0 }
);

/** Returns the number of purchases and sales that need the user's action. */
export function useOrdersBadge() {
  const { buyer, seller } = useOrderCounts();
  return buyer + seller;
}

/** Returns `refreshOrder(id)`, which refetches the order and every query that depends on it. */
export function useRefreshOrder() {
  const queryClient = useQueryClient();
  return (id) => [getOrderKey(id), ...ORDER_DEPENDENT_KEYS]
    .forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}

/** `useApiMutation` for a request that resolves to an order, which it writes to the cache. */
export function useOrderMutation(sendRequest, { onSuccess, ...options } = {}) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    invalidates: [ORDER_DETAILS_KEY, ...ORDER_DEPENDENT_KEYS],
    onSuccess: (order) => {
      queryClient.setQueryData(getOrderKey(order.id), order);
      onSuccess?.(order);
    },
    ...options,
  });
}

export const useOrderAction = (id, path, options) => (
  useOrderMutation((api, input) => sendOrderAction(api, id, path, input), options)
);
