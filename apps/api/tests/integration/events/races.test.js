import sql from 'sql-template-tag';
import {
  afterAll, beforeAll, describe, expect, it, vi,
} from 'vitest';
import { HOUR, MINUTE } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import startApi from '../../../runtime.js';
import createEventHelpers from '../../support/events.js';
import createHttpClient from '../../support/httpClient.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, confirmPayment, createEvent, getEvent, startJoin,
} = createEventHelpers(api);

const RACER_COUNT = 50;
const ONE_WINNER = { ok: 1, full: 49 };

// One node serialises its joins to an event, so only several nodes contend for the row lock.
const extraNodes = [];

beforeAll(async () => {
  const dependencies = { ...api.ctx, config: { ...api.ctx.config, databasePoolSize: 2 } };
  extraNodes.push(await startApi(dependencies), await startApi(dependencies));
});

afterAll(() => Promise.all(extraNodes.map((node) => node.stop())));

const assignToNode = (golfer, index) => {
  const urls = [api.url, ...extraNodes.map(({ port }) => `http://127.0.0.1:${port}`)];
  return { ...golfer, ...createHttpClient(urls[index % urls.length], golfer.accessToken) };
};

const countOutcomes = (responses) => responses.reduce((counts, { body }) => {
  const outcome = body.code ?? 'ok';
  return { ...counts, [outcome]: (counts[outcome] ?? 0) + 1 };
}, {});

const joinAndPay = async (event, golfer) => {
  const response = await golfer.post(`${event.path}/join`);
  return response.body.payment ? confirmPayment(golfer, response.body.payment) : response;
};

const payForSeat = (_event, payer) => confirmPayment(payer, payer.payment);

const approveRequest = (event, golfer) => event.host.post(`${event.path}/attendees/${golfer.id}/approve`);

const countBlockedQueries = (tx) => tx.db.run(sql`
  SELECT FROM pg_locks l JOIN pg_database d ON d.oid = l.database
  WHERE d.datname = current_database() AND l.locktype = 'tuple'`);

/**
 * Sends one request per golfer and counts the responses by outcome. The event's row stays locked
 * until several requests are blocked on it, so that their transactions overlap in every run.
 */
const runRace = async (event, golfers, sendRequest) => {
  const clients = golfers.map(assignToNode);
  const { responses } = await inTransaction(api.ctx, async (tx) => {
    await tx.db.run(sql`SELECT FROM events WHERE id = ${event.id} FOR UPDATE`);
    const pendingResponses = Promise.all(clients.map((client) => sendRequest(event, client)));
    await vi.waitUntil(async () => await countBlockedQueries(tx) >= 3, { timeout: 15_000 });
    return { responses: pendingResponses };
  });
  return countOutcomes(await responses);
};

// Each test uses its own price, which identifies its intents in the gateway's record.
const countCharges = async ({ priceMinor }) => (await api.gateway.intents())
  .filter(({ amountMinor, status }) => amountMinor === priceMinor && status !== 'created').length;

describe('50 golfers on three nodes racing for the last seat', () => {
  it('should seat one in a free event', async () => {
    const event = await createEvent({ capacity: 2 });
    const golfers = await api.golfers(RACER_COUNT);
    expect(await runRace(event, golfers, joinAndPay)).toEqual(ONE_WINNER);
    expect((await getEvent(event)).players).toHaveLength(2);
  });

  it('should seat and charge one in a paid event', async () => {
    const event = await createEvent({ capacity: 2, priceMinor: 9501 });
    const golfers = await api.golfers(RACER_COUNT);
    expect(await runRace(event, golfers, joinAndPay)).toEqual(ONE_WINNER);
    expect([(await getEvent(event)).players.length, await countCharges(event)]).toEqual([2, 1]);
  });

  it('should seat and charge one when all pay after their holds expired', async () => {
    const event = await createEvent({ capacity: 2, priceMinor: 9502 });
    const payers = [];
    for (const golfer of await api.golfers(RACER_COUNT)) {
      payers.push({ ...golfer, payment: (await startJoin(event, golfer)).payment });
      api.clock.advance(10 * MINUTE);
    }
    await api.advance();
    expect(await runRace(event, payers, payForSeat)).toEqual(ONE_WINNER);
    expect([(await getEvent(event)).players.length, await countCharges(event)]).toEqual([2, 1]);
  });

  it('should seat one when the host approves every request at once', async () => {
    const event = await createEvent({ capacity: 3, visibility: 'private' });
    const player = await addPlayer(event, await addInvitee(event));
    const golfers = await api.golfers(RACER_COUNT);
    await Promise.all(golfers.map((golfer) => api.connect(player, golfer)));
    await player.post(`${event.path}/invites`, { toUserIds: golfers.map(({ id }) => id) }).expect(201);
    await Promise.all(golfers.map((golfer) => startJoin(event, golfer)));
    expect(await runRace(event, golfers, approveRequest)).toEqual(ONE_WINNER);
    expect((await getEvent(event)).players).toHaveLength(3);
  });

  it('should seat and charge one from the waitlist', async () => {
    const event = await createEvent({
      capacity: 2, guests: ['Sam'], priceMinor: 9503, startsIn: 5 * HOUR,
    });
    const golfers = await api.golfers(RACER_COUNT);
    await Promise.all(golfers.map((golfer) => golfer.post(`${event.path}/waitlist`).expect(200)));
    await event.host.patch(event.path, { guests: [] }).expect(200);
    expect(await runRace(event, golfers, joinAndPay)).toEqual(ONE_WINNER);
    expect([(await getEvent(event)).players.length, await countCharges(event)]).toEqual([2, 1]);
  });
});
