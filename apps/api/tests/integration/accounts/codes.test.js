import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '@teeward/rules/time';
import createHttpClient from '../../support/httpClient.js';
import { newEmail, PASSWORD } from '../../support/profiles.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const requestCode = async (route, email) => {
  await api.anonymous.post(route, { email }).expect(202);
  return /\d{6}/.exec((await api.mailsTo(email.trim().toLowerCase())).at(-1).text)[0];
};
const verify = (email, code, password = PASSWORD) => api.anonymous.post('/auth/verify', { email, code, password });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('signing up', () => {
  it('should trade the mailed code for a sign-in, however the address and code are typed', async () => {
    const email = newEmail();
    const code = await requestCode('/auth/sign-up', ` ${email.toUpperCase()} `);
    const { body } = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
    expect(body.user).toBeNull();
    await createHttpClient(api.url, body.accessToken).get('/profile').expect(200, { success: true, user: null });
    await verify(email, code).expect(400);
  });

  it.each([[10 * MINUTE - 1, 200], [10 * MINUTE, 400]])('should answer a code %i ms old with %i', async (age, status) => {
    const email = newEmail();
    const code = await requestCode('/auth/sign-up', email);
    api.clock.advance(age);
    await verify(email, code).expect(status);
  });

  it.each([[10 * MINUTE - 1, 1], [10 * MINUTE, 0]])('should, %i ms after mailing a code, leave %i stored', async (age, expected) => {
    const email = newEmail();
    await requestCode('/auth/sign-up', email);
    await api.advance(age);
    expect(await api.db.rows(sql`SELECT 1 FROM email_codes WHERE email = ${email}`)).toHaveLength(expected);
  });

  it.each([[4, 200], [5, 400]])('should answer the right code after %i wrong ones with %i', async (length, status) => {
    const email = newEmail();
    const code = await requestCode('/auth/sign-up', email);
    await Promise.all(Array.from({ length }, () => verify(email, otherThan(code)).expect(400)));
    await verify(email, code).expect(status);
  });

  it.each([
    ['seven77', /at least 8/], ['Password123', /too common/], ['é'.repeat(37), /too long/],
  ])('should refuse the password %s and keep the code good', async (password, message) => {
    const email = newEmail();
    const code = await requestCode('/auth/sign-up', email);
    const { body } = await verify(email, code, password).expect(400);
    expect(body.fields.password).toMatch(message);
    await verify(email, code).expect(200);
  });

  it('should answer alike whether or not an address has an account', async () => {
    const { email } = await api.golfer();
    const input = { code: '123456', password: 'not-the-password' };
    for (const route of ['sign-up', 'verify', 'forgot-password', 'reset-password', 'sign-in']) {
      const known = await api.anonymous.post(`/auth/${route}`, { ...input, email });
      const unknown = await api.anonymous.post(`/auth/${route}`, { ...input, email: newEmail() });
      expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
    }
  });
});

describe('resetting a password', () => {
  it('should set the new password, end other sign-ins and lift a lockout', async () => {
    const golfer = await api.golfer();
    const { email } = golfer;
    const socket = await golfer.socket();
    const signIn = (password) => api.anonymous.post('/auth/sign-in', { email, password });
    await Promise.all(Array.from({ length: 10 }, () => signIn('a wrong guess').expect(401)));
    await signIn(PASSWORD).expect(429);

    const code = await requestCode('/auth/forgot-password', email);
    const { body } = await api.anonymous.post('/auth/reset-password', { email, code, password: 'a brand new grip' }).expect(200);

    expect(body.user.id).toBe(golfer.id);
    await golfer.get('/profile').expect(401);
    await expect.poll(() => socket.connected).toBe(false);
    await signIn(PASSWORD).expect(401);
    await signIn('a brand new grip').expect(200);
  });
});
