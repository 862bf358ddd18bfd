import { useOrderQuery } from './useOrders';
import QueryBoundary from '../layout/QueryBoundary';
import Screen from '../layout/Screen';

/** A screen that renders `children(order, query)` once the order `orderId` is available. */
export default function OrderScreenLayout({ orderId, children, ...screenProps }) {
  const query = useOrderQuery(orderId);
  return (
    <Screen title={query.data ? `Order ${query.data.number}` : 'Order'} {...screenProps}>
      <QueryBoundary query={query}>{(order) => children(order, query)}</QueryBoundary>
    </Screen>
  );
}
