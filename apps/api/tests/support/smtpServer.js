import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that appends `{ to, subject, text }` to `mails`. */
export default async function startSmtpServer({ mails = [], port = 0, ...options } = {}) {
  const recordMail = async (stream, { envelope }) => {
    const { subject, text } = await simpleParser(stream, { skipTextToHtml: true });
    mails.push({ to: envelope.rcptTo[0].address, subject, text });
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: callbackify(recordMail),
    ...options,
  });
  // A killed client resets its connection.
  smtp.on('error', () => {});
  const server = smtp.listen(port, '127.0.0.1');
  await once(server, 'listening');

  const boundPort = server.address().port;
  return {
    mails,
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    stop: () => new Promise((resolve) => { smtp.close(resolve); }),
  };
}
