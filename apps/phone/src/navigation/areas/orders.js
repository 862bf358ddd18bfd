import OrdersListener from '../../components/orders/OrdersListener';
import AddressEditorScreen from '../../screens/orders/AddressEditorScreen';
import AddressesScreen from '../../screens/orders/AddressesScreen';
import DisputeReplyScreen from '../../screens/orders/DisputeReplyScreen';
import EarningsScreen from '../../screens/orders/EarningsScreen';
import OrderCheckoutScreen from '../../screens/orders/OrderCheckoutScreen';
import OrderScreen from '../../screens/orders/OrderScreen';
import OrdersScreen from '../../screens/orders/OrdersScreen';
import ReportProblemScreen from '../../screens/orders/ReportProblemScreen';
import ShipOrderScreen from '../../screens/orders/ShipOrderScreen';
import ShippingQueueScreen from '../../screens/orders/ShippingQueueScreen';

export default {
  Listener: OrdersListener,
  screens: [
    { name: 'Orders', path: 'orders', component: OrdersScreen },
    { name: 'ShippingQueue', path: 'orders/to-ship', component: ShippingQueueScreen },
    { name: 'Order', path: 'orders/:id', component: OrderScreen },
    // No path: opening checkout places an order, which a link must not be able to do.
    { name: 'OrderCheckout', component: OrderCheckoutScreen },
    { name: 'ShipOrder', component: ShipOrderScreen, isEditor: true },
    { name: 'ReportProblem', component: ReportProblemScreen, isEditor: true },
    { name: 'DisputeReply', component: DisputeReplyScreen, isEditor: true },
    { name: 'Addresses', path: 'addresses', component: AddressesScreen },
    { name: 'AddressEditor', component: AddressEditorScreen, isEditor: true },
    { name: 'Earnings', path: 'earnings', component: EarningsScreen },
  ],
};
