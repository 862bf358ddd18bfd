import { once } from 'node:events';
import { callbackify, promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import sql, { empty } from 'sql-template-tag';
import waitUntilNone from './waitUntilNone.js';

const MAX_MAILS_LISTED = 200;

/** An SMTP server on loopback that keeps whatever it receives and passes nothing on. */
export default async function startInbox({ db, clock, log }) {
  const keep = async (stream, { envelope }) => {
    const { subject, text = '', attachments } = await simpleParser(stream, { skipTextToHtml: true });
    const mail = JSON.stringify({
      subject,
      text: text.trimEnd(),
      sentAt: clock.now(),
      attachments: attachments.filter(({ filename }) => filename).map((file) => ({
        filename: file.filename, contentType: file.contentType, text: file.content.toString(),
      })),
    });
    for (const { address } of envelope.rcptTo) {
      await db.run(sql`INSERT INTO dev.mails (recipient, mail) VALUES (${address.toLowerCase()}, ${mail})`);
    }
  };

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'], disableReverseLookup: true, onData: callbackify(keep),
  });
  smtp.on('error', (err) => log.warn({ err }, 'the inbox lost a connection'));
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  // Mail queued later is not waited for, so a busy API still answers.
  const waitForQueuedMail = async () => {
    const { askedAt } = await db.row(sql`SELECT now()::text AS asked_at`);
    await waitUntilNone(db, sql`
      SELECT 1 FROM pgboss.job
      WHERE name = 'mail' AND state IN ('created', 'active') AND created_on <= ${askedAt} LIMIT 1`);
  };

  return {
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,

    /** Newest first, including every mail that was queued before the call. */
    async list(to) {
      await waitForQueuedMail();
      const rows = await db.rows(sql`
        SELECT id, recipient, mail FROM dev.mails ${to ? sql`WHERE recipient = ${to}` : empty}
        ORDER BY id DESC LIMIT ${MAX_MAILS_LISTED}`);
      return rows.map(({ id, recipient, mail }) => ({ id, to: recipient, ...mail }));
    },

    stop: promisify(smtp.close.bind(smtp)),
  };
}
