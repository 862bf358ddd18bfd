import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { DAY } from '@teeward/rules/time';
import { createGolfer } from '../../apps/api/tests/support/golfers.js';
import { newEmail, PASSWORD } from '../../apps/api/tests/support/profiles.js';
import useDevApi from './support/devApiFixture.js';

const api = useDevApi();

describe('GET /dev/mail', () => {
  it('should return a sign-up code that verifies the account', async () => {
    const email = newEmail();
    await api.post('/auth/sign-up', { email });

    const { body } = await api.get('/dev/mail', { to: email });
    const [code] = /\b\d{6}\b/.exec(body.mails[0].text);
    const response = await api.post('/auth/verify', { email, code, password: PASSWORD });

    expect(response.body).toMatchObject({ success: true, accessToken: expect.any(String) });
  });

  it('should filter by recipient regardless of letter case', async () => {
    const email = newEmail();
    await api.post('/auth/sign-up', { email });
    await api.post('/auth/sign-up', { email: newEmail() });

    const { body } = await api.get('/dev/mail', { to: email.toUpperCase() });

    expect(body.mails.map(({ to }) => to)).toEqual([email]);
  });

  it('should list the newest mail first', async () => {
    const [firstEmail, secondEmail] = [newEmail(), newEmail()];
    await api.post('/auth/sign-up', { email: firstEmail });
    await api.get('/dev/mail');
    await api.post('/auth/sign-up', { email: secondEmail });

    const { body } = await api.get('/dev/mail');

    expect(body.mails.slice(0, 2).map(({ to }) => to)).toEqual([secondEmail, firstEmail]);
  });
});

describe('/dev/gateway', () => {
  const createIntent = async () => (await api.ctx.gateway.createIntent('order', 11250, 'USD')).intentId;

  beforeEach(() => api.post('/dev/gateway', { confirm: 'succeed', refund: 'succeed' }));

  it('should fail a payment with the configured message', async () => {
    await api.post('/dev/gateway', { confirm: 'fail', message: 'Insufficient funds.' });

    const result = await api.ctx.gateway.confirm(await createIntent());

    expect(result).toEqual({ status: 'failed', message: 'Insufficient funds.' });
  });

  it('should apply a new outcome to a pending intent', async () => {
    const intentId = await createIntent();
    await api.post('/dev/gateway', { confirm: 'pending' });
    expect(await api.ctx.gateway.confirm(intentId)).toEqual({ status: 'pending' });

    await api.post('/dev/gateway', { confirm: 'succeed' });

    expect(await api.ctx.gateway.confirm(intentId)).toEqual({ status: 'succeeded' });
  });

  it('should reject a refund while refunds are set to fail', async () => {
    const intentId = await createIntent();
    await api.ctx.gateway.confirm(intentId);

    await api.post('/dev/gateway', { refund: 'fail' });

    await expect(api.ctx.gateway.refund(intentId)).rejects.toThrow('not taking refunds');
  });

  it('should list an intent with its amount and status', async () => {
    const intentId = await createIntent();
    await api.ctx.gateway.confirm(intentId);
    await api.ctx.gateway.refund(intentId);

    const { body } = await api.get('/dev/gateway');

    expect(body.intents.at(-1)).toMatchObject({ intentId, amountMinor: 11250, status: 'refunded' });
  });

  it('should reject an unknown outcome', async () => {
    const response = await api.post('/dev/gateway', { confirm: 'maybe' });

    expect(response.status).toBe(400);
    expect(response.body.fields.confirm).toContain('succeed, fail, pending');
  });
});

describe('POST /dev/clock', () => {
  it('should advance the clock that deadlines use', async () => {
    const initialOffsetMs = api.ctx.clock.offsetMs();

    await api.post('/dev/clock', { advanceMinutes: 1440 });

    expect(api.ctx.clock.offsetMs() - initialOffsetMs).toBe(DAY);
  });

  it('should not expire access tokens', async () => {
    const golfer = await createGolfer(api);

    await api.post('/dev/clock', { advanceMinutes: 20_160 });

    expect((await golfer.get('/profile')).status).toBe(200);
  });

  it('should reject a negative advanceMinutes', async () => {
    expect((await api.post('/dev/clock', { advanceMinutes: -1 })).status).toBe(400);
  });
});

describe('POST /dev/users/:id/flags', () => {
  it('should verify a golfer as a shop', async () => {
    const golfer = await createGolfer(api);

    await api.post(`/dev/users/${golfer.id}/flags`, { isShop: true });

    expect((await golfer.get('/profile')).body.user).toMatchObject({ isShop: true, isInstructor: false });
  });
});

describe('access to /dev', () => {
  it('should return 404 when the Host header is not a loopback name', async () => {
    expect((await api.get('/dev/mail').set('Host', 'teeward.example')).status).toBe(404);
  });

  it('should not allow cross-origin reads from a non-loopback origin', async () => {
    const response = await api.get('/dev/mail').set('Origin', 'https://teeward.example');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});
