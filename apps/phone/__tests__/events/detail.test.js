import {
  act, fireEvent, screen, waitFor, within,
} from '@testing-library/react-native';
import { buildEventDetail } from '../support/eventFixtures';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

const PAYMENT = {
  id: 'payment-1', purpose: 'event', amountMinor: 9500, currency: 'USD', status: 'created', payable: true,
};

const renderEvent = async (overrides) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /events/event-1', { event: buildEventDetail(overrides) });
  await app.render('events/event-1');
  await screen.findByRole('heading', { name: 'Need a fourth' });
  return app;
};

const emitUpdate = (app, seatCounts) => act(() => (
  app.socket.emitFromServer('event:updated', { event: { id: 'event-1', ...seatCounts } })
));

describe('Event Detail', () => {
  it('should name another time zone after the town of the venue', async () => {
    await renderEvent({
      cityLabel: 'Eucla, Western Australia, Australia', startsAt: '2038-05-08T07:40:00+08:45', endsAt: '2038-05-08T12:00:00+08:45',
    });

    expect(screen.getByText('Saturday, May 8, 2038 · Eucla time')).toBeOnTheScreen();
  });

  it('should draw a seat for every guest, hidden player and hold', async () => {
    await renderEvent({
      capacity: 5, goingCount: 3, spotsLeft: 1, guests: ['Sam'],
    });

    const seats = screen.getAllByText(/^(Alex|Sam|Taken|Held|Open)$/, { includeHiddenElements: true });
    expect(seats.map(({ props }) => props.children)).toEqual(['Alex', 'Sam', 'Taken', 'Held', 'Open']);
  });

  it('should ignore seat counts that arrive out of order', async () => {
    const app = await renderEvent();
    app.endpoints.setResponse('GET /events/event-1', () => new Promise(() => {}));

    emitUpdate(app, { revision: 5, goingCount: 3, spotsLeft: 1 });
    emitUpdate(app, { revision: 4, goingCount: 2, spotsLeft: 2 });

    expect(await screen.findByText('3 of 4 going')).toBeOnTheScreen();
  });

  it('should watch the event again after a reconnection', async () => {
    const app = await renderEvent();
    app.socket.sentEvents.length = 0;

    act(() => app.socket.emitFromServer('connect'));

    expect(app.socket.sentEvents).toEqual([{ event: 'event:watch', payload: { eventId: 'event-1' } }]);
  });

  it('should share the link to the event', async () => {
    const app = await renderEvent();
    await pressButton('Share');

    expect(app.device.share.shareText).toHaveBeenCalledWith(
      'Need a fourth\nSat, May 8, 2038 · 7:40 AM at Saguaro Links\nhttps://teeward.example/share/events/event-1',
    );
  });

  it("should pass the venue's name, address and city to the maps app", async () => {
    const app = await renderEvent();
    await pressButton('Open the map');
    await pressButton('Directions');

    expect(app.device.links.openMaps).toHaveBeenCalledWith('Saguaro Links, 1 Cholla Rd, Scottsdale, Arizona, United States');
  });

  it('should offer to report the event and block its host', async () => {
    await renderEvent();
    await pressButton('More');

    expect(screen.getByText('Report this event')).toBeOnTheScreen();
    expect(screen.getByText('Block Alex Park')).toBeOnTheScreen();
  });

  it('should decline an invitation', async () => {
    const app = await renderEvent({ myState: 'invited', invite: { from: null }, allowedActions: ['join', 'declineInvite'] });
    app.endpoints.setResponse('POST /events/event-1/invites/decline', { event: buildEventDetail() });
    await pressButton('Decline');
    await pressButton('Decline invitation');

    expect(await screen.findByText('Invitation declined')).toBeOnTheScreen();
  });

  it('should not offer the waitlist where the server refuses it', async () => {
    const app = await renderEvent({ spotsLeft: 0, allowedActions: [] });
    app.endpoints.setError('POST /events/event-1/join', { status: 409, code: 'full', message: 'This event is full.' });
    await pressButton('Join');

    await screen.findByText('This event is full.');
    expect(screen.queryByRole('button', { name: 'Join the waitlist' })).toBeNull();
  });

  it('should send the refund that it displayed when leaving', async () => {
    const leaveTerms = { refundMinor: 9500, fullRefundUntil: '2038-05-07T07:40:00-07:00', message: "You'll get $95.00 back." };
    const app = await renderEvent({ myState: 'going', leaveTerms, allowedActions: ['leave', 'addToCalendar'] });
    await pressButton(/^Leave event/);
    fireEvent.press(within(screen.getByLabelText('Leave this event?')).getByRole('button', { name: 'Leave event' }));

    await waitFor(() => expect(app.endpoints.getRequests('POST /events/event-1/leave'))
      .toMatchObject([{ body: { expectedRefundMinor: 9500 } }]));
  });

  it('should show that a refund is on its way after a cancellation', async () => {
    await renderEvent({ status: 'cancelled', payment: { ...PAYMENT, status: 'succeeded', refundOwed: true } });

    expect(screen.getByText('Refund on its way: $95.00')).toBeOnTheScreen();
  });

  it('should open Checkout at the price that it displayed', async () => {
    const app = await renderEvent({ priceMinor: 9500 });
    const event = buildEventDetail({
      priceMinor: 9500, myState: 'held', hold: { expiresAt: '2038-05-01T08:00:00-07:00' }, payment: PAYMENT,
    });
    app.endpoints.setResponse('POST /events/event-1/join', { event, payment: PAYMENT });
    app.endpoints.setResponse('GET /events/event-1', { event });
    await pressButton('Join');

    expect(await screen.findByRole('button', { name: 'Pay $95.00' })).toBeEnabled();
    expect(app.endpoints.getRequests('POST /events/event-1/join')).toMatchObject([{ body: { expectedTotalMinor: 9500 } }]);
  });
});
