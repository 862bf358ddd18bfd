import { getEventCard, test } from './support/events.js';
import { expect } from './support/fixtures.js';
import { getButton } from './support/locators.js';

test('should show a change made before the socket first connected', async ({ events, openApp }) => {
  const event = await events.createEvent();
  const page = await openApp({ golfer: await events.addPlayer(event), path: 'about:blank' });
  let allowConnection;
  const connectionAllowed = new Promise((resolve) => { allowConnection = resolve; });
  await page.routeWebSocket(/socket\.io/, async (route) => {
    await connectionAllowed;
    route.connectToServer();
  });
  await page.goto('/events');
  await expect(getEventCard(page, 'Saturday foursome')).toBeVisible();

  await event.host.patch(event.path, { title: 'Sunday foursome' }).expect(200);
  allowConnection();

  await expect(getEventCard(page, 'Sunday foursome')).toBeVisible();
});

test('should show a seat taken while another screen was open', async ({ api, events, openApp }) => {
  const event = await events.createEvent();
  const page = await openApp({ golfer: await api.createGolfer(), path: event.path });
  await page.getByRole('button', { name: `${event.host.displayName}, Handicap` }).click();
  await expect(getButton(page, 'Connect')).toBeVisible();

  await events.addPlayer(event);
  await getButton(page, 'Back').click();

  await expect(page.getByText('2 of 4 going')).toBeVisible();
});
