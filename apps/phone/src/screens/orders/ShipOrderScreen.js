import OrderScreenLayout from '../../components/orders/OrderScreenLayout';
import ShipmentForm from '../../components/orders/ShipmentForm';

export default function ShipOrderScreen({ navigation, route }) {
  return (
    <OrderScreenLayout isModal orderId={route.params.orderId}>
      {(order) => <ShipmentForm order={order} onSaved={() => navigation.goBack()} />}
    </OrderScreenLayout>
  );
}
