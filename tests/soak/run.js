import { parseArgs } from 'node:util';
import Chance from 'chance';
import { SECOND } from '@teeward/rules/time';
import { createModel } from '../../apps/api/tests/support/simulation/model.js';
import { GOLFER_OPERATIONS } from '../../apps/api/tests/support/simulation/operations.js';
import { USUAL_BEHAVIOUR } from '../../dev/stand-ins/gateway.js';
import createClients from './clients.js';
import startDeployment from './deployment.js';
import createFaultSchedule from './faults.js';
import { collectFigures, findSoakViolations, waitForBackgroundWork } from './verification.js';

const CLIENT_COUNT = 16;
const GOLFER_COUNT = 20;
const CHAT_COUNT = 3;

const { values: options } = parseArgs({
  options: { operations: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
});
const chance = new Chance(Number(options.seed));

const runInParallel = (length, task) => Promise.all(Array.from({ length }, task));

const measureSeconds = async (task) => {
  const startedAt = Date.now();
  await task();
  return Math.round((Date.now() - startedAt) / SECOND);
};

const runRandomOperation = (operations, simulation) => {
  const available = operations
    .filter(({ listTargets }) => listTargets(simulation.model).length > 0);
  const { listTargets, run } = chance.weighted(available, available.map(({ weight }) => weight));
  return run(simulation, chance.pickone(listTargets(simulation.model)), chance);
};

/** Runs an equal share of the operations during each fault, which starts a tenth of the way in. */
const runTraffic = async (faults, runOperation) => {
  const shareSize = Math.ceil(Number(options.operations) / faults.length);
  let nextIndex = 0;
  let previousFault = Promise.resolve();
  let currentFault = previousFault;

  const queueFault = (fault) => {
    previousFault = currentFault;
    currentFault = previousFault.then(() => {
      console.log(`Operation ${nextIndex}: ${fault.name}`);
      return fault.inject();
    });
    // A rejection is reported where the promise is awaited.
    currentFault.catch(() => {});
  };

  await runInParallel(CLIENT_COUNT, async () => {
    while (nextIndex < shareSize * faults.length) {
      const isFaultDue = nextIndex % shareSize === Math.floor(shareSize / 10);
      if (isFaultDue) queueFault(faults[Math.floor(nextIndex / shareSize)]);
      nextIndex += 1;
      await previousFault;
      await runOperation();
    }
  });
  await currentFault;
};

const runSoak = async (deployment) => {
  const clients = createClients(deployment, chance);
  const simulation = {
    model: createModel(await runInParallel(GOLFER_COUNT, clients.createGolfer)),
    gateway: deployment.processor.gateway,
    getNow: deployment.ctx.clock.now,
    createGolfer: clients.createGolfer,
    send: clients.send,
  };
  const chats = await runInParallel(CHAT_COUNT, clients.createChat);
  const operations = [
    ...Object.values(GOLFER_OPERATIONS),
    { weight: 8, listTargets: () => chats, run: (_simulation, chat) => clients.sendMessage(chat) },
  ];
  let operationCount = 0;
  const runOperation = async () => {
    await runRandomOperation(operations, simulation);
    operationCount += 1;
  };

  const faults = await createFaultSchedule(deployment, clients, runOperation);
  const trafficSeconds = await measureSeconds(() => runTraffic(faults, runOperation));
  await simulation.gateway.behave(USUAL_BEHAVIOUR);
  const settlingSeconds = await measureSeconds(() => waitForBackgroundWork(deployment.ctx));

  const violations = await findSoakViolations(deployment, clients, simulation);
  console.table({
    Operations: operationCount,
    Faults: faults.length,
    ...await collectFigures(deployment, clients),
    'Seconds of traffic': trafficSeconds,
    'Seconds until nothing was pending': settlingSeconds,
    Violations: violations.length,
  });
  if (violations.length === 0) return;
  console.error('Logged errors:', new Set(deployment.loggedErrors.map(({ msg, err }) => `${msg}: ${err.message}`)));
  throw new Error(`Violations: ${JSON.stringify(violations, null, 2)}`);
};

const cleanups = [];
const exitAfterCleanup = async (exitCode) => {
  while (cleanups.length > 0) await Promise.resolve(cleanups.pop()()).catch(console.error);
  process.exit(exitCode);
};
process.once('SIGINT', () => exitAfterCleanup(1)).once('SIGTERM', () => exitAfterCleanup(1));

try {
  await runSoak(await startDeployment(cleanups));
  await exitAfterCleanup(0);
} catch (error) {
  console.error(error);
  await exitAfterCleanup(1);
}
