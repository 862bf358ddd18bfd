import nodemailer from 'nodemailer';
import { SECOND } from '@teeward/rules/time';

/** Returns `{ send({ to, subject, text, icalEvent? }), close() }`. */
export default function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    // One per job in a batch, so that a hanging server cannot make queued jobs expire.
    maxConnections: 20,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  }, { from: mailFrom, disableFileAccess: true, disableUrlAccess: true });
  return { send: (mail) => transport.sendMail(mail), close: () => transport.close() };
}
