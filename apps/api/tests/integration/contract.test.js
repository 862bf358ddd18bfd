import { randomUUID } from 'node:crypto';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import buildSampleRequests from '../support/samples/sampleRequests.js';
import createScenario from '../support/samples/scenario.js';
import { sendRequest, sendRequests } from '../support/samples/sendRequest.js';
import useTestApi from '../support/testApi.js';

const api = useTestApi();

const toPaths = (prefix, fields) => fields.split(' ').map((field) => `${prefix}.${field}`);

const GOLFER = 'id displayName photoUrl gender handicap level vibeTags isInstructor isShop shopName';
const EVENT = 'id hostId title type visibility venueName lat lng startsAt endsAt capacity handicapMin handicapMax priceMinor currency status timeZone goingCount spotsLeft myState';
const LISTING = 'id sellerId title category condition priceMinor shippingMinor currency quantity photos status createdAt';
const ORDER = 'id listingId buyerId sellerId qty itemMinor shippingMinor feeMinor totalMinor shipName shipLine1 shipLine2 shipCity shipRegion shipPostal shipCountry carrier trackingNo status paymentId updatedAt';
const OFFERING = 'id instructorId kind title description priceMinor currency venueName lat lng active';
const SESSION = 'id offeringId startsAt durationMin seats seatsTaken';
const BOOKING = 'id sessionId userId state paymentId';
const MESSAGE = 'id seq senderId text imageUrl card';

const signIn = ['accessToken', 'refreshToken', 'user'];
const profile = toPaths('user', `${GOLFER} birthYear homeLat homeLng homeLabel homeCountry radiusKm availability ownGenderOnly payoutAccountId status createdAt`);
const event = toPaths('event', `${EVENT} description actions`);
const listing = toPaths('listing', `${LISTING} shipsTo`);
const order = toPaths('order', `${ORDER} timeline actions`);
const payment = toPaths('payment', 'id providerIntentId amountMinor currency status purpose');

/** The status and response fields that other clients rely on. Additions are compatible. */
const CONTRACT = [
  ['GET /health', 200, []],
  ['POST /auth/sign-up', 202, []],
  ['POST /auth/forgot-password', 202, []],
  ['POST /auth/verify', 200, signIn],
  ['POST /auth/reset-password', 200, signIn],
  ['POST /auth/sign-in', 200, signIn],
  ['POST /auth/refresh', 200, ['accessToken', 'refreshToken']],
  ['POST /auth/sign-out', 200, []],
  ['DELETE /account', 200, []],
  ...['GET /profile', 'PUT /profile', 'PATCH /profile', 'PUT /profile/payout-account'].map((name) => [name, 200, profile]),
  ['GET /users/:id', 200, toPaths('user', GOLFER)],
  ['GET /places', 200, toPaths('places.0', 'label lat lng country timeZone')],
  ['POST /photos', 201, toPaths('photo', 'url thumbnailUrl')],
  ['GET /candidates', 200, toPaths('candidates.0', `${GOLFER} score distanceBand sharedSlots`)],
  ['POST /swipes', 200, toPaths('connection', 'user conversationId')],
  ['GET /connections', 200, toPaths('connections.0', 'user conversationId')],
  ['POST /blocks', 201, []],
  ['DELETE /blocks/:blockedId', 200, []],
  ['POST /reports', 201, toPaths('report', 'id reporterId targetType targetId reason state')],
  ['GET /events', 200, toPaths('events.0', EVENT)],
  ['POST /events', 201, event],
  ['GET /events/:id', 200, event],
  ['PATCH /events/:id', 200, event],
  ['POST /events/:id/join', 200, [...event, 'payment']],
  ...['leave', 'cancel', 'waitlist', 'attendees/:userId/approve', 'attendees/:userId/remove']
    .map((action) => [`POST /events/:id/${action}`, 200, event]),
  ['GET /events/:id/attendees', 200, toPaths('attendees.0', 'user state')],
  ['POST /events/:id/invites', 201, toPaths('invites.0', 'id eventId fromUserId toUserId state createdAt')],
  ['GET /listings', 200, toPaths('listings.0', LISTING)],
  ['POST /listings', 201, listing],
  ['GET /listings/:id', 200, listing],
  ['PATCH /listings/:id', 200, listing],
  ['POST /orders', 201, [...order, ...payment]],
  ['GET /orders', 200, toPaths('orders.0', ORDER)],
  ['GET /orders/:id', 200, order],
  ['PATCH /orders/:id', 200, order],
  ...['ship', 'receive', 'cancel', 'refund', 'dispute', 'withdraw-dispute']
    .map((action) => [`POST /orders/:id/${action}`, 200, order]),
  ['POST /payments/:id/confirm', 200, payment],
  ['GET /payments/:id', 200, payment],
  ['GET /earnings', 200, ['earnings.0.netMinor', ...toPaths('balance', 'heldMinor availableMinor paidOutMinor')]],
  ['GET /offerings', 200, toPaths('offerings.0', OFFERING)],
  ['POST /offerings', 201, toPaths('offering', `${OFFERING} sessions`)],
  ['GET /offerings/:id', 200, [...toPaths('offering', OFFERING), ...toPaths('offering.sessions.0', SESSION)]],
  ['POST /offerings/:id/sessions', 201, toPaths('session', SESSION)],
  ['POST /bookings', 201, [...toPaths('booking', BOOKING), ...payment]],
  ['GET /bookings', 200, toPaths('bookings.0', BOOKING)],
  ['POST /bookings/:id/cancel', 200, [...toPaths('booking', BOOKING), ...payment]],
  ['GET /conversations', 200, ['conversations.0.id']],
  ['GET /conversations/:id/messages', 200, toPaths('messages.0', MESSAGE)],
  ['GET /notifications', 200, ['notifications.0.id']],
  ['EMIT message:send', undefined, toPaths('message', `${MESSAGE} card.type card.id`)],
];

let scenario;
let samples;
const resetScenario = async () => {
  scenario = await createScenario(api);
  samples = buildSampleRequests(scenario);
};

const sendSample = (name, changes) => sendRequest(api, scenario.caller, name, {
  ...samples[name], input: { ...samples[name].input, ...changes },
});

describe('responses', () => {
  let responses;
  beforeAll(async () => {
    await resetScenario();
    responses = await sendRequests(api, scenario.caller, samples);
  });

  it.each(CONTRACT)('should keep the status and fields of %s', (name, status, paths) => {
    expect([responses[name].status, responses[name].body.success]).toEqual([status, true]);
    paths.forEach((path) => expect(responses[name].body).toHaveProperty(path));
  });

  it.each(CONTRACT.filter(([name, , [path]]) => name.startsWith('GET') && /^\w+\.0/.test(path)))('should include pagination in %s', (name) => {
    expect(responses[name].body.pagination).toEqual({ nextCursor: null, hasMore: false });
  });
});

describe('paging', () => {
  beforeAll(resetScenario);

  it.each([
    ['GET /connections', 'connections'], ['GET /conversations', 'conversations'], ['GET /events', 'events'],
    ['GET /conversations/:id/messages', 'messages'], ['GET /notifications', 'notifications'],
    ['GET /events/mine', 'events'], ['GET /events/invitable', 'events'], ['GET /events/:id/invitees', 'invitees'],
    ['GET /listings', 'listings'], ['GET /listings/mine', 'listings'], ['GET /orders', 'orders'],
    ['GET /earnings', 'earnings'], ['GET /offerings', 'offerings'],
  ])('should return every row of %s once with a limit of 1', async (name, key) => {
    const expectedRows = (await sendSample(name, { q: '' })).body[key];
    const pages = [];

    for (let cursor = ''; cursor !== null;) {
      const { body } = await sendSample(name, { q: '', limit: 1, cursor });
      pages.push(body[key]);
      cursor = body.pagination.nextCursor;
    }

    expect(expectedRows.length).toBeGreaterThan(1);
    expect(pages).toEqual(expectedRows.map((row) => [row]));
  });
});

describe('a create with a client id', () => {
  beforeAll(resetScenario);

  it.each([
    'POST /reports', 'POST /events', 'POST /events/:id/invites', 'POST /events/:id/announcements', 'POST /listings',
    'POST /orders', 'POST /addresses', 'POST /offerings', 'POST /offerings/:id/sessions', 'POST /bookings',
    'POST /applications', 'EMIT message:send',
  ])('should return one result when %s is sent twice at once', async (name) => {
    const id = randomUUID();

    const [first, second] = await Promise.all([sendSample(name, { id }), sendSample(name, { id })]);

    expect(first.outcome).toBe('ok');
    expect(second.body).toEqual(first.body);
  });
});

describe('input', () => {
  beforeAll(resetScenario);

  it.each([
    ['PUT /profile', 'photoUrl homeCountry ownGenderOnly'],
    ['GET /candidates', 'handicapMin handicapMax gender level radiusKm'],
    ['GET /events', 'type lat lng radiusKm q from to free canJoin sameGenderOnly limit cursor'],
    ['POST /events', 'handicapMin handicapMax description hostPlays venueAddress guests sameGenderOnly'],
    ['POST /events/:id/join', 'expectedTotalMinor'],
    ['POST /events/:id/leave', 'expectedRefundMinor'],
    ['POST /events/:id/cancel', 'reason'],
    ['POST /listings', 'status shipsTo description brand clubType hand flex loft size'],
    ['POST /orders', 'expectedTotalMinor shipLine2'],
    ['POST /orders/:id/dispute', 'photos'],
    ['POST /offerings', 'venueAddress active'],
    ['POST /bookings', 'expectedTotalMinor'],
    ['POST /bookings/:id/cancel', 'expectedRefundMinor'],
  ])('should accept %s without %s', async (name, fields) => {
    const omissions = Object.fromEntries(fields.split(' ').map((field) => [field, undefined]));

    expect((await sendSample(name, omissions)).outcome).toBe('ok');
  });

  it.each([
    '2030-05-18T17:00', '2030-05-19T00:00Z', '2030-05-19T05:30+05:30', '2030-05-19T05:30:00+0530',
    '2030-05-19T02:00:00+02', '2030-05-19T00:00:00.000000+00:00', '2030-05-19 00:00:00z',
  ])('should read the start %s as 17:00 in Arizona', async (startsAt) => {
    const { body } = await sendSample('POST /events', { startsAt, lat: 33.51, lng: -111.9 });

    expect(body.event?.startsAt).toBe('2030-05-18T17:00:00-07:00');
  });

  it('should read a JSON body of null as no input', async () => {
    const request = scenario.caller.post(`/events/${scenario.events.full}/waitlist`);

    expect((await request.type('json').send('null')).status).toBe(200);
  });
});
