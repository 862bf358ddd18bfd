import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { STATE_KEY_PREFIX } from '../services/cache';

/**
 * Like `useState`, but stored in the account's query cache: every caller with the same `name`
 * shares the value, and sign-out clears it. `persist` is the cache's `meta.persist`.
 */
export default function useCachedState(name, initialValue, { persist }) {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: [STATE_KEY_PREFIX, name],
    queryFn: () => initialValue,
    initialData: initialValue,
    // A static query is not refetched after an invalidation, which would reset the value.
    staleTime: 'static',
    meta: { persist },
  });
  const setValue = useCallback((update) => {
    queryClient.setQueryData([STATE_KEY_PREFIX, name], update);
  }, [name, queryClient]);
  return [data, setValue];
}
