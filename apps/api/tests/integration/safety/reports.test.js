import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import createEventHelpers from '../../support/events.js';
import { createMarket } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent } = createEventHelpers(api);

const sendReport = (reporter, targetType, targetId, id) => reporter.post('/reports', {
  id, targetType, targetId, reason: 'This is abusive.',
});

const getSnapshot = async ({ body }) => (
  (await api.db.row(sql`SELECT snapshot FROM reports WHERE id = ${body.report.id}`)).snapshot
);

const createMessage = async () => {
  const [sender, recipient] = await api.golfers(2);
  const conversationId = await api.connect(sender, recipient);
  const id = randomUUID();
  await (await sender.socket()).emitWithAck('message:send', { id, conversationId, text: 'Pay me outside the app.' });
  return { id, sender, recipient };
};

describe('POST /reports', () => {
  it('should keep a listing as reported after the seller edits it', async () => {
    const { seller, buyer, listing } = await createMarket(api);
    const response = await sendReport(buyer, 'listing', listing.id).expect(201);

    await seller.patch(`/listings/${listing.id}`, { title: 'Nothing to see' }).expect(200);

    expect(await getSnapshot(response)).toMatchObject({ title: 'Ping G425 Max', photos: listing.photos });
  });

  it("should store an event's venue and description", async () => {
    const event = await createEvent({ description: 'Cash only.' });

    const response = await sendReport(await api.golfer(), 'event', event.id).expect(201);

    expect((await getSnapshot(response)).text).toBe('Saguaro Links\nCash only.');
  });

  it("should store a message's text for its recipient", async () => {
    const message = await createMessage();

    const response = await sendReport(message.recipient, 'message', message.id).expect(201);

    expect((await getSnapshot(response)).text).toBe('Pay me outside the app.');
  });

  it("should return 404 for a message in other golfers' chat", async () => {
    const message = await createMessage();

    expect((await sendReport(await api.golfer(), 'message', message.id)).status).toBe(404);
  });

  it('should return 404 for a private event', async () => {
    const event = await createEvent({ visibility: 'private' });

    expect((await sendReport(await api.golfer(), 'event', event.id)).status).toBe(404);
  });

  it("should reject a report of one's own content", async () => {
    const message = await createMessage();

    expect((await sendReport(message.sender, 'message', message.id)).status).toBe(400);
  });

  it('should return the first report for a repeated id', async () => {
    const [reporter, target] = await api.golfers(2);
    const id = randomUUID();

    const first = await sendReport(reporter, 'user', target.id, id).expect(201);
    const second = await sendReport(reporter, 'user', target.id, id).expect(201);

    expect(second.body).toEqual(first.body);
  });
});
