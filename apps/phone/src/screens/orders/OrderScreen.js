import OrderDetail from '../../components/orders/OrderDetail';
import OrderScreenLayout from '../../components/orders/OrderScreenLayout';

export default function OrderScreen({ route }) {
  return (
    <OrderScreenLayout orderId={route.params.id}>
      {(order, query) => <OrderDetail key={order.id} order={order} query={query} />}
    </OrderScreenLayout>
  );
}
