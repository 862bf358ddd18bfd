import { randomUUID } from 'node:crypto';
import { buildOfferingInput } from '../academy.js';
import { newEmail, PASSWORD, profileInput } from '../profiles.js';
import { ADDRESS, DISPUTE, SHIPMENT } from '../shop.js';

export const NEW_PASSWORD = 'a-draw-round-the-dogleg';

const PAGE = { limit: 100, cursor: '' };

const buildSocialSamples = ({
  partner, candidate, conversations, events, photoUrl, notificationId,
}) => ({
  'GET /candidates': {
    input: {
      handicapMin: -2.4, handicapMax: 30, gender: 'female', level: 'intermediate', radiusKm: 40,
    },
  },
  'POST /swipes': { input: { toUserId: candidate.id, action: 'connect', fromProfile: true } },
  'GET /connections': { input: PAGE },
  'GET /users/:id': { params: [partner.id] },
  'GET /conversations': { input: PAGE },
  'POST /conversations': { input: { userId: partner.id } },
  'GET /conversations/unread': {},
  'GET /conversations/card': { input: { type: 'event', id: events.open } },
  'GET /conversations/:id': { params: [conversations.partner] },
  'GET /conversations/:id/messages': { params: [conversations.partner], input: { ...PAGE, after: 0 } },
  'POST /conversations/:id/read': { params: [conversations.partner], input: { seq: 1 } },
  'EMIT message:send': {
    input: {
      id: randomUUID(), conversationId: conversations.partner, text: 'See you there', imageUrl: photoUrl, card: { type: 'event', id: events.hosted },
    },
  },
  'GET /notifications': { input: PAGE },
  'GET /notifications/unread': {},
  'POST /notifications/read': { input: { upToId: notificationId } },
  'GET /notifications/switches': {},
  'PATCH /notifications/switches': { input: { reminder: false } },
  'POST /reports': { input: { targetType: 'user', targetId: partner.id, reason: 'Did not turn up.' } },
});

const buildEventSamples = ({
  partner, candidate, events, venue,
}) => {
  const filters = {
    ...PAGE, ...venue, radiusKm: 40, type: 'casual', q: 'saguaro', from: '2030-05-01', to: '2030-06-01', free: true, canJoin: false, sameGenderOnly: false,
  };
  const event = {
    ...venue,
    title: 'Twilight nine',
    type: 'casual',
    visibility: 'public',
    venueName: 'Saguaro Links',
    venueAddress: '1 Links Rd',
    startsAt: '2030-05-18T17:00',
    endsAt: '2030-05-18T19:30',
    capacity: 6,
    handicapMin: -2.4,
    handicapMax: 30,
    priceMinor: 0,
    description: 'Walking, ready golf.',
    hostPlays: true,
    guests: ['Lee'],
    sameGenderOnly: false,
  };
  return {
    'GET /events': { input: filters },
    'GET /events/pins': { input: filters },
    'GET /events/mine': { input: { ...PAGE, state: 'hosting' } },
    'GET /events/invitable': { input: { ...PAGE, userId: partner.id } },
    'GET /events/:id': { params: [events.invitedTo] },
    'GET /events/:id/calendar.ics': { params: [events.invitedTo] },
    'GET /events/:id/attendees': { params: [events.invitedTo], input: PAGE },
    'EMIT event:watch': { input: { eventId: events.invitedTo } },
    'EMIT event:unwatch': { input: { eventId: events.invitedTo } },
    'POST /events/:id/invites/decline': { params: [events.invitedTo] },
    'POST /events/:id/join': { params: [events.open], input: { expectedTotalMinor: 0 } },
    'POST /events/:id/waitlist': { params: [events.full] },
    'POST /events/:id/leave': { params: [events.joined], input: { expectedRefundMinor: 0 } },
    'POST /events': { input: event },
    'PATCH /events/:id': { params: [events.hosted], input: event },
    'GET /events/:id/roster': { params: [events.hosted] },
    'GET /events/:id/roster.csv': { params: [events.hosted] },
    'GET /events/:id/host-again': { params: [events.hosted] },
    'POST /events/:id/announcements': { params: [events.hosted], input: { text: 'Meet at the range.' } },
    'POST /events/:id/find-players': { params: [events.hosted] },
    'POST /events/:id/attendees/:userId/remove': { params: [events.hosted, partner.id] },
    'POST /events/:id/attendees/:userId/approve': { params: [events.hostedPrivate, partner.id] },
    'POST /events/:id/attendees/:userId/decline': { params: [events.hostedPrivate, candidate.id] },
    'GET /events/:id/invitees': { params: [events.hostedEmpty], input: PAGE },
    'POST /events/:id/invites': { params: [events.hostedEmpty], input: { toUserIds: [partner.id] } },
    'POST /events/:id/cancel': { params: [events.hostedEmpty], input: { reason: 'The course is closed.' } },
    'GET /share/events/:id': { params: [events.open] },
    'GET /share/golfers/:id': { params: [partner.id] },
  };
};

const buildShopSamples = ({
  partner, listings, purchases, sales, paymentId, addressId, photoUrl,
}) => {
  const details = {
    category: 'clubs', condition: 'good', clubType: 'driver', hand: 'right', flex: 'stiff',
  };
  const listing = {
    ...details, title: 'Ping G425', description: 'One season.', brand: 'Ping', loft: 10.5, size: 'Standard', priceMinor: 10000, shippingMinor: 1250, quantity: 1, photos: [photoUrl], shipsTo: ['US'], status: 'active',
  };
  const address = { ...ADDRESS, shipLine2: 'Unit 4' };
  return {
    'GET /listings': {
      input: {
        ...PAGE, q: 'putter', category: 'clubs', condition: 'good', minPriceMinor: 1, maxPriceMinor: 20000, sellerId: partner.id, sort: 'newest',
      },
    },
    'GET /listings/mine': { input: { ...PAGE, status: 'active' } },
    'GET /listings/:id': { params: [listings.offered] },
    'POST /listings': { input: listing },
    'PATCH /listings/:id': { params: [listings.ownUnsold], input: { ...listing, previousQuantity: 1 } },
    'DELETE /listings/:id': { params: [listings.ownUnsold] },
    'POST /orders': {
      input: {
        listingId: listings.offered, qty: 1, ...address, expectedTotalMinor: 11250,
      },
    },
    'GET /orders': { input: { ...PAGE, role: 'seller' } },
    'GET /orders/to-ship': { input: PAGE },
    'GET /orders/counts': {},
    'GET /orders/:id': { params: [sales.delivered] },
    'PATCH /orders/:id': { params: [purchases.unpaid], input: { ...address, saveAddress: false } },
    'GET /payments/:id': { params: [paymentId] },
    'POST /payments/:id/confirm': { params: [paymentId] },
    'POST /orders/:id/ship': { params: [sales.toShip], input: SHIPMENT },
    'POST /orders/:id/receive': { params: [purchases.toReceive] },
    'POST /orders/:id/refund': { params: [sales.toShip] },
    'POST /orders/:id/dispute': { params: [purchases.toDispute], input: { ...DISPUTE, photos: [photoUrl] } },
    'POST /orders/:id/dispute-reply': { params: [sales.disputed], input: { reply: 'It was sent.', photos: [photoUrl] } },
    'POST /orders/:id/cancel': { params: [sales.disputed] },
    'POST /orders/:id/withdraw-dispute': { params: [purchases.disputed] },
    'GET /earnings': { input: PAGE },
    'GET /earnings/statement': {},
    'GET /addresses': {},
    'POST /addresses': { input: { ...address, shipLine1: '7 Mulligan Way' } },
    'PATCH /addresses/:id': { params: [addressId], input: address },
    'DELETE /addresses/:id': { params: [addressId] },
  };
};

const buildAcademySamples = ({ lessons: { offered, own }, bookingId, venue }) => {
  const offering = buildOfferingInput({ ...venue, venueAddress: '1 Links Rd', active: true });
  const session = { startsAt: '2030-05-20T09:00', durationMin: 60, seats: 4 };
  const sessionParams = [own.offeringId, own.sessionId];
  return {
    'GET /offerings': {
      input: {
        ...PAGE, kind: 'lesson', maxPriceMinor: 20000, radiusKm: 40,
      },
    },
    'GET /offerings/mine': { input: PAGE },
    'GET /offerings/:id': { params: [offered.offeringId] },
    'POST /offerings': { input: offering },
    'PATCH /offerings/:id': { params: [own.offeringId], input: offering },
    'POST /offerings/:id/sessions': { params: [own.offeringId], input: session },
    'GET /offerings/:id/sessions/:sessionId/bookings': { params: sessionParams, input: PAGE },
    'PATCH /offerings/:id/sessions/:sessionId': { params: sessionParams, input: { ...session, startsAt: '2030-05-21T09:00' } },
    'POST /offerings/:id/sessions/:sessionId/cancel': { params: sessionParams },
    'POST /bookings': { input: { sessionId: offered.sessionId, expectedTotalMinor: 9500 } },
    'GET /bookings': { input: { ...PAGE, period: 'upcoming' } },
    'GET /bookings/:id': { params: [bookingId] },
    'POST /bookings/:id/cancel': { params: [bookingId], input: { expectedRefundMinor: 9500 } },
    'POST /applications': { input: { role: 'shop', shopName: 'Saguaro Pro Shop', details: 'We have traded since 2009.' } },
    'GET /applications': {},
  };
};

const buildAccountSamples = ({
  caller, friend, signUp, reset, photoUrl, photoBytes, venue,
}) => {
  const profile = profileInput({ photoUrl, homeLabel: 'Tempe', ownGenderOnly: false });
  return {
    'GET /health': {},
    'GET /places': { input: { q: 'scottsdale', ...venue } },
    'POST /photos': { file: photoBytes },
    'GET /photos/:file': { params: [photoUrl.split('/').at(-1)] },
    'GET /profile': {},
    'PUT /profile': { input: profile },
    'PATCH /profile': { input: profile },
    'PUT /profile/payout-account': { input: { payoutAccountId: 'payout-of-the-caller' } },
    'POST /blocks': { input: { blockedId: friend.id } },
    'GET /blocks': { input: PAGE },
    'DELETE /blocks/:blockedId': { params: [friend.id] },
    'GET /auth/about': {},
    'POST /auth/sign-up': { input: { email: newEmail() } },
    'POST /auth/verify': { input: { ...signUp, password: NEW_PASSWORD } },
    'POST /auth/forgot-password': { input: { email: caller.email } },
    'POST /auth/reset-password': { input: { ...reset, password: NEW_PASSWORD } },
    'POST /auth/sign-in': { input: { email: caller.email, password: PASSWORD } },
    'POST /auth/refresh': { input: { refreshToken: caller.refreshToken } },
    'POST /auth/sign-out': { input: { refreshToken: friend.refreshToken } },
    'PUT /profile/password': { input: { currentPassword: PASSWORD, password: NEW_PASSWORD } },
    'DELETE /account': { input: { password: NEW_PASSWORD } },
  };
};

/**
 * Returns one valid request per name in ROUTE_NAMES, as `{ params?, input?, file? }`. All of them
 * succeed when `scenario.caller` sends them in this order.
 */
export default function buildSampleRequests(scenario) {
  return {
    ...buildSocialSamples(scenario),
    ...buildEventSamples(scenario),
    ...buildShopSamples(scenario),
    ...buildAcademySamples(scenario),
    ...buildAccountSamples(scenario),
  };
}
