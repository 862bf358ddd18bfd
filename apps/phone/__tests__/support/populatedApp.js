import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildBooking, buildOffering, buildSession } from './academyFixtures';
import {
  CONNECTION, CONVERSATION, createMessage, TESS,
} from './chatFixtures';
import { buildEventDetail, buildEventSummary } from './eventFixtures';
import { buildListing } from './listingFixtures';
import { buildOrder } from './orderFixtures';
import createTestApp from './testApp';

/** One row in each main list, and that row's detail. Each test app sets its own event detail. */
export const POPULATED_RESPONSES = {
  'GET /candidates': { candidates: [TESS] },
  'GET /connections': createPage('connections', [CONNECTION]),
  [`GET /users/${TESS.id}`]: { user: { ...TESS, relation: 'connected' } },
  'GET /events': createPage('events', [buildEventSummary()]),
  'GET /offerings': createPage('offerings', [buildOffering()]),
  'GET /offerings/offering-1': { offering: buildOffering({ sessions: [buildSession()] }) },
  'GET /bookings': createPage('bookings', [buildBooking()]),
  'GET /bookings/booking-1': { booking: buildBooking() },
  'GET /listings': createPage('listings', [buildListing()]),
  'GET /listings/listing-1': { listing: buildListing() },
  'GET /orders': createPage('orders', [buildOrder({ timeline: undefined, disputes: undefined })]),
  'GET /orders/order-1': { order: buildOrder() },
  'GET /conversations': createPage('conversations', [CONVERSATION]),
  'GET /conversations/chat-1': { conversation: CONVERSATION },
  'GET /conversations/chat-1/messages': createPage('messages', [createMessage(1)]),
};

export default function createPopulatedApp() {
  const app = createTestApp();
  Object.entries(POPULATED_RESPONSES)
    .forEach(([route, body]) => app.endpoints.setResponse(route, body));
  app.endpoints.setResponse('GET /events/event-1', { event: buildEventDetail() });

  /** Delays every later request. Returns a function that releases the ones delayed so far. */
  const delayRequests = () => {
    const resolvers = [];
    app.endpoints.http.interceptors.request.use((config) => (
      new Promise((resolve) => { resolvers.push(() => resolve(config)); })
    ));
    return () => resolvers.splice(0).forEach((resolve) => resolve());
  };
  return { ...app, delayRequests };
}
