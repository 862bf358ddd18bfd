import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs `npm start` with `settings` in its own process group, and resolves once it is listening. */
export default function startServerProcess(settings, onLogEntry = () => {}) {
  const npm = spawn('npm', ['start'], {
    env: { ...process.env, ...settings }, stdio: ['ignore', 'pipe', 'inherit'], detached: true,
  });
  const exitCode = once(npm, 'close').then(([code]) => code);
  const signalGroup = (signal) => {
    if (npm.stdout.readable) process.kill(-npm.pid, signal);
    return exitCode;
  };
  const kill = () => signalGroup('SIGKILL');
  const terminate = () => {
    npm.kill('SIGTERM');
    return exitCode;
  };
  process.once('exit', kill);
  npm.once('close', () => process.off('exit', kill));

  return new Promise((resolve, reject) => {
    exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening.`)));
    createInterface(npm.stdout).on('line', (line) => {
      // Skips npm's banner, and a last line that SIGKILL truncated.
      if (!line.endsWith('"}')) return;
      const entry = JSON.parse(line);
      onLogEntry(entry);
      if (entry.msg !== 'Teeward is listening') return;
      resolve({
        url: `http://127.0.0.1:${entry.port}`, exitCode, kill, terminate, signalGroup,
      });
    });
  });
}
