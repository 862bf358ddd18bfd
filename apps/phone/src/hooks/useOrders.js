import { useQueryClient } from '@tanstack/react-query';
import {
  getOrder, getOrderCounts, listOrders, listOrdersToShip, sendOrderAction,
} from '../services/ordersService';
import { ADDRESSES_KEY } from './useAddresses';
import useApiMutation from './useApiMutation';
import useApiQuery from './useApiQuery';
import usePagedQuery, { findCachedRow } from './usePagedQuery';

const LISTS_KEY = ['orders', 'list'];
const COUNTS_KEY = ['orders', 'counts'];
const DETAILS_KEY = ['orders', 'detail'];
const getOrderKey = (id) => [...DETAILS_KEY, id];

/** The queries, besides the order's own, that a change to an order makes stale. */
const ORDER_DEPENDENT_KEYS = [LISTS_KEY, COUNTS_KEY, ['listings'], ['earnings'], ADDRESSES_KEY];

export const useOrderList = (role) => (
  usePagedQuery([...LISTS_KEY, role], 'orders', (api, cursor) => listOrders(api, role, cursor))
);

export const useOrdersToShip = () => usePagedQuery([...LISTS_KEY, 'to-ship'], 'orders', listOrdersToShip);

/** Until the order has loaded, `data` is its cached list row, without `timeline` or `disputes`. */
export function useOrder(id) {
  const queryClient = useQueryClient();
  return useApiQuery(getOrderKey(id), (api) => getOrder(api, id), {
    enabled: Boolean(id),
    placeholderData: () => findCachedRow(queryClient, LISTS_KEY, 'orders', id),
  });
}

export const useOrderCounts = () => (
  useApiQuery(COUNTS_KEY, getOrderCounts).data ?? { buyer: 0, seller: 0, toShip: 0 }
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
    invalidates: [DETAILS_KEY, ...ORDER_DEPENDENT_KEYS],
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
