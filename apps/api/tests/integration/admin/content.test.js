import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { DAY } from '@teeward/rules/time';
import { createLesson, createPaidLesson, fetchBooking } from '../../support/academy.js';
import { createSignedInAdmin } from '../../support/adminConsole.js';
import createEventHelpers from '../../support/events.js';
import { createMarket } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent, addPlayer, getPaymentStatus } = createEventHelpers(api);
let admin;
beforeAll(async () => { admin = await createSignedInAdmin(api); });

const FORM = { note: 'Against the terms.' };

describe('listings', () => {
  it('should show only the listings that match a search', async () => {
    const { listing } = await createMarket(api, { title: 'Piqué polo' });
    await createMarket(api);

    const page = await admin.getPage('/listings', { q: 'PIQUE' });

    expect(page.match(/listings\/[\w-]+/g)).toEqual([`listings/${listing.id}`]);
  });

  it("should list a suspended seller's listing only under that seller", async () => {
    const { seller, listing } = await createMarket(api);

    await admin.submitForm(`/users/${seller.id}/suspend`, FORM);

    expect(await admin.getPage('/listings')).not.toContain(listing.id);
    expect(await admin.getPage('/listings', { userId: seller.id })).toContain(listing.id);
  });

  it('should hide a removed listing from buyers', async () => {
    const { buyer, listing } = await createMarket(api);

    await admin.submitForm(`/listings/${listing.id}/remove`, FORM);

    expect((await buyer.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('should not let the seller republish a removed listing', async () => {
    const { seller, listing } = await createMarket(api);

    await admin.submitForm(`/listings/${listing.id}/remove`, FORM);

    expect((await seller.patch(`/listings/${listing.id}`, { status: 'active' })).status).toBe(409);
  });
});

describe('events and lessons', () => {
  it('should show only the events that match a search, private ones included', async () => {
    const event = await createEvent({ title: 'Señor cup', visibility: 'private' });
    await createEvent();

    const page = await admin.getPage('/events', { q: 'senor' });

    expect(page.match(/events\/[\w-]+\/remove/g)).toEqual([`events/${event.id}/remove`]);
  });

  it.each(['/events', '/lessons', '/users'])('should find nothing in %s for a search without letters or digits', async (path) => {
    await Promise.all([createEvent(), createLesson(api)]);

    expect(await admin.getPage(path, { q: '$$$' })).not.toMatch(/users\/[\w-]+/);
  });

  it('should hide a removed event', async () => {
    const event = await createEvent();

    await admin.submitForm(`${event.path}/remove`, FORM);

    expect((await event.host.get(event.path)).status).toBe(404);
  });

  it('should refund an event cancelled after its end', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const player = await addPlayer(event);
    await api.advance(5 * DAY);

    await admin.submitForm(`${event.path}/cancel`, FORM);

    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it('should refund a lesson cancelled after its end', async () => {
    const lesson = await createPaidLesson(api);
    await api.advance(5 * DAY);
    const [path] = /\/lessons\/[\w-]+\/cancel/.exec(await admin.getPage('/lessons'));

    await admin.submitForm(path);

    expect((await fetchBooking(lesson)).booking.state).toBe('refunded');
  });

  it.each([['userId', 'id'], ['q', 'displayName']])("should find one instructor's ended lesson by %s", async (parameter, field) => {
    const [{ instructor, session }] = await Promise.all([createLesson(api), createLesson(api)]);
    await api.advance(5 * DAY);

    const page = await admin.getPage('/lessons', { [parameter]: instructor[field] });

    expect(page.match(/lessons\/[\w-]+\/cancel/g)).toEqual([`lessons/${session.id}/cancel`]);
  });
});
