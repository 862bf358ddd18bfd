import jwt from 'jsonwebtoken';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import createExpiredToken from '../../support/expiredToken.js';
import { openSocket } from '../../support/recordingSocket.js';
import createHttpClient from '../../support/httpClient.js';
import { PASSWORD } from '../../support/profiles.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const refresh = ({ refreshToken }) => api.anonymous.post('/auth/refresh', { refreshToken });

describe('access tokens', () => {
  it('should last 15 minutes, for routes and sockets alike', async () => {
    const golfer = await api.golfer();
    const { iat, exp } = jwt.decode(golfer.accessToken);
    expect(exp - iat).toBe(900);
    const expired = createExpiredToken(api, golfer);
    await createHttpClient(api.url, expired).get('/profile').expect(401);
    await expect(openSocket(api.url, expired)).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });
});

describe('refresh tokens', () => {
  it('should stay good while the reply with their successor may have been lost', async () => {
    const golfer = await api.golfer();
    await refresh(golfer).expect(200);
    const { body } = await refresh(golfer).expect(200);
    await refresh(body).expect(200);
  });

  it('should end the sign-in when presented after their successor was used', async () => {
    const golfer = await api.golfer();
    const second = (await refresh(golfer)).body;
    const third = (await refresh(second)).body;
    await refresh(golfer).expect(401);
    await refresh(third).expect(401);
    await createHttpClient(api.url, third.accessToken).get('/profile').expect(401);
  });

  it('should end the sign-in for a successor that was never issued', async () => {
    const golfer = await api.golfer();

    await refresh({ refreshToken: `${golfer.refreshToken}.invented` }).expect(401);

    await refresh(golfer).expect(401);
  });

  it.each([['29 days 23 hours', 200], ['30 days', 401]])('should answer after %s idle with %i', async (idle, status) => {
    const golfer = await api.golfer();
    await api.db.run(sql`
      UPDATE sign_ins SET expires_at = expires_at - make_interval(secs => extract(epoch FROM ${idle}::interval))
      WHERE account_id = ${golfer.id}`);
    await refresh(golfer).expect(status);
  });
});

describe('after five refreshes', () => {
  const createSessions = async () => {
    const sessions = [await api.golfer()];
    while (sessions.length < 6) sessions.push((await refresh(sessions.at(-1)).expect(200)).body);
    return sessions;
  };

  it('should store only the first token, the last used one and its successor', async () => {
    const [{ id }] = await createSessions();

    expect(await api.db.rows(sql`
      SELECT 1 FROM refresh_tokens JOIN sign_ins s ON s.id = sign_in_id WHERE account_id = ${id}`)).toHaveLength(3);
  });

  it('should end the sign-in when a token that is no longer stored is presented', async () => {
    const sessions = await createSessions();

    await refresh(sessions[2]).expect(401);

    await refresh(sessions[5]).expect(401);
  });

  it.each([2, 5])('should sign out with token %i', async (index) => {
    const sessions = await createSessions();

    await api.anonymous.post('/auth/sign-out', { refreshToken: sessions[index].refreshToken }).expect(200);

    await createHttpClient(api.url, sessions[5].accessToken).get('/profile').expect(401);
  });
});

describe('with two phones signed in', () => {
  const twoPhones = async () => {
    const first = await api.golfer();
    const { body } = await api.anonymous.post('/auth/sign-in', { email: first.email, password: PASSWORD });
    return [first, createHttpClient(api.url, body.accessToken)];
  };

  it('should sign out one at once and leave the other', async () => {
    const [first, second] = await twoPhones();
    const socket = await first.socket();
    await api.anonymous.post('/auth/sign-out', { refreshToken: first.refreshToken }).expect(200);
    await first.get('/profile').expect(401);
    await expect.poll(() => socket.connected).toBe(false);
    await second.get('/profile').expect(200);
  });

  it('should sign the other out when one changes the password', async () => {
    const [first, second] = await twoPhones();
    const password = 'a brand new grip';
    await first.put('/profile/password', { currentPassword: 'a wrong guess', password }).expect(400);
    await first.put('/profile/password', { currentPassword: PASSWORD, password }).expect(200);
    await first.get('/profile').expect(200);
    await second.get('/profile').expect(401);
    await api.anonymous.post('/auth/sign-in', { email: first.email, password }).expect(200);
  });
});
