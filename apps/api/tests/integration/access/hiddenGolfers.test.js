import { randomUUID } from 'node:crypto';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import { connectRecordingSocket } from '../../support/recordingSocket.js';
import { PASSWORD } from '../../support/profiles.js';
import buildSampleRequests from '../../support/samples/sampleRequests.js';
import createScenario from '../../support/samples/scenario.js';
import { sendRequest, sendRequests } from '../../support/samples/sendRequest.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const HIDING_ACTIONS = {
  'blocked by the caller': ({ caller }, golfer) => caller.post('/blocks', { blockedId: golfer.id }).expect(201),
  'blocking the caller': ({ caller }, golfer) => golfer.post('/blocks', { blockedId: caller.id }).expect(201),
  suspended: (_scenario, golfer) => suspendAccount(api.ctx, golfer.id, 'Repeated no-shows.'),
  deleted: async (_scenario, golfer) => {
    const { body: { orders } } = await golfer.get('/orders', { role: 'seller' });
    for (const { id } of orders) await golfer.post(`/orders/${id}/refund`).expect(200);
    await golfer.delete('/account', { password: PASSWORD }).expect(200);
  },
};

/** Further requests for routes that have more than one view. A label follows the route name. */
const buildExtraViews = ({ events, conversations, listings }) => ({
  "GET /events/:id (a friend's)": { params: [events.hostedByFriend] },
  "GET /events/:id/attendees (a friend's)": { params: [events.hostedByFriend] },
  'GET /events/:id/attendees (requests)': { params: [events.hostedPrivate] },
  'GET /events/:id/calendar.ics (public)': { params: [events.open] },
  'GET /events/mine (all)': {},
  'GET /events/mine (past)': { input: { state: 'past' } },
  'GET /conversations/:id/messages (cards)': { params: [conversations.friend] },
  'GET /conversations/card (listing)': { input: { type: 'listing', id: listings.offered } },
  'GET /listings (all)': {},
  'GET /orders (purchases)': {},
  'GET /bookings (all)': {},
});

/** What `partner` and `candidate` can try in order to reach `caller`. */
const contactCaller = async ({
  caller, partner, candidate, conversations, events, lessons,
}) => {
  await partner.post(`/events/${events.joined}/announcements`, { text: 'Bring water.' });
  await partner.post(`/events/${events.open}/invites`, { toUserIds: [caller.id] });
  await sendRequest(api, partner, 'EMIT message:send', {
    input: { id: randomUUID(), conversationId: conversations.partner, text: 'Are you there?' },
  });
  await candidate.post(`/events/${events.hosted}/join`);
  const { body: { payment } } = await candidate.post('/bookings', { sessionId: lessons.own.sessionId });
  if (payment) await candidate.post(`/payments/${payment.id}/confirm`);
  await api.advance(10 * MINUTE);
};

const omitOpenDealings = (_key, value) => (
  ['paid', 'shipped', 'disputed'].includes(value?.status) || value?.state === 'confirmed' ? undefined : value
);

/** Applies `hideGolfer` to `partner` and `candidate`, and returns where `caller` sees them. */
const findAppearances = async (hideGolfer) => {
  const scenario = await createScenario(api);
  const {
    caller, partner, candidate, marker,
  } = scenario;
  for (const golfer of [partner, candidate]) await hideGolfer(scenario, golfer);
  const earlierMailCount = (await api.mailsTo(caller.email)).length;
  const socket = await connectRecordingSocket(api.url, caller.accessToken);

  await contactCaller(scenario);
  const { 'DELETE /account': deletion, ...samples } = buildSampleRequests(scenario);
  const responses = await sendRequests(api, caller, { ...buildExtraViews(scenario), ...samples });
  // The acknowledgement arrives after every event that was emitted before it.
  await socket.emitWithAck('event:unwatch', { eventId: scenario.events.open });
  socket.close();
  responses['DELETE /account'] = await sendRequest(api, caller, 'DELETE /account', deletion);
  const mails = (await api.mailsTo(caller.email)).slice(earlierMailCount);

  const pattern = new RegExp([marker, partner.id, candidate.id].join('|'));
  const hasAppearance = (value) => pattern.test(JSON.stringify(value, omitOpenDealings));
  const events = socket.eventLog.filter(hasAppearance).map(({ event }) => event);
  return {
    routes: Object.entries(responses)
      .filter(([, { body, text }]) => hasAppearance('success' in body ? body : text))
      .map(([name]) => name),
    events: [...new Set(events)].sort(),
    mailSubjects: mails.filter(hasAppearance).map(({ subject }) => subject.replaceAll(marker, 'Z')),
  };
};

describe('a golfer who is not hidden', () => {
  let appearances;
  beforeAll(async () => { appearances = await findAppearances(() => {}); });

  it('should appear in responses', () => {
    expect(appearances.routes).toEqual(expect.arrayContaining([
      'GET /candidates', 'POST /swipes', 'GET /connections', 'GET /users/:id', 'GET /conversations',
      'POST /conversations', 'GET /conversations/:id', 'GET /conversations/:id/messages',
      'GET /conversations/:id/messages (cards)', 'GET /conversations/card', 'GET /conversations/card (listing)',
      'GET /notifications', 'GET /events', 'GET /events/pins', 'GET /events/mine', 'GET /events/mine (all)',
      'GET /events/invitable', 'GET /events/:id', "GET /events/:id (a friend's)", 'GET /events/:id/attendees',
      "GET /events/:id/attendees (a friend's)", 'GET /events/:id/attendees (requests)',
      'GET /events/:id/calendar.ics (public)', 'GET /events/:id/roster', 'GET /events/:id/roster.csv',
      'GET /events/:id/host-again', 'GET /events/:id/invitees', 'GET /share/events/:id', 'GET /listings',
      'GET /listings (all)', 'GET /listings/:id', 'GET /orders', 'GET /orders (purchases)', 'GET /orders/:id',
      'GET /offerings', 'GET /offerings/:id', 'POST /bookings', 'GET /bookings', 'POST /bookings/:id/cancel',
    ]));
  });

  it('should appear in socket events', () => {
    expect(appearances.events)
      .toEqual(['conversation:matched', 'invite:new', 'message:new', 'notification:new', 'order:updated']);
  });

  it('should appear in mail', () => {
    expect(appearances.mailSubjects).toEqual(expect.arrayContaining([
      'Pat Z invited you to Z open', 'Cam Z joined Saturday foursome', 'New booking', 'Pat Z sent you 5 messages',
    ]));
  });
});

// The block list has to name the blocked. A share page has no viewer for a block to apply to, and
// a golfer's page only repeats the id in its URL.
describe.each([
  ['blocked by the caller', ['GET /share/events/:id', 'GET /share/golfers/:id', 'GET /blocks']],
  ['blocking the caller', ['GET /share/events/:id', 'GET /share/golfers/:id']],
  ['suspended', ['GET /share/golfers/:id']],
  ['deleted', ['GET /share/golfers/:id']],
])('a golfer who is %s', (state, exemptRoutes) => {
  let appearances;
  beforeAll(async () => { appearances = await findAppearances(HIDING_ACTIONS[state]); });

  it('should appear in no response, apart from open orders and bookings', () => {
    expect(appearances.routes).toEqual(exemptRoutes);
  });

  it('should appear in no socket event', () => {
    expect(appearances.events).toEqual([]);
  });

  it('should appear in no mail', () => {
    expect(appearances.mailSubjects).toEqual([]);
  });
});
