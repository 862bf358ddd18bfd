import pino from 'pino';

// An SMTP server's or a gateway's error can quote a golfer's address.
const redactEmails = (text) => text?.replace(/[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g, '[email]');

// PostgreSQL errors carry row values in their other fields, so only these are logged.
const serializeError = ({
  name, code, message, stack,
}) => ({
  name, code, message: redactEmails(message), stack: redactEmails(stack),
});

export default function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
