import {
  beforeAll, describe, expect, it,
} from 'vitest';
import createHttpClient from '../../apps/api/tests/support/httpClient.js';
import { createGolfer } from '../../apps/api/tests/support/golfers.js';
import useDevApi from './support/devApiFixture.js';

const api = useDevApi();

describe('the dev API after a restart', () => {
  let golfer;

  beforeAll(async () => {
    golfer = await createGolfer(api);
    const { intentId } = await api.ctx.gateway.createIntent('order', 11250, 'USD');
    await api.ctx.gateway.confirm(intentId);
    await api.post('/dev/gateway', { confirm: 'pending' });
    await api.post('/dev/clock', { advanceMinutes: 90 });
    await api.post('/auth/sign-up', { email: 'newcomer@example.com' });
    await api.get('/dev/mail');

    await api.restart();
  });

  it('should keep a golfer signed in', async () => {
    const { body } = await createHttpClient(api.url, golfer.accessToken).get('/profile');

    expect(body.user.displayName).toBe(golfer.displayName);
  });

  it("should keep the gateway's intents", async () => {
    expect((await api.get('/dev/gateway')).body.intents).toMatchObject([{ amountMinor: 11250, status: 'succeeded' }]);
  });

  it("should keep the gateway's configured outcome", async () => {
    expect((await api.get('/dev/gateway')).body.behaviour.confirm).toBe('pending');
  });

  it('should keep the clock offset', async () => {
    expect((await api.get('/dev/clock')).body.offsetMinutes).toBe(90);
  });

  it('should keep the inbox', async () => {
    expect((await api.get('/dev/mail')).body.mails).toMatchObject([{ to: 'newcomer@example.com' }]);
  });
});
