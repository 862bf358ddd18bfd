import { Piscina } from 'piscina';

// One per job in a batch, so that a hanging server cannot make queued jobs expire.
const MAX_CONNECTIONS = 20;

/**
 * Returns `{ send({ to, subject, text, icalEvent? }), close() }`. Mail is composed and sent on a
 * worker thread, because one mail costs as much CPU time as a request.
 */
export default function createSmtpMailer({ smtpUrl, mailFrom }, log) {
  const threadPool = new Piscina({
    filename: new URL('./smtpWorker.js', import.meta.url).href,
    workerData: { smtpUrl, mailFrom, maxConnections: MAX_CONNECTIONS },
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: MAX_CONNECTIONS,
    // The default blocks an idle thread, which would then not see the server close a connection.
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 128 },
  });
  threadPool.on('error', (err) => log.error({ err }, 'the SMTP worker thread failed'));
  return { send: (mail) => threadPool.run(mail), close: () => threadPool.destroy() };
}
