import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@teeward/rules/time';
import retryUntil from './retryUntil.js';

const DATABASE_OUTAGE = 2 * SECOND;
const SMTP_OUTAGE = 10 * SECOND;

/**
 * Returns the faults in the order of injection. Each `inject` resolves once the part is back.
 * `runOperation` sends one more random operation.
 */
export default async function createFaultSchedule(deployment, clients, runOperation) {
  const { nodes, cluster, processor } = deployment;
  const probeChat = await clients.createChat();

  const killNode = (index) => ({
    name: 'SIGKILL at a random point',
    async inject() {
      await nodes[index].kill();
      await deployment.startNode(index);
    },
  });

  const killNodeAfterCharge = (index) => ({
    name: 'SIGKILL between a charge and its record',
    async inject() {
      let isKilled = false;
      processor.interceptNextCharge(`node${index}`)
        .then(() => nodes[index].kill())
        .then(() => { isKilled = true; });
      // The other clients may all be waiting for this fault to end.
      await retryUntil('a charge', 3 * MINUTE, () => runOperation().then(() => isKilled));
      await deployment.startNode(index);
    },
  });

  const restartDatabase = (mode) => ({
    name: `PostgreSQL restart (${mode})`,
    async inject() {
      await cluster.stop(mode);
      await sleep(DATABASE_OUTAGE);
      await cluster.start();
      await clients.waitForFanOut(probeChat, nodes[0], nodes[1]);
      await clients.waitForFanOut(probeChat, nodes[1], nodes[0]);
    },
  });

  const interruptSmtp = {
    name: 'SMTP outage',
    async inject() {
      await deployment.stopSmtp();
      await sleep(SMTP_OUTAGE);
      await deployment.startSmtp();
    },
  };

  // Node 1 is killed only in the first cycle, so that one process lives through every restart.
  return [1, 0, 0, 0].flatMap((index) => [
    killNodeAfterCharge(index), killNode(index), killNodeAfterCharge(index),
    restartDatabase('immediate'), interruptSmtp, restartDatabase('fast'),
  ]);
}
