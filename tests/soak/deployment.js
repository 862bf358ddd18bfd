import { systemClock } from '../../apps/api/lib/clock.js';
import readConfig from '../../apps/api/lib/config.js';
import { createDb, createPool } from '../../apps/api/lib/database.js';
import createLogger from '../../apps/api/lib/logger.js';
import startProcessorServer from '../../apps/api/tests/support/processorServer.js';
import startServerProcess from '../../apps/api/tests/support/serverProcess.js';
import { REQUIRED_SETTINGS } from '../../apps/api/tests/support/settings.js';
import startSmtpServer from '../../apps/api/tests/support/smtpServer.js';
import startCluster from './cluster.js';

/**
 * Starts PostgreSQL, SMTP, the processor and two production API processes. Each part's stop
 * function is appended to `cleanups` as the part starts.
 */
export default async function startDeployment(cleanups) {
  const cluster = await startCluster();
  cleanups.push(cluster.remove);
  const processor = await startProcessorServer();
  cleanups.push(processor.stop);
  let smtp = await startSmtpServer();
  cleanups.push(() => smtp.stop());

  const settings = {
    ...REQUIRED_SETTINGS, DATABASE_URL: cluster.url, SMTP_URL: smtp.url, RATE_LIMIT_FACTOR: '1000',
  };
  const nodes = [];
  const loggedErrors = [];
  const crashedNodeIndexes = [];
  const startNode = async (index) => {
    nodes[index] = await startServerProcess(
      { ...settings, ...processor.getSettings(`node${index}`) },
      (entry) => entry.err && loggedErrors.push(entry),
    );
    // The code is null after SIGKILL.
    nodes[index].exitCode.then((code) => code !== null && crashedNodeIndexes.push(index));
  };
  cleanups.push(() => Promise.all(nodes.map((node) => node.kill())));
  await Promise.all([startNode(0), startNode(1)]);

  const log = createLogger('silent');
  const pool = createPool(cluster.url, 4, log);
  cleanups.push(() => pool.end());
  const config = { ...readConfig(settings), passwordCost: 4 };

  return {
    cluster,
    processor,
    nodes,
    startNode,
    loggedErrors,
    crashedNodeIndexes,
    mails: smtp.mails,
    stopSmtp: () => smtp.stop(),
    startSmtp: async () => {
      smtp = await startSmtpServer({ mails: smtp.mails, port: smtp.port });
    },
    ctx: {
      config, log, clock: systemClock, db: createDb(pool),
    },
  };
}
