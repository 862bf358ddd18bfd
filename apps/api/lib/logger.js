import pino from 'pino';

// PostgreSQL errors carry row values in their other fields, so only these are logged.
const err = ({
  name, code, message, stack,
}) => ({
  name, code, message, stack,
});

export default function createLogger(level, destination) {
  return pino({ level, serializers: { err } }, destination);
}
