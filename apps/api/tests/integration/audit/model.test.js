import Chance from 'chance';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@teeward/rules/time';
import { USUAL_BEHAVIOUR } from '../../../../../dev/stand-ins/gateway.js';
import createPayoutBatch from '../../../services/admin/payouts.createBatch.service.js';
import markPayoutBatchPaid from '../../../services/admin/payouts.markPaid.service.js';
import runAudit from '../../../services/audit/audit.run.service.js';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import decideDispute from '../../../services/shop/disputes.decide.service.js';
import findViolations from '../../support/audit.js';
import countDeepStates from '../../support/simulation/countDeepStates.js';
import findModelViolations from '../../support/simulation/findModelViolations.js';
import { createModel, expectRefund } from '../../support/simulation/model.js';
import { GOLFER_OPERATIONS, replaceGolfer, SIMULATED_PROFILE } from '../../support/simulation/operations.js';
import { selectOrders } from '../../support/simulation/shopOperations.js';
import useTestApi from '../../support/testApi.js';

const SEED = Number(process.env.MODEL_SEED ?? 18);
const RUN_COUNT = 14;
const MAX_COMMANDS = 400;
const GOLFER_COUNT = 6;

const api = useTestApi({ config: { gatewayTimeout: 20 } });

const ignoreConflict = (error) => {
  if (error.status !== 409) throw error;
};

const OPERATIONS = {
  ...GOLFER_OPERATIONS,
  // Without a sweep, the following requests meet deadlines that have passed but are unprocessed.
  moveClock: {
    weight: 4,
    listTargets: () => [...Array(8).fill(10 * MINUTE), 31 * MINUTE, HOUR, 13 * HOUR, 14 * DAY],
    run: (_simulation, ms, chance) => (chance.bool() ? api.advance(ms) : api.clock.advance(ms)),
  },
  decideDispute: {
    weight: 3,
    listTargets: selectOrders('disputed'),
    async run(_simulation, order, chance) {
      const outcome = chance.pickone(['refunded', 'delivered']);
      Object.assign(order, { status: outcome });
      await decideDispute(api.ctx, order.id, { outcome, note: 'Decided from the photos.' }).catch(ignoreConflict);
      if (outcome === 'refunded') expectRefund(order);
    },
  },
  suspendAccount: {
    weight: 1,
    listTargets: (model) => model.golfers,
    async run(simulation, golfer) {
      await suspendAccount(api.ctx, golfer.id, 'Repeated reports.');
      await replaceGolfer(simulation, golfer);
    },
  },
  payOutEarnings: {
    weight: 1,
    listTargets: selectOrders('delivered'),
    run: () => createPayoutBatch(api.ctx)
      .then((batch) => markPayoutBatchPaid(api.ctx, batch.id), ignoreConflict),
  },
  runAudit: {
    weight: 3,
    listTargets: (model) => model.payments,
    run: async () => expect((await runAudit(api.ctx)).violations).toEqual([]),
  },
};

const createGolfer = async () => {
  const golfer = await api.golfer(SIMULATED_PROFILE);
  return { ...golfer, photoUrl: await golfer.photo() };
};

const send = async (golfer, method, path, body) => {
  const response = await golfer[method](path, body);
  expect(response.status, `${method} ${path}`).toBeLessThan(500);
  return response;
};

const createCommand = (name, seed) => ({
  check: (model) => OPERATIONS[name].listTargets(model).length > 0,
  async run(model, simulation) {
    const chance = new Chance(seed);
    const { listTargets, run } = OPERATIONS[name];
    await run(simulation, chance.pickone(listTargets(model)), chance);
  },
  toString: () => `${name}(${seed})`,
});

const commandArbitraries = Object.entries(OPERATIONS).flatMap(([name, { weight }]) => (
  Array(weight).fill(fc.nat().map((seed) => createCommand(name, seed)))
));

const listUserEventDifferences = () => api.db.rows(sql`
  (TABLE user_events EXCEPT TABLE user_event_sources) UNION ALL (TABLE user_event_sources EXCEPT TABLE user_events)`);

const runCommands = async (commands) => {
  const model = createModel(await Promise.all(Array.from({ length: GOLFER_COUNT }, createGolfer)));
  const simulation = {
    model, send, createGolfer, gateway: api.gateway, getNow: api.clock.now,
  };
  await fc.asyncModelRun(() => ({ model, real: simulation }), commands);

  await api.gateway.behave(USUAL_BEHAVIOUR);
  await api.advance();
  expect(await findViolations(api.ctx, api.gateway)).toEqual([]);
  expect(await findModelViolations(api.ctx, simulation)).toEqual([]);
  expect(await listUserEventDifferences()).toEqual([]);
};

describe(`random operations with seed ${SEED}`, () => {
  it('should leave the books balanced after every run', { timeout: 5 * MINUTE }, async () => {
    const commands = fc.commands(commandArbitraries, { maxCommands: MAX_COMMANDS, size: 'max' });
    // Runs share one database, so a violation persists and shrinking would be meaningless.
    await fc.assert(fc.asyncProperty(commands, runCommands), {
      seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true,
    });

    const counts = await countDeepStates(api.ctx);
    expect(Object.keys(counts).filter((name) => counts[name] === 0), 'unreached states').toEqual([]);
  });
});
