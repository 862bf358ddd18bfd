import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_FILE = fileURLToPath(new URL('../../server.js', import.meta.url));

/** Starts the production entry point with `settings`, and resolves once it is listening. */
export default function startServerProcess(settings, onLogEntry = () => {}) {
  const child = spawn(process.execPath, [SERVER_FILE], {
    env: { ...process.env, ...settings }, stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  const stop = (signal) => {
    child.kill(signal);
    return exitCode;
  };

  return new Promise((resolve, reject) => {
    exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening.`)));
    createInterface(child.stdout).on('line', (line) => {
      // SIGKILL can truncate the last line.
      if (!line.endsWith('"}')) return;
      const entry = JSON.parse(line);
      onLogEntry(entry);
      if (entry.msg === 'Teeward is listening') resolve({ url: `http://127.0.0.1:${entry.port}`, stop });
    });
  });
}
