import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65534, gid: 65534 };

/** Starts a throwaway PostgreSQL cluster that listens only on a Unix socket in its directory. */
export default async function startCluster() {
  const binDirectory = (await runFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'teeward-soak-'));
  const owner = process.getuid() === 0 ? NOBODY : null;
  if (owner) await chown(directory, owner.uid, owner.gid);

  const runTool = (name, ...args) => (
    runFile(path.join(binDirectory, name), ['--pgdata=data', ...args], { cwd: directory, ...owner })
  );
  const start = () => runTool('pg_ctl', 'start', '--log=log', `--options=-h '' -k '${directory}'`);
  const stop = (mode) => runTool('pg_ctl', 'stop', `--mode=${mode}`);
  await runTool('initdb', '--username=soak', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://soak@${encodeURIComponent(directory)}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(directory, { recursive: true })),
  };
}
