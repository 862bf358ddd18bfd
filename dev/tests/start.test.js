import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  describe, expect, it, onTestFinished,
} from 'vitest';

const START_FILE = fileURLToPath(new URL('../start.js', import.meta.url));
const PORT_SETTINGS = ['PORT', 'RCT_METRO_PORT', 'PREVIEW_PORT'];

/** Starts a loopback server that resets every connection. */
const startResettingServer = async () => {
  const server = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => { server.close(); });
  return server;
};

const findFreePorts = async () => {
  const servers = await Promise.all(PORT_SETTINGS.map(startResettingServer));
  const entries = PORT_SETTINGS.map((setting, index) => [setting, servers[index].address().port]);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return Object.fromEntries(entries);
};

const runStart = async (settings) => promisify(execFile)(process.execPath, [START_FILE], {
  env: { ...process.env, ...await findFreePorts(), ...settings },
});

describe('npm run dev', () => {
  it('should print one sentence when PostgreSQL is unreachable', async () => {
    const { port } = (await startResettingServer()).address();

    await expect(runStart({ DATABASE_URL: `postgres://127.0.0.1:${port}/teeward` })).rejects.toMatchObject({
      code: 1,
      stderr: `PostgreSQL can't be reached at 127.0.0.1:${port}: start it, or set DATABASE_URL to a server that is running.\n`,
    });
  });

  it.each(PORT_SETTINGS)('should name %s when that port is in use', async (setting) => {
    const { port } = (await startResettingServer()).address();

    await expect(runStart({ [setting]: port })).rejects.toMatchObject({
      code: 1,
      stderr: `Port ${port} is taken: stop the program that uses it, or set ${setting} to a free port.\n`,
    });
  });
});
