import nodemailer from 'nodemailer';
import { SECOND } from '@teeward/rules/time';

/** @returns {{ send: (mail: { to, subject, text, icalEvent? }) => Promise<unknown> }} */
export default function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  }, { from: mailFrom, disableFileAccess: true, disableUrlAccess: true });
  return { send: (mail) => transport.sendMail(mail) };
}
