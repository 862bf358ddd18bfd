import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';

const MAX_PORT = 65535;

/** Returns the URL at which this computer reaches a server bound to `host` and `port`. */
export const formatUrl = (host, port) => {
  if (['0.0.0.0', '::'].includes(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

/** Returns the port in the environment variable `setting`. Throws if it is invalid or in use. */
export const readFreePort = async (setting, defaultPort, host) => {
  const port = Number(process.env[setting] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${setting} must be a whole number from 1 to ${MAX_PORT}.`);
  }
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error) => { throw Object.assign(error, { setting }); });
  await once(server.close(), 'close');
  return port;
};
