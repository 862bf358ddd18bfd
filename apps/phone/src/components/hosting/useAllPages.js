import { useEffect } from 'react';

/** Fetches the remaining pages of a `usePagedQuery` result, for a list that is filtered locally. */
export default function useAllPages({
  hasNextPage, isFetching, isError, fetchNextPage,
}) {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching]);
}
