import { buyListing } from '../../../apps/api/tests/support/shop.js';
import { expectHeading, expectText } from '../../browser/support/locators.js';
import { createMarket } from '../../browser/support/orders.js';
import { applyDefaults } from './helpers.js';

const PAYMENT_STEPS = ['Buy', /^Pay/, /^Confirm and pay/];

const createSetUp = (marketOptions) => async (api) => {
  const market = await createMarket(api, marketOptions);
  return { ...market, golfer: market.buyer, path: `/listings/${market.listing.id}` };
};

const setGateway = (confirm) => ({ api }) => api.setGatewayBehaviour({ confirm });

// An earlier change could be refetched before Buy is pressed.
const changeOnOrder = (changeListing) => (context) => (
  context.page.route(`${context.api.url}/orders`, async (route) => {
    await changeListing(context);
    await route.continue();
  }, { times: 1 })
);

const removeListing = ({ seller, path }) => seller.delete(path);

const disconnectOnConfirm = ({ page }) => page.route('**/payments/*/confirm', async (route) => {
  await page.context().setOffline(true);
  await expectText(page, /^Offline/);
  await route.abort();
});

// Removing the listing afterwards keeps it out of the Shop scenes.
export default applyDefaults({ setUp: createSetUp(), tearDown: removeListing }, {
  OrderCheckout: {
    setUp: createSetUp({ quantity: 3 }), steps: ['Buy'], text: 'Held for you', showsUserText: true,
  },
  'OrderCheckout-first-address': { setUp: createSetUp({ isNewBuyer: true }), steps: ['Buy'], text: 'Use address' },
  'OrderCheckout-address-menu': { steps: ['Buy', 'Change address'], text: 'New address' },
  'OrderCheckout-confirm': { steps: ['Buy', /^Pay/], text: 'Confirm payment', showsUserText: true },
  'OrderCheckout-paid': { steps: PAYMENT_STEPS, text: "It's yours" },
  'OrderCheckout-declined': { steps: [setGateway('fail'), ...PAYMENT_STEPS], text: 'Payment declined' },
  'OrderCheckout-pending': { steps: [setGateway('pending'), ...PAYMENT_STEPS], text: 'Payment pending' },
  'OrderCheckout-connection-lost': { steps: [disconnectOnConfirm, ...PAYMENT_STEPS], text: 'Connection lost' },
  'OrderCheckout-unavailable': {
    steps: [changeOnOrder(async ({ api, listing }) => buyListing(await api.createGolfer(), listing)), 'Buy'],
    text: 'No longer available',
  },
  'OrderCheckout-price-changed': {
    steps: [changeOnOrder(({ seller, path }) => seller.patch(path, { priceMinor: 12000 })), 'Buy'],
    text: 'New price',
  },
  'OrderCheckout-late-refund': {
    steps: [
      setGateway('pending'),
      ...PAYMENT_STEPS,
      ({ page }) => expectHeading(page, 'Payment pending'),
      removeListing,
      setGateway('succeed'),
    ],
    text: '$112.50 back',
  },
});
