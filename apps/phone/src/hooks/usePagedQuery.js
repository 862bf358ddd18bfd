import { replaceEqualDeep, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAuth } from '../context/AuthContext';

/** Returns the cached row with `id` from any list under `listKey`, for use as placeholder data. */
export const findCachedRow = (queryClient, listKey, rowsKey, id) => queryClient
  .getQueryCache().findAll({ queryKey: listKey })
  .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
  .flatMap(({ state }) => state.data?.pages ?? [])
  .flatMap((page) => page[rowsKey] ?? [])
  .find((row) => row.id === id);

/** Keeps only the first page, because a refetch requests every cached page in sequence. */
export const trimPages = (queryClient, queryKey) => {
  queryClient.setQueryData(queryKey, (data) => (
    data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
  ));
};

/** The default compares rows by index, so one new row at the top would re-render every row. */
const reuseUnchangedRows = (previous, next) => {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);
  const previousRows = new Map(previous.map((row) => [row.id, row]));
  const rows = next.map((row) => replaceEqualDeep(previousRows.get(row.id), row));
  const isUnchanged = rows.length === previous.length
    && rows.every((row, index) => row === previous[index]);
  return isUnchanged ? previous : rows;
};

/**
 * A cached, cursor-paginated query. `fetchPage(api, cursor)` resolves to a response whose rows
 * are under `rowsKey`. `data` is the array of all rows loaded so far.
 */
export default function usePagedQuery(queryKey, rowsKey, fetchPage, options) {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ pagination }) => pagination.nextCursor,
    // A row whose sort position changed between two page requests can appear in both pages.
    select: useCallback(({ pages }) => {
      const rows = pages.flatMap((page) => page[rowsKey]);
      return [...new Map(rows.map((row) => [row.id ?? row, row])).values()];
    }, [rowsKey]),
    structuralSharing: reuseUnchangedRows,
    ...options,
  });
  // Spreading `query` would read every property, and then any change would re-render the caller.
  return Object.assign(query, { trimPages: () => trimPages(queryClient, queryKey) });
}
