import { EVENT_DEFAULTS } from '@teeward/rules/events/schemas';
import { FIXED_USER } from '../../../../dev/stand-ins/signIn';
import createTestApp from './testApp';

export const ALLOWED = { allowed: true };

export const HOSTED_EVENT = {
  ...EVENT_DEFAULTS,
  id: 'event-1',
  hostId: FIXED_USER.id,
  title: 'Saturday foursome',
  status: 'open',
  myState: 'hosting',
  venueName: 'Saguaro Links',
  cityLabel: 'Scottsdale, Arizona, United States',
  lat: 33.58,
  lng: -111.88,
  startsAt: '2030-05-04T07:40:00-07:00',
  endsAt: '2030-05-04T10:40:00-07:00',
  goingCount: 3,
  spotsLeft: 1,
  priceMinor: 9500,
  currency: 'USD',
  actions: {
    invite: ALLOWED, edit: ALLOWED, cancel: ALLOWED, announce: ALLOWED, findPlayers: ALLOWED,
  },
};

const TAKINGS = {
  paidCount: 2, totalMinor: 19000, refundedMinor: 0, pendingRefundCount: 0, currency: 'USD', availableAt: '2030-05-07T10:40:00-07:00',
};

export const buildUser = (displayName) => ({
  id: displayName.toLowerCase(), displayName, handicap: 14.2, level: 'intermediate',
});

/** Creates a test app whose user hosts HOSTED_EVENT, with the roster entries in `golfers`. */
export default function createHostingApp({ golfers = [], ...options } = {}) {
  const app = createTestApp(options);
  app.endpoints.setResponse('GET /events/event-1', { event: HOSTED_EVENT });
  app.endpoints.setResponse('GET /events/event-1/roster', { event: HOSTED_EVENT, roster: { golfers, guests: [], takings: TAKINGS } });
  return { ...app, getBodies: (route) => app.endpoints.getRequests(route).map(({ body }) => body) };
}
