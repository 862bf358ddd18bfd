import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPaidLesson, fetchBooking } from '../../support/academy.js';
import createEventHelpers from '../../support/events.js';
import { plainPicture, postPhoto } from '../../support/pictures.js';
import { PASSWORD } from '../../support/profiles.js';
import { createMarket, createSale } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const {
  createEvent, getEvent, addPlayer, getPaymentStatus,
} = createEventHelpers(api);

const deleteAccount = (golfer, password = PASSWORD) => golfer.delete('/account', { password });
const getUserRow = ({ id }) => api.db.row(sql`SELECT * FROM users WHERE id = ${id}`);

describe('DELETE /account', () => {
  it('should keep the account when the password is wrong', async () => {
    const golfer = await api.golfer();

    await deleteAccount(golfer, 'not-the-password').expect(400);

    expect((await golfer.get('/profile')).status).toBe(200);
  });

  it('should invalidate both tokens', async () => {
    const golfer = await api.golfer();

    await deleteAccount(golfer).expect(200);

    expect((await golfer.get('/profile')).status).toBe(401);
    expect((await api.anonymous.post('/auth/refresh', { refreshToken: golfer.refreshToken })).status).toBe(401);
  });

  it('should close open sockets', async () => {
    const golfer = await api.golfer();
    const socket = await golfer.socket();

    await deleteAccount(golfer).expect(200);

    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  });

  it('should free the e-mail address of an account without a profile', async () => {
    const account = await api.account();
    const { email } = account;
    await deleteAccount(account).expect(200);

    await api.anonymous.post('/auth/sign-up', { email }).expect(202);
    const [code] = /\d{6}/.exec((await api.mailsTo(email)).at(-1).text);
    const { body } = await api.anonymous.post('/auth/verify', { email, code, password: PASSWORD }).expect(200);

    expect(body.accountId).not.toBe(account.id);
  });

  it('should erase the profile', async () => {
    const golfer = await api.golfer({ payout: true });

    await deleteAccount(golfer).expect(200);

    expect(await getUserRow(golfer)).toMatchObject({
      displayName: 'Deleted golfer', searchText: '', birthYear: 0, homeLat: 0, homeLng: 0, homeLabel: '', payoutAccountId: null,
    });
  });

  it('should remove uploaded photos', async () => {
    const golfer = await api.golfer();
    const bytes = await plainPicture(64, 64).jpeg().toBuffer();
    const { photo } = (await postPhoto(api, golfer, bytes)).body;

    await deleteAccount(golfer).expect(200);
    await api.advance();

    expect((await api.anonymous.get(photo.url)).status).toBe(404);
  });

  it('should remove listings', async () => {
    const { seller, buyer, listing } = await createMarket(api);

    await deleteAccount(seller).expect(200);

    expect((await buyer.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('should refund the players of a hosted event', async () => {
    const event = await createEvent({ priceMinor: 9500 });
    const player = await addPlayer(event);

    await deleteAccount(event.host).expect(200);

    expect(await getPaymentStatus(player)).toBe('refunded');
  });

  it("should free the golfer's seat", async () => {
    const event = await createEvent();

    await deleteAccount(await addPlayer(event)).expect(200);

    expect((await getEvent(event)).goingCount).toBe(1);
  });

  it("should refund an instructor's students", async () => {
    const lesson = await createPaidLesson(api);

    await deleteAccount(lesson.instructor).expect(200);
    await api.advance();

    expect((await fetchBooking(lesson)).payment.status).toBe('refunded');
  });

  it.each(['paid', 'shipped', 'disputed'])('should refuse a seller with a %s order and list it', async (status) => {
    const { seller, order } = await createSale(api, status);

    const { body } = await deleteAccount(seller).expect(409);

    expect(body).toMatchObject({ code: 'open_orders', orders: [{ id: order.id, status }] });
    expect((await seller.get('/profile')).body.user.email).toBe(seller.email);
  });

  it('should keep the payout account while earnings are unpaid', async () => {
    const { seller } = await createSale(api, 'delivered');

    await deleteAccount(seller).expect(200);

    expect((await getUserRow(seller)).payoutAccountId).toMatch(/^acct_/);
  });
});
