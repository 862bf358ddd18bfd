import OrderDetail from '../../components/orders/OrderDetail';
import OrderScreenLayout from '../../components/orders/OrderScreenLayout';
import SafetyMenu from '../../components/safety/SafetyMenu';
import { useOrderQuery } from '../../components/orders/useOrders';

export default function OrderScreen({ route }) {
  const { role, buyer, seller } = useOrderQuery(route.params.id).data ?? {};
  const counterparty = role === 'buyer' ? seller : buyer;
  return (
    <OrderScreenLayout
      orderId={route.params.id}
      actions={counterparty && <SafetyMenu golfer={counterparty} />}
    >
      {(order, query) => <OrderDetail key={order.id} order={order} query={query} />}
    </OrderScreenLayout>
  );
}
