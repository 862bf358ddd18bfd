import { randomUUID } from 'node:crypto';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { BAD_CURSORS, BAD_IDS, UNUSUAL_TEXTS } from '../../support/samples/badValues.js';
import buildSampleRequests from '../../support/samples/sampleRequests.js';
import createScenario from '../../support/samples/scenario.js';
import { fillPath, sendRequest } from '../../support/samples/sendRequest.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

let scenario;
const resetScenario = async () => { scenario = await createScenario(api); };

const listSamples = () => Object.entries(buildSampleRequests(scenario));

/** One request per input field of every sample, and per value of `getValues(value, field)`. */
const varyFields = (getValues) => listSamples().flatMap(([name, { params, input = {} }]) => (
  Object.entries(input).flatMap(([field, sampleValue]) => (
    getValues(sampleValue, field).map((value) => ({
      name, field, value, params, input: { ...input, [field]: value },
    }))
  ))
));

/** Sends `requests`, and describes each whose response fails `isExpected(response, request)`. */
const findUnexpected = async (requests, isExpected) => {
  expect(requests).not.toHaveLength(0);
  const descriptions = [];
  for (const request of requests) {
    const response = await sendRequest(api, scenario.caller, request.name, request);
    if (!isExpected(response, request)) {
      descriptions.push(`${request.name} ${request.field}=${JSON.stringify(request.value).slice(0, 40)}: ${response.outcome}`);
    }
  }
  return descriptions;
};

const isFieldError = ({ outcome, body }, { field }) => outcome === 'invalid' && field in body.fields;

describe('invalid input', () => {
  beforeAll(resetScenario);

  it.each([
    ['2,001 characters', 'x'.repeat(2001)],
    ['a huge number', 1e300],
  ])('should reject %s in every field', async (_label, value) => {
    // A number in a query string is a valid search text.
    const requests = varyFields((_value, field) => (field === 'q' && value === 1e300 ? [] : [value]));

    expect(await findUnexpected(requests, isFieldError)).toEqual([]);
  });

  it('should reject a repeated query key, or an array in place of a body field', async () => {
    expect(await findUnexpected(varyFields((value) => [[value, value]]), isFieldError)).toEqual([]);
  });

  it('should reject profanity in exactly the fields that strangers can read', async () => {
    const isFiltered = ({ text }) => text.includes("a word that isn't allowed");
    const requests = varyFields((value) => (Array.isArray(value) ? [['Oh shit']] : ['Oh shit']));
    const filteredFields = {};

    for (const request of requests.filter(({ name }) => !name.startsWith('GET'))) {
      if (isFiltered(await sendRequest(api, scenario.friend, request.name, request))) {
        filteredFields[request.name] = [...filteredFields[request.name] ?? [], request.field];
      }
    }

    const event = ['title', 'venueName', 'venueAddress', 'description', 'guests'];
    const listing = ['title', 'description', 'brand', 'size'];
    const offering = ['title', 'description', 'venueName', 'venueAddress'];
    expect(filteredFields).toEqual({
      'PUT /profile': ['displayName'],
      'PATCH /profile': ['displayName'],
      'POST /events': event,
      'PATCH /events/:id': event,
      'POST /events/:id/announcements': ['text'],
      'POST /events/:id/cancel': ['reason'],
      'POST /listings': listing,
      'PATCH /listings/:id': listing,
      'POST /offerings': offering,
      'PATCH /offerings/:id': offering,
      'POST /applications': ['shopName'],
    });
  });

  it('should reject a malformed cursor on every list', async () => {
    const requests = varyFields((_value, field) => (field === 'cursor' ? BAD_CURSORS : []));

    expect(await findUnexpected(requests, isFieldError)).toEqual([]);
  });

  it.each([
    '2207-05-18T17:00:00Z', '9999-12-31T23:59:59Z', '0001-01-01T00:00:00Z', '2030-02-30T17:00:00Z',
    `2030-05-18T17:00:00.${'0'.repeat(40)}Z`,
  ])('should reject the time %s', async (time) => {
    const requests = varyFields((_value, field) => (['startsAt', 'endsAt'].includes(field) ? [time] : []));

    expect(await findUnexpected(requests, isFieldError)).toEqual([]);
  });

  it('should reject a malformed id in every path', async () => {
    const requests = listSamples().flatMap(([name, { params = [], input }]) => (
      params.flatMap((_id, index) => BAD_IDS.map((value) => ({
        name, field: index, value, input, params: params.with(index, value),
      })))
    ));

    expect(await findUnexpected(requests, ({ status }) => [400, 404].includes(status))).toEqual([]);
  });

  it.each([
    ['truncated JSON', 400, 'json', '{"title": "Satur'],
    ['a JSON array', 400, 'json', '[]'],
    ['a URL-encoded form', 400, 'form', 'expectedTotalMinor=1'],
    ['more than 64 KB', 413, 'json', JSON.stringify({ title: 'x'.repeat(66_000) })],
  ])('should answer a body of %s with %i', async (_label, expectedStatus, type, body) => {
    const samples = listSamples().filter(([name, { input }]) => input && !/^(GET|EMIT)/.test(name));
    const statuses = {};

    for (const [name, { params }] of samples) {
      const [method, path] = name.split(' ');
      const request = scenario.caller[method.toLowerCase()](fillPath(path, params));
      statuses[name] = (await request.type(type).send(body)).status;
    }

    expect(statuses).toEqual(Object.fromEntries(samples.map(([name]) => [name, expectedStatus])));
  });

  it.each([[null], ['text'], [7], [[]], [Buffer.from('bytes')]])('should reject the socket payload %j', async (value) => {
    const requests = listSamples().filter(([name]) => name.startsWith('EMIT'))
      .map(([name]) => ({ name, value, input: value }));

    expect(await findUnexpected(requests, ({ outcome }) => outcome === 'invalid')).toEqual([]);
  });

  it.each([[{ sid: 1 }], [7], ['\0']])('should reject the socket token %j', async (accessToken) => {
    expect((await sendRequest(api, { accessToken }, 'EMIT event:watch', {})).outcome).toBe('unauthenticated');
  });

  it('should keep a socket working after unknown and unacknowledged events', async () => {
    const socket = await scenario.caller.socket();

    ['error', '__proto__', 'message:new', 'message:send'].forEach((event) => socket.emit(event, {}));

    expect(await socket.emitWithAck('event:unwatch', { eventId: randomUUID() })).toEqual({ success: true });
  });

  it('should close a socket that sends more than 100 KB', async () => {
    const socket = await scenario.caller.socket();

    await expect(socket.emitWithAck('message:send', { text: 'x'.repeat(100_001) })).rejects.toThrow('disconnected');
  });
});

describe('unusual input', () => {
  const getType = (value) => typeof value;
  const isHandled = ({ outcome }) => !['internal', 'service_unavailable'].includes(outcome);

  it.each([
    ['a NUL byte and a lone surrogate', 'string', (value) => [`${value}\0\ud800`]],
    ['special characters', 'string', () => UNUSUAL_TEXTS],
    ['values beyond the range of a column', 'number', () => [2 ** 31, 1e-321]],
  ])('should not fail on %s in any %s field', async (_label, type, getValues) => {
    await resetScenario();
    const requests = varyFields((value) => (getType(value) === type ? getValues(value) : []));

    expect(await findUnexpected(requests, isHandled)).toEqual([]);
  });

  it('should not fail on null in any field', async () => {
    await resetScenario();

    expect(await findUnexpected(varyFields(() => [null]), isHandled)).toEqual([]);
  });

  it("should not let a subnormal latitude break other golfers' lists", async () => {
    const [host, neighbor] = await api.golfers(2, { homeLat: 0.2, homeLng: 32.5 });
    await host.post('/events', {
      title: 'Equator open', venueName: 'Entebbe', lat: 1e-321, lng: 32.5, startsAt: '2030-05-18T17:00',
    }).expect(201);

    const { body } = await neighbor.get('/events');

    expect(body.events).toMatchObject([{ title: 'Equator open', lat: 0 }]);
  });
});
