import { applyDefaults, lookUpByTitle } from './helpers.js';

const lookUpOrder = (title) => lookUpByTitle('orders', title);

const SHIPPED_ORDER = lookUpOrder('Pocket laser rangefinder');
const PAID_SALE = lookUpOrder('Lob wedge, 60°');
const DISPUTED_SALE = lookUpOrder('3 hybrid, 19°');

export default {
  ...applyDefaults({ login: 'morgan' }, {
    Orders: {
      path: '/orders?role=buyer', text: '7 wood', loadsData: true, emptyText: 'No purchases yet',
    },
    'Order-unpaid': { path: lookUpOrder('Rope cap'), text: 'Rope cap' },
    'Order-paid': { path: lookUpOrder('7 wood, 21°'), text: 'Message seller' },
    'Order-shipped': { path: SHIPPED_ORDER, text: 'Mark received', loadsData: true },
    'Order-delivered': { path: lookUpOrder('Muscle-back irons, 4–PW'), text: 'Delivered' },
    'Order-disputed': { path: lookUpOrder('Centre-shaft mallet, 34"'), text: 'Withdraw report' },
    'Order-refunded': { path: lookUpOrder('Half-zip windshirt'), text: 'Refunded' },
    'Order-to-ship': { path: PAID_SALE, text: 'Ship order' },
    OrderActionSheet: { path: SHIPPED_ORDER, steps: ['Mark received'], text: 'Confirm delivery' },
    ReportProblem: { path: SHIPPED_ORDER, steps: ['Report a problem'], text: 'What went wrong?' },
    ShipOrder: {
      path: PAID_SALE, steps: ['Ship order'], text: 'Tracking number', showsUserText: true,
    },
    Addresses: {
      path: '/addresses', text: 'Scottsdale', loadsData: true, emptyText: 'No saved addresses',
    },
    'Addresses-delete': { path: '/addresses', steps: [/^Delete/], text: 'Delete this address?' },
    AddressEditor: { path: '/addresses', steps: [/^Edit/], text: 'Save address' },
    'AddressEditor-country': { path: '/addresses', steps: [/^Edit/, /^Country/], text: 'Albania' },
  }),
  ...applyDefaults({ login: 'alex', path: DISPUTED_SALE }, {
    'Order-needs-reply': { text: 'Reply to the buyer' },
    DisputeReply: { steps: ['Reply to the buyer'], text: 'Your side' },
  }),
  ...applyDefaults({ login: 'walt' }, {
    'Orders-selling': { path: '/orders?role=seller', text: 'Ready to ship', emptyText: 'No sales yet' },
    ShippingQueue: {
      path: '/orders/to-ship', text: 'Mark shipped', loadsData: true, emptyText: 'Nothing left to ship',
    },
    Earnings: {
      path: '/earnings', text: 'Paid out', loadsData: true, emptyText: 'Nothing earned yet',
    },
  }),
};
