import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildBooking, buildOffering, buildSession } from '../support/academyFixtures';
import { pressButton, typeText } from '../support/interactions';
import createTestApp from '../support/testApp';

const renderOffering = async (session = buildSession()) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /offerings/offering-1', { offering: buildOffering({ sessions: [session] }) });
  await app.render('offerings/offering-1');
  return app;
};

describe('Academy', () => {
  it("should show an offering's next start in venue time", async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /offerings', createPage('offerings', [buildOffering()]));
    await app.render('academy');

    expect(await screen.findByText(/Sat, Jun 1.* 9:00 AM/)).toBeOnTheScreen();
  });

  it('should offer the filters when nothing is nearby', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /offerings', createPage('offerings'));
    await app.render('academy');
    fireEvent.press(await screen.findByRole('button', { name: 'Change filters' }));

    expect(await screen.findByLabelText('Highest price')).toBeOnTheScreen();
  });

  it('should clear the price filter on Reset', async () => {
    await createTestApp().render('academy');
    await pressButton('Filters: Scottsdale · 40 km');
    await typeText('Highest price', '50');
    await pressButton('Show lessons');

    await pressButton('Filters: Scottsdale · 40 km · Up to $50');
    await pressButton('Reset');

    expect(await screen.findByRole('button', { name: 'Filters: Scottsdale · 40 km' })).toBeOnTheScreen();
  });
});

describe('Offering', () => {
  it('should render from its list row while the detail is loading', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /offerings', createPage('offerings', [buildOffering()]));
    app.endpoints.setResponse('GET /offerings/offering-1', () => new Promise(() => {}));
    await app.render('academy');
    fireEvent.press(await screen.findByText('Short game tune-up'));

    expect(await screen.findByRole('heading', { name: 'Short game tune-up' })).toBeOnTheScreen();
  });

  it('should disable a full session', async () => {
    await renderOffering(buildSession({ seatsLeft: 0, actions: [] }));

    expect(await screen.findByRole('radio', { name: /Full/ })).toBeDisabled();
  });

  it('should disable Book while offline', async () => {
    const app = await renderOffering();
    fireEvent.press(await screen.findByText('3 spots left'));
    expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();

    act(() => app.device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });
});

describe('BookingCheckout', () => {
  it('should show the refusal when the last seat has gone', async () => {
    const app = await renderOffering();
    app.endpoints.setError('POST /bookings', { status: 409, code: 'full', message: 'This lesson is full.' });
    fireEvent.press(await screen.findByText('3 spots left'));
    fireEvent.press(screen.getByRole('button', { name: 'Book' }));

    expect(await screen.findByText("This lesson is full. You haven't been charged.")).toBeOnTheScreen();
  });
});

describe('Bookings', () => {
  it('should mark a refund that is still owed', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /bookings', createPage('bookings', [buildBooking({ state: 'refunded', refundOwed: true })]));
    await app.render('bookings');

    expect(await screen.findByText('Refund on its way')).toBeOnTheScreen();
  });

  it("should name a time zone that is not the device's", async () => {
    const app = createTestApp();
    const booking = buildBooking({ startsAt: '2030-06-01T09:00:00+08:45', cityLabel: 'Eucla, Western Australia, Australia' });
    app.endpoints.setResponse('GET /bookings', createPage('bookings', [booking]));
    await app.render('bookings');

    expect(await screen.findByText(/9:00 AM · Eucla time/)).toBeOnTheScreen();
  });

  it('should open the venue in the maps app', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /bookings/booking-1', { booking: buildBooking() });
    await app.render('bookings/booking-1');
    fireEvent.press(await screen.findByRole('button', { name: /^Directions/ }));

    expect(app.device.links.openMaps).toHaveBeenCalledWith('Saguaro Links, Scottsdale, Arizona, United States');
  });

  it('should send the stated refund with a cancellation', async () => {
    const app = createTestApp();
    const route = 'POST /bookings/booking-1/cancel';
    app.endpoints.setResponse('GET /bookings/booking-1', { booking: buildBooking() });
    app.endpoints.setResponse(route, {});
    await app.render('bookings/booking-1');
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel booking' }));
    await screen.findByText("You'll get $95.00 back.");
    const getConfirmButton = () => screen.getByRole('button', { name: 'Cancel booking' });
    await waitFor(() => expect(getConfirmButton()).toBeEnabled());
    fireEvent.press(getConfirmButton());

    await waitFor(() => expect(app.endpoints.getRequests(route)).toHaveLength(1));
    expect(app.endpoints.getRequests(route)[0].body).toEqual({ expectedRefundMinor: 9500 });
  });
});
