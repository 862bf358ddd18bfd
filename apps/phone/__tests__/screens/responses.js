import { createPage } from '../../../../dev/stand-ins/endpoints';
import { buildBooking, buildOffering, buildSession } from '../support/academyFixtures';
import { CONVERSATION, TESS } from '../support/chatFixtures';
import { buildEventDetail } from '../support/eventFixtures';
import { buildOwnListing } from '../support/listingFixtures';
import { ADDRESS, buildOrder, PAYMENT } from '../support/orderFixtures';
import { POPULATED_RESPONSES } from '../support/populatedApp';

const HOLD_END = '2038-01-01T00:00:00.000Z';
const PAID_EVENT = buildEventDetail({
  id: 'event-2', priceMinor: 9500, payment: { ...PAYMENT, amountMinor: 9500, currency: 'USD' },
});
const OFFERING = buildOffering({ sessions: [buildSession()] });
const OWN_OFFERING = { ...OFFERING, id: 'offering-2', actions: ['edit'] };
const HELD_BOOKING = buildBooking({ holdExpiresAt: HOLD_END });
const SALE = buildOrder({ id: 'order-2', role: 'seller', actions: ['ship', 'replyToDispute'] });
const BALANCE = {
  availableMinor: 10450, heldMinor: 0, paidOutMinor: 0, currency: 'USD',
};
const NOTIFICATION = {
  id: 'notification-1', kind: 'match', title: 'You matched with Tess', body: 'Say hello.', read: true, createdAt: CONVERSATION.activeAt,
};

/** The response body of each route that a screen reads, beyond those of `createHostingApp`. */
export default {
  ...POPULATED_RESPONSES,
  'POST /auth/sign-up': {},
  'GET /users/golfer-1': { user: { ...TESS, relation: 'request_received' } },
  'GET /events/event-2': { event: PAID_EVENT },
  'POST /events/event-2/join': { event: PAID_EVENT, payment: PAID_EVENT.payment },
  'GET /offerings': createPage('offerings', [OFFERING]),
  'GET /offerings/mine': createPage('offerings', [OWN_OFFERING]),
  'GET /offerings/offering-1': { offering: OFFERING },
  'GET /offerings/offering-2': { offering: OWN_OFFERING },
  'GET /offerings/offering-1/sessions/session-1/bookings': createPage('bookings', [{ id: 'booking-1', user: TESS }]),
  'GET /bookings/booking-1': { booking: HELD_BOOKING },
  'POST /bookings': { booking: HELD_BOOKING, payment: { ...PAYMENT, subjectId: 'booking-1' } },
  'GET /applications': { applications: [] },
  'GET /listings/mine': createPage('listings', [buildOwnListing()]),
  'GET /orders': createPage('orders', [buildOrder()]),
  'GET /orders/to-ship': createPage('orders', [SALE]),
  'GET /orders/order-1': { order: buildOrder({ actions: ['pay', 'dispute'] }) },
  'GET /orders/order-2': { order: SALE },
  'GET /addresses': { addresses: [{ id: 'address-1', ...ADDRESS }] },
  'GET /earnings': { ...createPage('earnings'), balance: BALANCE },
  'GET /notifications': createPage('notifications', [NOTIFICATION]),
  'GET /notifications/switches': { switches: { match: true } },
  'GET /blocks': createPage('blocks', [{ id: 'block-1', user: TESS }]),
};
