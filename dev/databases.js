import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const ALREADY_EXISTS = ['42P04', '23505'];

/** `DATABASE_URL`, or a local `teeward_dev`. pg cannot connect with no user, so one is filled. */
export const devDatabaseUrl = () => {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/teeward_dev');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
};

const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));
const sibling = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;
const quoted = (url) => pg.escapeIdentifier(nameOf(url));

const onServer = async (url, work) => {
  const client = new pg.Client({ connectionString: sibling(url, 'postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect();
  return work(client).finally(() => client.end());
};

/** The address of a throwaway database on the development server. */
export const scratchDatabaseUrl = (purpose) => (
  sibling(devDatabaseUrl(), `teeward_${purpose}_${randomBytes(6).toString('hex')}`)
);

/** Does nothing if it exists, so that a user who may not create databases can be given one. */
export const createDatabase = (url, { templateUrl } = {}) => onServer(url, async (client) => {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [nameOf(url)]);
  if (rowCount > 0) return;
  const template = templateUrl ? ` TEMPLATE ${quoted(templateUrl)}` : '';
  await client.query(`CREATE DATABASE ${quoted(url)}${template}`).catch((error) => {
    if (!ALREADY_EXISTS.includes(error.code)) throw error;
  });
});

export const dropDatabase = (url) => onServer(url, (client) => (
  client.query(`DROP DATABASE IF EXISTS ${quoted(url)} WITH (FORCE)`)
));
