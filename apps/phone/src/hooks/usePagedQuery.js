import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAuth } from '../context/AuthContext';

/** Returns the cached row with `id` from any list under `listKey`, for use as placeholder data. */
export const findCachedRow = (queryClient, listKey, rowsKey, id) => queryClient
  .getQueryCache().findAll({ queryKey: listKey })
  .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
  .flatMap(({ state }) => state.data?.pages ?? [])
  .flatMap((page) => page[rowsKey] ?? [])
  .find((row) => row.id === id);

/**
 * A cached, cursor-paginated query. `fetchPage(api, cursor)` resolves to a response whose rows
 * are under `rowsKey`. `data` is the array of all rows loaded so far.
 */
export default function usePagedQuery(queryKey, rowsKey, fetchPage, options) {
  const { api } = useAuth();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ pagination }) => pagination.nextCursor,
    // A row whose sort position changed between two page requests can appear in both pages.
    select: useCallback(({ pages }) => {
      const rows = pages.flatMap((page) => page[rowsKey]);
      return [...new Map(rows.map((row) => [row.id ?? row, row])).values()];
    }, [rowsKey]),
    ...options,
  });
}
