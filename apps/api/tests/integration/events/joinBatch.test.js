import { describe, expect, it } from 'vitest';
import { after, HOUR, MINUTE } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import processJoins from '../../../services/events/joinBatch.js';
import { lockGolfersExclusively } from '../../../services/people/golferLocks.js';
import createBlock from '../../../services/safety/blocks.create.service.js';
import createEventHelpers from '../../support/events.js';
import { waitForLockWaiters } from '../../support/races.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  addInvitee, addPlayer, addToWaitlist, createEvent, getEvent,
} = createEventHelpers(api);

/** Returns each request's payment, null or error. A golfer may carry `expectedTotalMinor`. */
const runBatch = (event, golfers, ctx = api.ctx) => inTransaction(ctx, (tx) => processJoins(
  tx,
  event.id,
  golfers.map(({ id, expectedTotalMinor }) => ({ userId: id, expectedTotalMinor })),
));

const getOutcomes = (results) => results.map((result) => result?.code ?? 'ok');

const getPlayerIds = async (event) => (await getEvent(event)).players.map(({ id }) => id);

const createOpenEvent = (overrides) => createEvent({ capacity: 2, hostPlays: false, ...overrides });

/** Returns an event for three with one open seat, and one held for `holder` from the waitlist. */
const createEventWithOffer = async () => {
  const event = await createEvent({ capacity: 3, guests: ['Sam', 'Kim'] });
  const holder = await addToWaitlist(event);
  await event.host.patch(event.path, { guests: [] }).expect(200);
  return { event, holder };
};

/** Returns an event with one open seat. Only `requester` needs the host's approval to join. */
const createPrivateEvent = async (overrides) => {
  const event = await createEvent({ capacity: 3, visibility: 'private', ...overrides });
  const player = await addPlayer(event, await addInvitee(event));
  return {
    event, player, requester: await addInvitee(event, player), invitee: await addInvitee(event),
  };
};

/** Returns a context whose clock advances by 1 ms on every reading. */
const createTickingContext = () => ({
  ...api.ctx,
  clock: {
    now() {
      api.clock.advance(1);
      return api.clock.now();
    },
  },
});

describe('joins that share a transaction', () => {
  it.each([['free', 0], ['paid', 9500]])('should stop at the capacity of a %s event', async (_name, priceMinor) => {
    const event = await createOpenEvent({ priceMinor });

    const results = await runBatch(event, await api.golfers(4));

    expect(getOutcomes(results)).toEqual(['ok', 'ok', 'full', 'full']);
  });

  it('should list the players in the order of their requests', async () => {
    const event = await createOpenEvent({ capacity: 8 });
    const golfers = await api.golfers(8);

    await runBatch(event, golfers);

    expect(await getPlayerIds(event)).toEqual(golfers.map(({ id }) => id));
  });

  it('should refuse each ineligible golfer without using a seat', async () => {
    const event = await createOpenEvent({ handicapMax: 20 });
    const [blocked, stale, first, second] = await api.golfers(4, { handicap: 10 });
    await api.block(event.host, blocked);
    const beginner = await api.golfer({ handicap: 28 });

    const results = await runBatch(event, [
      blocked, beginner, { ...stale, expectedTotalMinor: 500 }, first, second,
    ]);

    expect(getOutcomes(results)).toEqual(['not_found', 'handicap_limit', 'price_changed', 'ok', 'ok']);
  });

  it('should give one seat for a duplicate request', async () => {
    const event = await createOpenEvent();
    const [first, second] = await api.golfers(2);

    const results = await runBatch(event, [first, first, second, second]);

    expect(getOutcomes(results)).toEqual(['ok', 'ok', 'ok', 'ok']);
    expect(await getPlayerIds(event)).toEqual([first.id, second.id]);
  });

  it('should open one payment for a duplicate request', async () => {
    const event = await createOpenEvent({ priceMinor: 9500 });
    const golfer = await api.golfer();

    const [payment, repeated] = await runBatch(event, [golfer, golfer]);

    expect(repeated).toMatchObject({ id: payment.id, amountMinor: 9500 });
  });

  it('should return each golfer their own payment', async () => {
    const event = await createOpenEvent({ priceMinor: 9500 });
    const golfers = await api.golfers(2);

    const payments = await runBatch(event, golfers);

    expect(payments.map(({ payerId }) => payerId)).toEqual(golfers.map(({ id }) => id));
  });

  it("should keep a held seat when its holder's request is last", async () => {
    const { event, holder } = await createEventWithOffer();

    const results = await runBatch(event, [...await api.golfers(2), holder]);

    expect(getOutcomes(results)).toEqual(['ok', 'full', 'ok']);
  });

  it("should not count a held seat twice when its holder's request is first", async () => {
    const { event, holder } = await createEventWithOffer();

    const results = await runBatch(event, [holder, ...await api.golfers(2)]);

    expect(getOutcomes(results)).toEqual(['ok', 'ok', 'full']);
  });

  it('should pass an expired offer to the waitlist first', async () => {
    const event = await createEvent({ capacity: 2, guests: ['Sam'] });
    const [first, second] = [await addToWaitlist(event), await addToWaitlist(event)];
    await event.host.patch(event.path, { guests: [] }).expect(200);
    api.clock.advance(12 * HOUR);

    const results = await runBatch(event, [await api.golfer(), first, second]);

    expect(getOutcomes(results)).toEqual(['full', 'full', 'ok']);
  });

  it('should not use a seat for a request that needs approval', async () => {
    const {
      event, player, requester, invitee,
    } = await createPrivateEvent();

    await runBatch(event, [requester, invitee]);

    expect(await getPlayerIds(event)).toEqual([event.host.id, player.id, invitee.id]);
  });

  it('should not refuse a duplicate of an accepted request', async () => {
    const { event, requester, invitee } = await createPrivateEvent();

    const results = await runBatch(event, [requester, invitee, requester]);

    expect(getOutcomes(results)).toEqual(['ok', 'ok', 'ok']);
  });

  it('should refuse only the paying golfer when there is no gateway', async () => {
    const { event, requester, invitee } = await createPrivateEvent({ priceMinor: 9500 });

    const results = await runBatch(event, [invitee, requester], { ...api.ctx, gateway: null });

    expect(getOutcomes(results)).toEqual(['payments_unavailable', 'ok']);
  });

  it.each([2, 6, 10, 14])('should not oversell when a second offer expires %i ms into the batch', async (delayMs) => {
    const event = await createEvent({ capacity: 3, guests: ['Sam', 'Kim'] });
    await addToWaitlist(event);
    const secondHolder = await addToWaitlist(event);
    await event.host.patch(event.path, { guests: ['Sam'] }).expect(200);
    api.clock.advance(MINUTE);
    await event.host.patch(event.path, { guests: [] }).expect(200);
    api.clock.set(after(api.clock.now(), 12 * HOUR - delayMs));

    await runBatch(event, [secondHolder, ...await api.golfers(8)], createTickingContext());

    expect(await getPlayerIds(event)).toHaveLength(3);
  });

  it('should notify the host of the count after each join', async () => {
    const event = await createEvent({ capacity: 4 });
    const [first, second] = await api.golfers(2);

    await runBatch(event, [first, second]);

    expect((await event.host.get('/notifications')).body.notifications).toMatchObject([
      { title: `${second.displayName} joined Saturday foursome`, body: '3 of 4 are going.' },
      { title: `${first.displayName} joined Saturday foursome`, body: '2 of 4 are going.' },
    ]);
  });

  it('should mail every player a calendar file', async () => {
    const golfers = await api.golfers(2);

    await runBatch(await createOpenEvent(), golfers);

    const expectedMails = [{ subject: "You're going to Saturday foursome", icalEvent: { method: 'PUBLISH' } }];
    expect(await api.mailsTo(golfers[0].email)).toMatchObject(expectedMails);
    expect(await api.mailsTo(golfers[1].email)).toMatchObject(expectedMails);
  });
});

describe('a join by a golfer who is locked', () => {
  /** Sends the join after `lockGolfer(tx)`, and commits after `whileLocked`. Returns its status. */
  const joinDuringLock = async (event, golfer, lockGolfer, whileLocked = () => {}) => {
    const { response } = await inTransaction(api.ctx, async (tx) => {
      await lockGolfer(tx);
      await tx.db.waitForSent();
      const pendingResponse = Promise.resolve(golfer.post(`${event.path}/join`));
      await waitForLockWaiters(api, 1);
      await whileLocked();
      return { response: pendingResponse };
    });
    return (await response).status;
  };

  it('should see a block that commits meanwhile', async () => {
    const [event, golfer] = await Promise.all([createOpenEvent(), api.golfer()]);
    const blockGolfer = (tx) => createBlock(tx, event.host, { blockedId: golfer.id });

    expect(await joinDuringLock(event, golfer, blockGolfer)).toBe(404);
  });

  it('should not delay a later join', async () => {
    const event = await createOpenEvent();
    const [locked, later] = await api.golfers(2);
    const lockGolfer = (tx) => lockGolfersExclusively(tx, [locked.id]);

    await joinDuringLock(event, locked, lockGolfer, () => addPlayer(event, later));

    expect(await getPlayerIds(event)).toEqual([later.id, locked.id]);
  });
});
