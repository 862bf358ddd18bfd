import {
  act, fireEventAsync, screen, waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { pressButton } from '../support/interactions';
import { ADDRESS, buildOrder, PAYMENT } from '../support/orderFixtures';
import createTestApp from '../support/testApp';

const SALE = {
  role: 'seller', payment: null, needsAction: true, actions: ['ship', 'cancel'],
};

const renderOrder = async (overrides, path = 'orders/order-1') => {
  const app = createTestApp();
  const order = buildOrder(overrides);
  const laterSale = buildOrder({ ...SALE, id: 'order-2', number: '100002' });
  Object.entries({
    'GET /orders': createPage('orders', [order]),
    'GET /orders/to-ship': createPage('orders', [order, laterSale]),
    'GET /orders/counts': { counts: { buyer: 0, seller: 2, toShip: 2 } },
    'GET /orders/order-1': { order },
    'GET /orders/order-2': { order: laterSale },
    'GET /addresses': { addresses: [{ ...ADDRESS, id: 'address-1' }] },
  }).forEach(([route, body]) => app.endpoints.setResponse(route, body));
  await app.render(path);
  return app;
};

describe('Orders', () => {
  it('should label a sale that needs shipping', async () => {
    await renderOrder(SALE, 'orders?role=seller');

    expect(await screen.findByText('Ready to ship')).toBeOnTheScreen();
  });
});

describe('Order', () => {
  it('should show the seller the fee and the net amount', async () => {
    await renderOrder(SALE);

    expect(await screen.findByText('−$8.00')).toBeOnTheScreen();
    expect(screen.getByText('$104.50')).toBeOnTheScreen();
  });

  it("should open the carrier's tracking page", async () => {
    const { device } = await renderOrder({ carrier: 'UPS', trackingNo: '1Z9', trackingUrl: 'https://carrier.example/1Z9' });

    await pressButton('Track');

    expect(device.links.open).toHaveBeenCalledWith('https://carrier.example/1Z9');
  });

  it('should lead the seller on from a shipped order to the queue', async () => {
    await renderOrder({ ...SALE, status: 'shipped', actions: [] });

    await pressButton('Ship 2 orders');

    expect(await screen.findByRole('heading', { name: 'To ship' })).toBeOnTheScreen();
  });

  it('should disable its action while offline', async () => {
    const { device } = await renderOrder({ status: 'shipped', actions: ['receive'] });
    const button = await screen.findByRole('button', { name: 'Mark received' });

    act(() => device.setOnline(false));

    expect(button).toBeDisabled();
  });
});

describe('OrderCheckout', () => {
  it("should open the processor's page while the payment is pending", async () => {
    const { device, endpoints } = await renderOrder({ status: 'pending_payment', actions: ['pay'] });
    const payment = { ...PAYMENT, pending: true, payUrl: 'https://pay.example/1' };
    endpoints.setResponse('POST /payments/payment-1/confirm', { payment });

    await pressButton('Continue to payment');
    await pressButton('Pay $112.50');
    await pressButton('Confirm and pay $112.50');

    await waitFor(() => expect(device.links.open.mock.calls).toEqual([['https://pay.example/1']]));
  });
});

describe('ShipOrder', () => {
  it('should accept any carrier by name', async () => {
    const { endpoints } = await renderOrder(SALE);
    endpoints.setResponse('POST /orders/order-1/ship', { order: buildOrder(SALE) });

    await pressButton('Ship order');
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Other' }));
    await fireEventAsync.changeText(screen.getByLabelText('Carrier name'), 'Evri');
    await fireEventAsync.changeText(screen.getByLabelText('Tracking number'), '3318810025');
    await pressButton('Mark shipped');

    await waitFor(() => expect(endpoints.getRequests('POST /orders/order-1/ship'))
      .toMatchObject([{ body: { carrier: 'Evri', trackingNo: '3318810025' } }]));
  });
});

describe('ShippingQueue', () => {
  it('should offer Retry when the queue fails to load', async () => {
    const app = createTestApp();
    app.endpoints.setTimeoutError('GET /orders/to-ship');

    await app.render('orders/to-ship');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('should copy the address as parcel lines', async () => {
    const { device } = await renderOrder(SALE, 'orders/to-ship');

    await pressButton('Copy address');

    await screen.findByText('Address copied');
    expect(device.clipboard.copy).toHaveBeenCalledWith('Sam Ortiz\n12 Fairway Dr\nScottsdale AZ 85251\nUnited States');
  });

  it('should skip to the next order', async () => {
    await renderOrder(SALE, 'orders/to-ship');

    await pressButton('Skip');

    expect(await screen.findByText(/^Order 100002/)).toBeOnTheScreen();
  });

  it('should stay on an order that is cancelled meanwhile, and say not to ship it', async () => {
    const { endpoints, socket } = await renderOrder(SALE, 'orders/to-ship');
    await screen.findByText(/^Order 100001/);
    const order = buildOrder({ ...SALE, status: 'refunded', actions: [] });
    endpoints.setResponse('GET /orders/order-1', { order });
    endpoints.setResponse('GET /orders/to-ship', createPage('orders'));

    act(() => socket.emitFromServer('order:updated', { order }));

    expect(await screen.findByText(/^Don't ship this order/)).toBeOnTheScreen();
  });
});

describe('ReportProblem', () => {
  it('should keep the description after a timeout', async () => {
    const { endpoints } = await renderOrder({ actions: ['dispute'] });
    endpoints.setTimeoutError('POST /orders/order-1/dispute');

    await pressButton('Report a problem');
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'It arrived damaged' }));
    await fireEventAsync.changeText(screen.getByLabelText('Tell us what happened'), 'The shaft is bent.');
    await pressButton('Send report');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Tell us what happened')).toHaveDisplayValue('The shaft is bent.');
  });
});

describe('DisputeReply', () => {
  it('should require a reply', async () => {
    await renderOrder({ ...SALE, status: 'disputed', actions: ['replyToDispute'] });

    await pressButton('Reply to the buyer');
    await pressButton('Send reply');

    expect(await screen.findByText('Your reply is required.')).toBeOnTheScreen();
  });
});

describe('Addresses', () => {
  it("should autofill the apartment field with the platform's own hint", async () => {
    await renderOrder({}, 'addresses');
    await pressButton('Add an address');

    expect((await screen.findByLabelText('Apartment or unit (optional)')).props).toMatchObject({
      android: { autoComplete: 'postal-address-extended' },
      ios: { textContentType: 'streetAddressLine2' },
    }[Platform.OS]);
  });

  it('should delete an address after confirmation', async () => {
    const { endpoints } = await renderOrder({}, 'addresses');
    await pressButton('Delete 12 Fairway Dr');
    endpoints.setResponse('DELETE /addresses/address-1', () => endpoints.setResponse('GET /addresses', { addresses: [] }));

    await pressButton('Delete address');

    expect(await screen.findByText('No saved addresses')).toBeOnTheScreen();
  });

  it('should remove the state and ZIP code for a country that has neither', async () => {
    await renderOrder({}, 'addresses');
    await pressButton('Edit 12 Fairway Dr');
    expect(await screen.findAllByLabelText(/^State|code$/)).toHaveLength(2);

    await pressButton(/^Country/);
    await fireEventAsync.changeText(await screen.findByLabelText('Search'), 'hong');
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Hong Kong' }));

    await waitFor(() => expect(screen.queryAllByLabelText(/^State|code$/)).toHaveLength(0));
  });
});

describe('Earnings', () => {
  it('should show each balance', async () => {
    const app = createTestApp();
    const balance = {
      heldMinor: 10450, availableMinor: 9500, paidOutMinor: 0, currency: 'USD',
    };
    app.endpoints.setResponse('GET /earnings', { ...createPage('earnings'), balance });

    await app.render('earnings');

    expect(await screen.findByLabelText('Available: $95.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Held: $104.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid out: $0.00')).toBeOnTheScreen();
  });
});
