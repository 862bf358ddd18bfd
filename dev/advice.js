import { devDatabaseUrl } from './databases.js';

const UNREACHABLE = ['ECONNREFUSED', 'ECONNRESET', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENETUNREACH', '57P03'];
const [WRONG_PASSWORD, ROLE_REFUSED, NOT_PERMITTED] = ['28P01', '28000', '42501'];
// A validation message starts with the name of the invalid setting.
const SETTING_ERROR_PATTERN = /^[A-Z_]+ must be /;

const getDatabaseAdvice = ({ code, message }) => {
  const { host, username, pathname } = new URL(devDatabaseUrl());
  const [role, database] = [username, pathname.slice(1)].map(decodeURIComponent);
  const setUrl = (user) => `set DATABASE_URL=postgres://${user}:PASSWORD@${host}${pathname}`;

  if (UNREACHABLE.includes(code) || /^(timeout expired|Connection terminated)/.test(message)) {
    return `PostgreSQL can't be reached at ${host}: start it, or set DATABASE_URL to a server that is running.`;
  }
  if (code === WRONG_PASSWORD || /^SASL: .*password/.test(message)) {
    return `PostgreSQL requires a valid password for "${role}": ${setUrl(username)}.`;
  }
  if (code === ROLE_REFUSED) {
    return `PostgreSQL has no role "${role}" that may sign in: run \`createuser --createdb ${role}\` as its administrator, or ${setUrl('USER')}.`;
  }
  if (code === NOT_PERMITTED) {
    return `The role "${role}" may not create or change the database "${database}": run \`createdb --owner ${role} ${database}\` as PostgreSQL's administrator, or set DATABASE_URL to a database that it owns.`;
  }
  return null;
};

/** Returns one sentence on how to fix the start-up `error`, or null if no fix is known. */
export default function getAdvice(error) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken: stop the program that uses it, or set ${error.setting ?? 'PORT'} to a free port.`;
  }
  if (error.code === 'EADDRNOTAVAIL') {
    return `${error.address} is not an address of this computer: set HOST=0.0.0.0 to open the API to your network.`;
  }
  if (error.code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL must be an address like postgres://user:password@host/teeward.';
  }
  if (SETTING_ERROR_PATTERN.test(error.message)) return error.message;
  if (/^ERR_PARSE_ARGS/.test(error.code)) return 'The only option is --no-seed: everything else is a setting, as docs/development.md lists.';
  return getDatabaseAdvice(error);
}
