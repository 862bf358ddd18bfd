import { randomUUID } from 'node:crypto';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import createLogger from '../../../lib/logger.js';
import { createSignedInAdmin } from '../../support/adminConsole.js';
import { connectRecordingSocket } from '../../support/recordingSocket.js';
import { PASSWORD } from '../../support/profiles.js';
import buildSampleRequests, { NEW_PASSWORD } from '../../support/samples/sampleRequests.js';
import createScenario from '../../support/samples/scenario.js';
import { sendRequest, sendRequests } from '../../support/samples/sendRequest.js';
import useTestApi from '../../support/testApi.js';

const logLines = [];
const api = useTestApi({ log: createLogger('debug', { write: (line) => logLines.push(line) }) });

describe('after a request to every route', () => {
  const OWN_PROFILE_ROUTES = ['GET /profile', 'PUT /profile', 'PATCH /profile', 'PUT /profile/payout-account', 'POST /auth/sign-in'];
  let scenario;
  let responses;
  let socketEvents;

  beforeAll(async () => {
    scenario = await createScenario(api);
    const socket = await connectRecordingSocket(api.url, scenario.caller.accessToken);
    responses = await sendRequests(api, scenario.caller, buildSampleRequests(scenario));
    socketEvents = { text: JSON.stringify(socket.eventLog) };
    socket.close();
    await createSignedInAdmin(api);
    await api.anonymous.post('/auth/sign-in').type('json').send(`{"password": "${PASSWORD}"`).expect(400);
  });

  const findRoutesMatching = (pattern) => Object.entries({ ...responses, socketEvents })
    .filter(([, { text }]) => new RegExp(pattern).test(text))
    .map(([name]) => name);

  it.each([
    'email', 'birthYear', 'homeLat', 'homeLng', 'homeLabel', 'homeCountry', 'radiusKm', 'availability', 'payoutAccountId',
  ])("should have returned %s only with the caller's own profile", (field) => {
    expect(findRoutesMatching(`"${field}":`)).toEqual(OWN_PROFILE_ROUTES);
  });

  it.each(['partner', 'candidate'])("should have returned none of the %s's private values under any name", async (role) => {
    const { body: { user } } = await scenario[role].get('/profile').expect(200);
    const patterns = [user.email, user.payoutAccountId, `:${user.homeLat}\\b`, `:${user.homeLng}\\b`];

    expect(findRoutesMatching(patterns.join('|'))).toEqual([]);
  });

  it('should have returned no numeric distance, hash or raw column', () => {
    expect(findRoutesMatching(/"(distance|distanceKm|home[XYZ]|\w*(Hash|Mask)|[a-z]+_[a-z_]+)":/)).toEqual([]);
  });

  it('should have returned tokens only from the routes that issue them', () => {
    expect(findRoutesMatching(/Token":|eyJhbGci/))
      .toEqual(['POST /auth/verify', 'POST /auth/reset-password', 'POST /auth/sign-in', 'POST /auth/refresh']);
  });

  it('should have returned no password or code', () => {
    const secrets = [PASSWORD, NEW_PASSWORD, `"${scenario.signUp.code}"`, `"${scenario.reset.code}"`];

    expect(findRoutesMatching(secrets.join('|'))).toEqual([]);
  });

  it('should have allowed an HTTP cache to store only photo files', () => {
    const cacheableRoutes = Object.entries(responses)
      .filter(([, { headers }]) => headers && headers['cache-control'] !== 'no-store')
      .map(([name]) => name);

    expect(cacheableRoutes).toEqual(['GET /photos/:file']);
  });

  it('should have logged the requests', () => {
    expect(logLines.join()).toContain('"method":"POST","path":"/auth/sign-in","status":200');
  });

  it('should have logged no credential or personal value', () => {
    const { caller, signUp, reset } = scenario;
    const secrets = [
      PASSWORD, NEW_PASSWORD, caller.accessToken, caller.refreshToken, `"${signUp.code}"`, `"${reset.code}"`,
      '@example.com', scenario.photoUrl, String(scenario.venue.lat), 'Fairway Dr',
    ];

    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });
});

it("should log a mail server's error without the recipient", () => {
  api.ctx.log.warn({ err: new Error('550 5.1.1 <sam.o@example.com>: mailbox unavailable') }, 'job failed');

  expect(logLines.at(-1)).toContain('550 5.1.1 <[email]>: mailbox unavailable');
  expect(logLines.at(-1)).not.toContain('sam.o');
});

describe('photos', () => {
  let scenario;
  let samples;
  beforeAll(async () => {
    scenario = await createScenario(api);
    samples = buildSampleRequests(scenario);
  });

  it.each([
    ["another golfer's upload", () => scenario.partner.photo()],
    ['a photo that does not exist', () => `/photos/${randomUUID()}.jpg`],
    ['an outside URL', () => `https://example.com${scenario.photoUrl}`],
    ['a protocol-relative URL', () => `//example.com${scenario.photoUrl}`],
    ['a data URL', () => 'data:image/png;base64,AAAA'],
  ])('should reject %s on every route that takes a photo', async (_label, getUrl) => {
    const url = await getUrl();
    const rejectedFields = {};

    for (const [name, { params, input = {} }] of Object.entries(samples)) {
      const json = JSON.stringify(input);
      if (json.includes(scenario.photoUrl)) {
        const request = { params, input: JSON.parse(json.replace(scenario.photoUrl, url)) };
        const { body } = await sendRequest(api, scenario.caller, name, request);
        rejectedFields[name] = Object.keys(body.fields ?? {}).join();
      }
    }

    expect(rejectedFields).toEqual({
      'EMIT message:send': 'imageUrl',
      'POST /listings': 'photos',
      'PATCH /listings/:id': 'photos',
      'POST /orders/:id/dispute': 'photos',
      'POST /orders/:id/dispute-reply': 'photos',
      'PUT /profile': 'photoUrl',
      'PATCH /profile': 'photoUrl',
    });
  });

  it('should store the same bytes from the same golfer under a new random UUID', async () => {
    const { body: { photo } } = await sendRequest(api, scenario.caller, 'POST /photos', samples['POST /photos']);

    expect(photo.url).toMatch(/^\/photos\/[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}\.jpg$/);
    expect(photo.url).not.toBe(scenario.photoUrl);
  });

  it.each([
    ['its directory', (url) => `${url.slice(0, 10)}/`],
    ['a prefix of its name', (url) => url.slice(0, -5)],
    ['a wildcard', (url) => `${url.slice(0, 10)}*.jpg`],
  ])('should not serve a photo for %s', async (_label, toGuess) => {
    expect((await api.anonymous.get(toGuess(scenario.photoUrl))).status).toBe(404);
  });
});
