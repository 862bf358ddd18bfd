import {
  afterAll, beforeAll, describe, expect, it, onTestFinished, vi,
} from 'vitest';
import createHttpClient from '../../support/httpClient.js';
import startProcessorServer from '../../support/processorServer.js';
import { newEmail } from '../../support/profiles.js';
import startServerProcess from '../../support/serverProcess.js';
import { REQUIRED_SETTINGS } from '../../support/settings.js';
import { confirmPayment, createSale, getOrder } from '../../support/shop.js';
import startSmtpServer from '../../support/smtpServer.js';
import useTestApi from '../../support/testApi.js';

// The in-process API creates the fixtures, in the database that the server process uses.
const api = useTestApi();
let smtp;
let processor;
let server;

const startServer = (onLogEntry) => startServerProcess({
  ...REQUIRED_SETTINGS,
  ...processor.getSettings('server'),
  DATABASE_URL: api.ctx.config.databaseUrl,
  SMTP_URL: smtp.url,
  TRUSTED_PROXIES: '1',
  RATE_LIMIT_FACTOR: '0.01',
}, onLogEntry);

beforeAll(async () => {
  api.clock.set(Date.now());
  [smtp, processor] = await Promise.all([startSmtpServer(), startProcessorServer()]);
  server = await startServer();
});

afterAll(async () => {
  await server.kill();
  await Promise.all([smtp.stop(), processor.stop()]);
});

describe('the production entry point', () => {
  it('should send mail through SMTP_URL', async () => {
    const email = newEmail();

    await createHttpClient(server.url).post('/auth/sign-up', { email }).expect(202);

    const mail = await vi.waitUntil(() => smtp.mails.find(({ to }) => to === email), 20_000);
    expect(mail.text).toMatch(/\b\d{6}\b/);
  });

  it('should charge through the PAYMENT_GATEWAY module', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');

    const { body } = await confirmPayment(createHttpClient(server.url, buyer.accessToken), order);

    expect(await processor.gateway.intents()).toContainEqual({
      intentId: body.payment.providerIntentId, purpose: 'order', amountMinor: 11250, currency: 'USD', status: 'succeeded',
    });
  });

  it('should rate-limit by the address that the proxy appends', async () => {
    const getStatus = async (forwardedFor) => (
      await createHttpClient(server.url).post('/auth/sign-in', {}).set('X-Forwarded-For', forwardedFor)
    ).status;
    for (const spoofed of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) await getStatus(`${spoofed}, 203.0.113.7`);

    expect([await getStatus('203.0.113.7'), await getStatus('203.0.113.8')]).toEqual([429, 400]);
  });

  it('should finish a payment in progress before it exits on repeated SIGTERM', async () => {
    const logMessages = [];
    const drainingServer = await startServer(({ msg }) => logMessages.push(msg));
    onTestFinished(() => drainingServer.kill());
    const { buyer, order } = await createSale(api, 'pending_payment');
    const charge = processor.interceptNextCharge('server');
    const status = confirmPayment(createHttpClient(drainingServer.url, buyer.accessToken), order)
      .then((response) => response.status);
    const sendProcessorReply = await charge;

    const exitCode = drainingServer.terminate();
    await vi.waitUntil(() => logMessages.includes('draining'), 20_000);
    drainingServer.signalGroup('SIGTERM');
    sendProcessorReply();

    expect([await status, await exitCode, (await getOrder(buyer, order)).status]).toEqual([200, 0, 'paid']);
  });
});
