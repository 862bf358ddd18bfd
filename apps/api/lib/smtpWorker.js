import nodemailer from 'nodemailer';
import { Piscina } from 'piscina';
import { SECOND } from '@teeward/rules/time';

// Enhanced status codes 5.1.1 to 5.1.3 (RFC 3463). Other refusals can be misconfiguration.
const INVALID_RECIPIENT = /^5\d\d[ -]5\.1\.[1-3]\b/;

const { smtpUrl, mailFrom, maxConnections } = Piscina.workerData;

const transport = nodemailer.createTransport({
  url: smtpUrl,
  pool: true,
  maxConnections,
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
}, { from: mailFrom, disableFileAccess: true, disableUrlAccess: true });

/** Returns for each mail true, false if its recipient does not exist, or a retryable error. */
export default function sendMails(mails) {
  return Promise.all(mails.map((mail) => transport.sendMail(mail).then(
    () => true,
    (error) => (INVALID_RECIPIENT.test(error.response) ? false : error),
  )));
}
