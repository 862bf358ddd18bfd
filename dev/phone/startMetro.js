import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatUrl } from '../ports.js';

const POLL_INTERVAL_MS = 250;
const CLI_FILE = path.join(createRequire(import.meta.url).resolve('react-native/package.json'), '../cli.js');

const isResponding = (url) => fetch(`${url}/status`).then(({ ok }) => ok, () => false);

/** Spawns `react-native start`. Returns `{ url, waitUntilReady, stop }` immediately. */
export default function startMetro({ host, port }) {
  const child = spawn(process.execPath, [CLI_FILE, 'start', '--host', host, '--port', port, '--no-interactive'], {
    cwd: new URL('../../apps/phone', import.meta.url),
    // stdout is mostly a banner. The phone displays build errors, and DevTools the app's logs.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = formatUrl(host, port);

  return {
    url,
    waitUntilReady: async () => {
      while (!await isResponding(url)) {
        const exitStatus = child.exitCode ?? child.signalCode;
        if (exitStatus !== null) throw new Error(`Metro exited with status ${exitStatus} before listening on port ${port}.`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
