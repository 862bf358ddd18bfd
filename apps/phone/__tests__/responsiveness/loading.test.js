import {
  act, fireEventAsync, screen, waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CACHE_KEY } from '../../src/services/cache';
import { TESS } from '../support/chatFixtures';
import createPopulatedApp from '../support/populatedApp';

// Each deep-link path, with a text that comes from the screen's data.
const SCREENS = [
  ['match', 'Tess Sandoval'],
  ['connections', 'Tess Sandoval'],
  [`golfers/${TESS.id}`, 'Tess Sandoval'],
  ['events', 'Need a fourth'],
  ['events/event-1', 'Need a fourth'],
  ['academy', 'Short game tune-up'],
  ['offerings/offering-1', 'Short game tune-up'],
  ['bookings', 'Short game tune-up'],
  ['bookings/booking-1', 'Short game tune-up'],
  ['shop', 'Tour driver'],
  ['listings/listing-1', 'Tour driver'],
  ['orders', 'Tour driver'],
  ['orders/order-1', 'Tour driver'],
  ['messages', 'Tess Sandoval'],
  ['conversations/chat-1', 'Text 1'],
];

// The Match tab is mounted under every other screen, and its card would match 'Tess Sandoval'.
const createAppFor = (path) => {
  const app = createPopulatedApp();
  if (path !== 'match') app.endpoints.setResponse('GET /candidates', { candidates: [] });
  return app;
};

const openLink = (path) => {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url: `teeward://${path}` }));
};

describe('a screen seen before', () => {
  it.each(SCREENS)('should render %s from the cache after a restart, with no spinner', async (path, text) => {
    const app = createAppFor(path);
    await app.render(path);
    await waitFor(async () => expect(await app.device.storage.getItem(CACHE_KEY)).toContain(text));
    await screen.unmountAsync();
    app.delayRequests();

    await app.render(path);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('should show no spinner while the cache is read from storage', async () => {
    const app = createPopulatedApp();
    const getItem = jest.spyOn(app.device.storage, 'getItem').mockReturnValue(new Promise(() => {}));

    await app.render();

    expect(getItem).toHaveBeenCalledWith(CACHE_KEY);
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });
});

describe('a screen not seen before', () => {
  it.each(SCREENS.slice(1))('should render %s after one round of requests', async (path, text) => {
    const app = createAppFor(path);
    await app.render();
    await screen.findByText("That's everyone for now");
    const releaseRequests = app.delayRequests();
    await openLink(path);
    await screen.findByRole('progressbar');

    releaseRequests();

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });
});

describe('a detail', () => {
  it.each([
    ['an order', 'orders', 'Tour driver', 'The seller is getting your order ready.'],
    ['a booking', 'bookings', 'Short game tune-up', 'Message instructor'],
    ['a golfer', 'connections', 'Tess Sandoval', '87% match'],
  ])('should render %s from its row before any response', async (_name, path, rowText, detailText) => {
    const app = createAppFor(path);
    await app.render(path);
    const row = await screen.findByText(rowText);
    app.delayRequests();

    await fireEventAsync.press(row);

    expect(screen.getByText(detailText)).toBeOnTheScreen();
  });

  it("should render a chat's composer from its row before any response", async () => {
    const app = createAppFor('messages');
    await app.render('messages');
    const row = await screen.findByText('Tess Sandoval');
    app.delayRequests();

    await fireEventAsync.press(row);

    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });
});
