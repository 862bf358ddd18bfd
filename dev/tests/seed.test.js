import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import createHttpClient from '../../apps/api/tests/support/httpClient.js';
import { LOGINS } from '../logins.js';
import useDevApi from './support/devApiFixture.js';

const api = useDevApi({ seed: true });

const signIn = async ({ email, password }) => (await api.post('/auth/sign-in', { email, password })).body;
const listAccountIds = () => api.ctx.db.rows(sql`SELECT id FROM accounts ORDER BY id`);

describe('the seed', () => {
  it.each(LOGINS)('should create the test login $email with a profile', async (login) => {
    expect((await signIn(login)).user.displayName).toBe(login.name);
  });

  it('should upload a portrait that the API serves', async () => {
    const { user } = await signIn(LOGINS[0]);

    expect((await api.get(user.photoUrl)).headers['content-type']).toBe('image/jpeg');
  });

  it.each(['candidates', 'connections', 'conversations'])('should populate %s for the first test login', async (resource) => {
    const { accessToken } = await signIn(LOGINS[0]);

    const { body } = await createHttpClient(api.url, accessToken).get(`/${resource}`);

    expect(body[resource].length).toBeGreaterThan(2);
  });

  it('should give the first test login a purchase in each of the seven statuses', async () => {
    const { accessToken } = await signIn(LOGINS[0]);

    const { body } = await createHttpClient(api.url, accessToken).get('/orders');

    expect(new Set(body.orders.map(({ status }) => status)).size).toBe(7);
  });

  it('should date the messages of each chat in sequence', async () => {
    const misdatedMessages = await api.ctx.db.rows(sql`
      SELECT earlier.text, later.card_type FROM messages earlier
      JOIN messages later ON later.conversation_id = earlier.conversation_id AND later.seq = earlier.seq + 1
      WHERE later.created_at < earlier.created_at`);

    expect(misdatedMessages).toEqual([]);
  });

  it('should list notifications newest first', async () => {
    const { accessToken } = await signIn(LOGINS[0]);

    const { body } = await createHttpClient(api.url, accessToken).get('/notifications');

    const dates = body.notifications.map(({ createdAt }) => createdAt);
    expect(dates.length).toBeGreaterThan(10);
    expect(dates).toEqual(dates.toSorted().reverse());
  });

  it('should report its cities', async () => {
    const { body } = await api.get('/dev/logins');

    expect(body.cities.map(({ name }) => name)).toEqual(['Scottsdale', 'Austin', 'Charlotte', 'Edinburgh']);
  });

  it('should leave the inbox empty', async () => {
    expect((await api.get('/dev/mail')).body.mails).toEqual([]);
  });

  it('should not run again after a restart', async () => {
    const expectedIds = await listAccountIds();

    await api.restart();

    expect(await listAccountIds()).toEqual(expectedIds);
  });
});
