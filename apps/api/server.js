import { startWorkers } from './jobs/workers.js';
import { systemClock } from './lib/clock.js';
import collectGarbage from './lib/collectGarbage.js';
import readConfig from './lib/config.js';
import createLogger from './lib/logger.js';
import createSmtpMailer from './lib/mailer.js';
import loadPaymentGateway from './lib/paymentGateway.js';
import startApi from './runtime.js';
import { loadGazetteer } from './services/places/gazetteer.js';

try {
  const config = readConfig(process.env);
  const log = createLogger(config.logLevel);
  const gateway = config.gatewayModule ? await loadPaymentGateway(config.gatewayModule) : null;
  await loadGazetteer();
  // After the allocation rate of start-up, V8 would let the heap quadruple before it collects.
  await collectGarbage();
  const api = await startApi({
    config, log, gateway, clock: systemClock, mailer: createSmtpMailer(config, log),
  });
  const stopWorkers = startWorkers(api.ctx);
  log.info({ port: api.port, payments: Boolean(gateway) }, 'Teeward is listening');

  // A signal to the process group arrives twice, because npm forwards it as well.
  let isDraining = false;
  const drain = async (signal) => {
    if (isDraining) return;
    isDraining = true;
    log.info({ signal }, 'draining');
    await stopWorkers();
    await api.stop();
    process.exit(0);
  };
  process.on('SIGTERM', drain);
  process.on('SIGINT', drain);
} catch (error) {
  process.stderr.write(`Teeward could not start.\n${error.message || error.code}\n`);
  process.exit(1);
}
