import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildEventSummary } from '../support/eventFixtures';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

const TUCSON = {
  name: 'Tucson', label: 'Tucson, Arizona, United States', lat: 32.22174, lng: -110.92648,
};

const getLastQuery = (app, route) => app.endpoints.getRequests(route).at(-1)?.query;

const renderEvents = async (events = [buildEventSummary()]) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /events', createPage('events', events));
  app.endpoints.setResponse('GET /events/mine', createPage('events'));
  await app.render('events');
  return app;
};

describe('Discover', () => {
  it('should group events by their date at the venue', async () => {
    await renderEvents([
      buildEventSummary({ id: 'morning' }),
      buildEventSummary({ id: 'night', startsAt: '2038-05-08T23:30:00-07:00' }),
      buildEventSummary({ id: 'monday', startsAt: '2038-05-10T08:00:00-07:00' }),
    ]);

    const headings = await screen.findAllByRole('heading', { name: /2038/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Saturday, May 8, 2038', 'Monday, May 10, 2038']);
  });

  it('should render an event from its list row while the detail is loading', async () => {
    const app = await renderEvents();
    app.endpoints.setResponse('GET /events/event-1', () => new Promise(() => {}));
    await fireEventAsync.press(await screen.findByText('Need a fourth'));

    expect(await screen.findByText('1 of 4 going')).toBeOnTheScreen();
  });

  it('should send only the filters that are set', async () => {
    const app = await renderEvents();
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Social' }));
    await pressButton('Filters');
    await fireEventAsync.press(screen.getByRole('switch', { name: 'Free events only' }));
    await pressButton('Show events');

    await waitFor(() => expect(getLastQuery(app, 'GET /events')).toEqual({ type: 'social', free: true, cursor: null }));
  });

  it('should reject a last day before the first', async () => {
    await renderEvents();
    await pressButton('Filters');
    for (const [label, date] of [['Last day', '2038-05-01'], ['First day', '2038-05-08']]) {
      await pressButton(`${label}: Pick a date`);
      await fireEventAsync.changeText(screen.getByLabelText(`${label} picker`), date);
      await pressButton('Done');
    }
    await pressButton('Show events');

    expect(await screen.findByText("The last day can't be before the first.")).toBeOnTheScreen();
  });

  it('should keep the home point out of the query when only the radius is set', async () => {
    const app = await renderEvents();
    await pressButton('Search area: Scottsdale · 40 km');
    await fireEventAsync(screen.getByLabelText('Distance'), 'valueChange', 80);
    await pressButton('Show events');

    await waitFor(() => expect(getLastQuery(app, 'GET /events')).toEqual({ radiusKm: 80, cursor: null }));
  });

  it('should render a marker on the map', async () => {
    const app = await renderEvents([]);
    app.endpoints.setResponse('GET /events/pins', { pins: [buildEventSummary()], hasMore: false });
    await pressButton('Show map');
    await fireEventAsync(screen.getByLabelText('Map of events'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });

    expect(await screen.findByRole('button', { name: 'Need a fourth' })).toBeOnTheScreen();
  });
});

describe('City search', () => {
  const selectCurrentLocation = async () => {
    await pressButton('Search area: Scottsdale · 40 km');
    await pressButton(/^Town or city/);
    await pressButton('Use my location');
  };

  it('should select the nearest city from a rounded device position', async () => {
    const app = await renderEvents();
    app.device.location.getCurrentPosition.mockResolvedValue({ status: 'granted', lat: 32.251234, lng: -110.918765 });
    app.endpoints.setResponse('GET /places', { places: [TUCSON] });
    await selectCurrentLocation();

    expect(await screen.findByText('Tucson, Arizona, United States')).toBeOnTheScreen();
    expect(getLastQuery(app, 'GET /places')).toEqual({ lat: 32.25, lng: -110.92 });
  });

  it('should still search by name after the location is denied', async () => {
    const app = await renderEvents();
    app.endpoints.setResponse('GET /places', { places: [TUCSON] });
    await selectCurrentLocation();
    await screen.findByText(/Location is off/);
    await fireEventAsync.changeText(screen.getByLabelText('Search towns and cities'), 'tuc');
    await pressButton('Tucson, Arizona, United States');
    await pressButton('Show events');

    expect(await screen.findByText('Tucson · 40 km')).toBeOnTheScreen();
  });
});

describe('My events', () => {
  it('should request the selected list', async () => {
    const app = await renderEvents();
    await fireEventAsync.press(await screen.findByRole('tab', { name: 'My events' }));
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Waitlisted' }));

    expect(await screen.findByText("You aren't on a waitlist")).toBeOnTheScreen();
    expect(getLastQuery(app, 'GET /events/mine').state).toBe('waitlisted');
  });

  it('should count invitations and join requests on the tab', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /events/mine', createPage('events', [
      buildEventSummary({ id: 'invited', myState: 'invited' }),
      buildEventSummary({ id: 'hosted', myState: 'hosting', requestCount: 2 }),
    ]));
    await app.render('events');

    expect(await screen.findByRole('tab', { name: 'Events, 3 waiting' })).toBeOnTheScreen();
  });
});
