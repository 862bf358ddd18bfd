import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { buildEventDetail } from './support/eventFixtures';
import { pressButton } from './support/interactions';
import { buildOrder } from './support/orderFixtures';
import createTestApp from './support/testApp';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const TRACKING = { carrier: 'UPS', trackingNo: '1Z9', trackingUrl: 'https://carrier.example/1Z9' };

describe('Opening another app', () => {
  it.each([
    ['links', 'open', 'orders/order-1', 'Track'],
    ['share', 'shareText', 'profile', 'Share profile'],
    ['share', 'shareFile', 'events/event-1', 'Add to calendar'],
  ])('should show an error when %s.%s rejects', async (service, method, screenPath, buttonName) => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /orders/order-1', { order: buildOrder(TRACKING) });
    app.endpoints.setResponse('GET /events/event-1', { event: buildEventDetail({ allowedActions: ['addToCalendar'] }) });
    app.endpoints.setResponse('GET /events/event-1/calendar.ics', {});
    app.device[service][method].mockRejectedValue(new Error('No activity found'));
    await app.render(screenPath);

    await pressButton(buttonName);

    expect(await screen.findByText(/We couldn't open/)).toBeOnTheScreen();
  });

  it('should use `links` and `share` directly only where rejections are handled', () => {
    const directUsers = readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .filter((file) => /\b(links|share)\b.*useDevice\(|useDevice\(\)\.(links|share)/
        .test(readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8')));

    expect(directUsers.map((file) => path.basename(file)).sort()).toEqual(['SupportScreen.js', 'useExternalApps.js']);
  });
});
