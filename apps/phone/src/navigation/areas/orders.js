import OrdersListener from '../../components/orders/OrdersListener';

export default {
  Listener: OrdersListener,
  screens: [
    { name: 'Orders', path: 'orders', load: () => require('../../screens/orders/OrdersScreen') },
    { name: 'ShippingQueue', path: 'orders/to-ship', load: () => require('../../screens/orders/ShippingQueueScreen') },
    { name: 'Order', path: 'orders/:id', load: () => require('../../screens/orders/OrderScreen') },
    // No path: opening checkout places an order, which a link must not be able to do.
    { name: 'OrderCheckout', load: () => require('../../screens/orders/OrderCheckoutScreen') },
    { name: 'ShipOrder', isEditor: true, load: () => require('../../screens/orders/ShipOrderScreen') },
    { name: 'ReportProblem', isEditor: true, load: () => require('../../screens/orders/ReportProblemScreen') },
    { name: 'DisputeReply', isEditor: true, load: () => require('../../screens/orders/DisputeReplyScreen') },
    { name: 'Addresses', path: 'addresses', load: () => require('../../screens/orders/AddressesScreen') },
    { name: 'AddressEditor', isEditor: true, load: () => require('../../screens/orders/AddressEditorScreen') },
    { name: 'Earnings', path: 'earnings', load: () => require('../../screens/orders/EarningsScreen') },
  ],
};
