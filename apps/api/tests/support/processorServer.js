import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import createGateway from '../../../../dev/stand-ins/gateway.js';

const GATEWAY_MODULE = fileURLToPath(new URL('./processorGateway.js', import.meta.url));

/** Serves the stand-in gateway over loopback HTTP, so that its record outlives an API process. */
export default async function startProcessorServer() {
  const gateway = createGateway();
  const chargeInterceptors = [];

  const app = express().use(express.json());
  app.post('/:clientName/intents', async ({ body }, res) => {
    res.json(await gateway.createIntent(body.purpose, body.amountMinor, body.currency));
  });
  app.post('/:clientName/intents/:id/confirm', async ({ params }, res) => {
    const outcome = await gateway.confirm(params.id);
    if (outcome.status === 'succeeded' && chargeInterceptors[0]?.clientName === params.clientName) {
      await new Promise(chargeInterceptors.shift().onCharge);
    }
    res.json(outcome);
  });
  app.post('/:clientName/intents/:id/refund', async ({ params }, res) => {
    await gateway.refund(params.id);
    res.json({});
  });
  app.use((_error, _req, res, _next) => res.sendStatus(502));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    gateway,
    getSettings: (clientName) => ({
      PAYMENT_GATEWAY: GATEWAY_MODULE, PROCESSOR_URL: `http://127.0.0.1:${server.address().port}/${clientName}`,
    }),
    /** Resolves after the client's next charge, with a function that sends the withheld reply. */
    interceptNextCharge: (clientName) => new Promise((resolve) => {
      chargeInterceptors.push({ clientName, onCharge: resolve });
    }),
    stop: () => server.close().closeAllConnections(),
  };
}
