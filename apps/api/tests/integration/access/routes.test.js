import {
  beforeAll, describe, expect, it,
} from 'vitest';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import { ROUTE_NAMES } from '../../support/routes.js';
import buildSampleRequests from '../../support/samples/sampleRequests.js';
import createScenario, { createVerifiedGolfer } from '../../support/samples/scenario.js';
import { sendRequest, sendRequests } from '../../support/samples/sendRequest.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const PUBLIC_ROUTES = [
  'GET /health', 'GET /photos/:file', 'GET /share/events/:id', 'GET /share/golfers/:id', 'GET /auth/about',
  'POST /auth/sign-up', 'POST /auth/verify', 'POST /auth/forgot-password', 'POST /auth/reset-password',
  'POST /auth/sign-in', 'POST /auth/refresh', 'POST /auth/sign-out',
];

const hasPathParameter = (name) => name.includes('/:');

/**
 * Declares one test per route. `sendAll(scenario, samples)` returns the responses by name.
 * `exceptions` lists routes by outcome; any other, including a new one, must have the default.
 */
const testEveryRoute = ({ sendAll, getDefaultOutcome, exceptions = {} }) => {
  let responses;
  beforeAll(async () => {
    const scenario = await createScenario(api);
    responses = await sendAll(scenario, buildSampleRequests(scenario));
  });
  const getExpectedOutcome = (name) => (
    Object.keys(exceptions).find((key) => exceptions[key].includes(name)) ?? getDefaultOutcome(name)
  );

  it.each(ROUTE_NAMES.map((name) => [name, getExpectedOutcome(name)]))('should answer %s with %s', (name, expected) => {
    expect(responses[name].outcome, responses[name].text).toBe(expected);
  });
};

it('should have exactly one sample request per route and socket event', async () => {
  const samples = buildSampleRequests(await createScenario(api));

  expect(Object.keys(samples).sort()).toEqual(ROUTE_NAMES.toSorted());
});

describe('the golfer that the samples belong to', () => {
  testEveryRoute({
    sendAll: ({ caller }, samples) => sendRequests(api, caller, samples),
    getDefaultOutcome: () => 'ok',
  });
});

describe('a signed-out caller', () => {
  testEveryRoute({
    sendAll: (_scenario, samples) => sendRequests(api, {}, samples),
    getDefaultOutcome: () => 'unauthenticated',
    exceptions: { ok: PUBLIC_ROUTES },
  });
});

describe('a suspended golfer', () => {
  testEveryRoute({
    sendAll: async ({ caller }, samples) => {
      await suspendAccount(api.ctx, caller.id, 'Repeated no-shows.');
      return sendRequests(api, caller, samples);
    },
    getDefaultOutcome: () => 'unauthenticated',
    exceptions: { forbidden: ['POST /auth/sign-in'], unauthenticated: ['POST /auth/refresh'], ok: PUBLIC_ROUTES },
  });
});

describe('an account without a profile', () => {
  testEveryRoute({
    sendAll: async (_scenario, { 'PUT /profile': { input }, ...samples }) => ({
      ...await sendRequests(api, await api.account(), samples),
      'PUT /profile': await sendRequest(api, await api.account(), 'PUT /profile', { input: { ...input, photoUrl: null } }),
    }),
    getDefaultOutcome: () => 'forbidden',
    exceptions: {
      ok: [...PUBLIC_ROUTES, 'GET /profile', 'PUT /profile', 'PUT /profile/password', 'GET /places', 'POST /photos', 'DELETE /account'],
    },
  });
});

describe("a stranger who sends another golfer's ids", () => {
  testEveryRoute({
    sendAll: async (_scenario, samples) => (
      sendRequests(api, await createVerifiedGolfer(api), samples)
    ),
    getDefaultOutcome: (name) => (hasPathParameter(name) ? 'not_found' : 'ok'),
    exceptions: {
      ok: [
        ...PUBLIC_ROUTES, 'GET /users/:id', 'GET /listings/:id', 'GET /offerings/:id', 'POST /events/:id/join',
        'POST /events/:id/waitlist', 'DELETE /blocks/:blockedId',
      ],
      not_found: ['EMIT message:send', 'EMIT event:watch', 'GET /events/invitable'],
      forbidden: [
        'PATCH /events/:id', 'POST /events/:id/cancel', 'GET /events/:id/roster',
        'GET /events/:id/roster.csv', 'GET /events/:id/host-again', 'POST /events/:id/announcements',
        'POST /events/:id/find-players', 'POST /events/:id/attendees/:userId/remove', 'GET /events/:id/invitees',
        'POST /events/:id/invites', 'PATCH /listings/:id', 'DELETE /listings/:id', 'PATCH /offerings/:id',
        'POST /offerings/:id/sessions', 'PATCH /offerings/:id/sessions/:sessionId',
        'POST /offerings/:id/sessions/:sessionId/cancel', 'GET /offerings/:id/sessions/:sessionId/bookings',
      ],
      // These samples contain a photo that the stranger did not upload.
      invalid: ['PUT /profile', 'PATCH /profile', 'POST /listings'],
      wrong_state: ['POST /events/:id/leave', 'POST /applications'],
    },
  });
});

describe('a golfer whom the other party has blocked', () => {
  const OWN_RESOURCE_ROUTES = [
    'PATCH /events/:id', 'POST /events/:id/cancel', 'GET /events/:id/roster', 'GET /events/:id/roster.csv',
    'GET /events/:id/host-again', 'POST /events/:id/announcements', 'POST /events/:id/find-players',
    'GET /events/:id/invitees', 'PATCH /listings/:id', 'DELETE /listings/:id', 'PATCH /offerings/:id',
    'POST /offerings/:id/sessions', 'PATCH /offerings/:id/sessions/:sessionId', 'PATCH /addresses/:id',
    'DELETE /addresses/:id', 'DELETE /blocks/:blockedId', 'GET /payments/:id',
  ];
  const PAID_ORDER_AND_BOOKING_ROUTES = [
    'GET /orders/:id', 'POST /orders/:id/ship', 'POST /orders/:id/receive', 'POST /orders/:id/cancel',
    'POST /orders/:id/refund', 'POST /orders/:id/dispute', 'POST /orders/:id/dispute-reply',
    'POST /orders/:id/withdraw-dispute', 'GET /bookings/:id', 'POST /bookings/:id/cancel',
    'GET /offerings/:id/sessions/:sessionId/bookings', 'POST /offerings/:id/sessions/:sessionId/cancel',
  ];

  testEveryRoute({
    sendAll: async ({ caller, partner, candidate }, samples) => {
      await partner.post('/blocks', { blockedId: caller.id }).expect(201);
      await candidate.post('/blocks', { blockedId: caller.id }).expect(201);
      return sendRequests(api, caller, samples);
    },
    getDefaultOutcome: (name) => (hasPathParameter(name) ? 'not_found' : 'ok'),
    exceptions: {
      ok: [...PUBLIC_ROUTES, ...OWN_RESOURCE_ROUTES, ...PAID_ORDER_AND_BOOKING_ROUTES],
      not_found: [
        'POST /swipes', 'POST /conversations', 'EMIT message:send', 'EMIT event:watch', 'POST /reports',
        'GET /events/invitable', 'POST /orders', 'POST /bookings',
      ],
      // The block cancelled the unpaid order.
      wrong_state: ['PATCH /orders/:id'],
      unavailable: ['POST /payments/:id/confirm'],
    },
  });
});
