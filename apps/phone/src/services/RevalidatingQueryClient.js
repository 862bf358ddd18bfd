import { QueryClient } from '@tanstack/react-query';

/**
 * QueryClient ignores an invalidation during a query's first request, although that response can
 * predate the change. This client invalidates such a query again once it has loaded.
 */
export default class RevalidatingQueryClient extends QueryClient {
  invalidateQueries(filters, options) {
    const invalidateAgain = ({ queryKey }) => super.invalidateQueries(
      { queryKey, exact: true, refetchType: filters?.refetchType },
      { cancelRefetch: false },
    );
    this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(({ state }) => state.data === undefined)
      // `fetch` returns the request in flight. The query's own state reports its failure.
      .forEach((query) => query.fetch().then(() => invalidateAgain(query), () => {}));
    return super.invalidateQueries(filters, options);
  }
}
