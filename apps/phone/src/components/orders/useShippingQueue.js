import { useEffect, useState } from 'react';
import { useOrderQuery, useOrdersToShipQuery } from './useOrders';

/**
 * Steps through the seller's paid orders, oldest first. `order` changes only on `completeOrder` or
 * `skipOrder`, never on a live update, so that a tracking number can't go to the wrong order.
 */
export default function useShippingQueue() {
  const query = useOrdersToShipQuery();
  const [currentId, setCurrentId] = useState(null);
  const [completedIds, setCompletedIds] = useState([]);
  const [skippedIds, setSkippedIds] = useState([]);

  const remainingOrders = query.data?.filter(({ id }) => !completedIds.includes(id)) ?? [];
  const nextOrder = remainingOrders.find(({ id }) => !skippedIds.includes(id));
  // A cached queue may start with orders that have been shipped since.
  const isLoading = query.isPending || (query.isFetching && !query.isFetchedAfterMount);
  if (!currentId && nextOrder && !isLoading) setCurrentId(nextOrder.id);

  const { hasNextPage, fetchNextPage } = query;
  const needsNextPage = !nextOrder && hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    query,
    order: useOrderQuery(currentId).data,
    isFinished: !isLoading && !query.isError && !nextOrder && !hasNextPage,
    skippedCount: remainingOrders.filter(({ id }) => skippedIds.includes(id)).length,
    completeOrder: () => { setCompletedIds([...completedIds, currentId]); setCurrentId(null); },
    skipOrder: () => { setSkippedIds([...skippedIds, currentId]); setCurrentId(null); },
    restoreSkipped: () => setSkippedIds([]),
  };
}
