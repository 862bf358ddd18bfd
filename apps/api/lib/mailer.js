import DataLoader from 'dataloader';
import pTimeout from 'p-timeout';
import { SECOND } from '@teeward/rules/time';
import createThread from './createThread.js';

// One per job in a batch, so that a hanging server cannot make queued jobs expire.
const MAX_CONNECTIONS = 20;
// Shorter than a job's expiry. A task never settles if its thread fails to restart.
const SEND_TIMEOUT = 50 * SECOND;

/**
 * Returns `{ send({ to, subject, text, icalEvent? }), close() }`. Mail is composed and sent on a
 * worker thread, because one mail costs as much CPU time as a request.
 */
export default function createSmtpMailer({ smtpUrl, mailFrom }, log) {
  const thread = createThread(new URL('./smtpWorker.js', import.meta.url), {
    workerData: { smtpUrl, mailFrom, maxConnections: MAX_CONNECTIONS },
    // On a busy machine, requests get the CPU first.
    niceIncrement: 10,
  });
  thread.on('error', (err) => log.error({ err }, 'the SMTP worker thread failed'));
  const sendBatch = (mails) => pTimeout(thread.run(mails), SEND_TIMEOUT);
  const batcher = new DataLoader(sendBatch, { cache: false });
  return { send: (mail) => batcher.load(mail), close: () => thread.destroy() };
}
