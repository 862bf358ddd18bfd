import { PASSWORD } from '../profiles.js';
import eventOperations from './eventOperations.js';
import lessonOperations from './lessonOperations.js';
import { closeRecord, listRecent, pickOtherGolfer } from './model.js';
import shopOperations from './shopOperations.js';

export const SIMULATED_PROFILE = {
  payout: true, isInstructor: true, isShop: true, shopName: 'Saguaro Pro Shop',
};

const pickGatewayBehaviour = (chance) => ({
  confirm: chance.weighted(['succeed', 'fail', 'pending', 'lose_reply', 'hang'], [18, 3, 4, 4, 1]),
  refund: chance.weighted(['succeed', 'fail', 'lose_reply'], [3, 1, 1]),
});

/** Replaces a deleted or suspended golfer, and closes the records that they own. */
export const replaceGolfer = async ({ model, createGolfer }, golfer) => {
  const replacement = await createGolfer();
  Object.assign(model, {
    golfers: model.golfers.map((other) => (other === golfer ? replacement : other)),
  });
  [...model.events, ...model.lessons, ...model.listings]
    .filter(({ host, instructor, seller }) => [host, instructor, seller].includes(golfer))
    .forEach(closeRecord);
};

/** @type {Record<string, import('./model.js').Operation>} */
export const GOLFER_OPERATIONS = {
  ...eventOperations,
  ...lessonOperations,
  ...shopOperations,
  confirmPayment: {
    weight: 24,
    listTargets: (model) => listRecent(model.payments, 6),
    async run({ send, gateway }, payment, chance) {
      await gateway.behave(pickGatewayBehaviour(chance));
      const { status, body } = await send(payment.purchase.golfer, 'post', `/payments/${payment.id}/confirm`);
      if (status === 200) Object.assign(payment.purchase, { status: 'paid' });
      if (body.payment?.status === 'succeeded') Object.assign(payment, { isChargeExpected: true });
      if (body.payment?.refundOwed) Object.assign(payment, { isRefundExpected: true });
      if (![202, 402].includes(status)) closeRecord(payment);
    },
  },
  blockGolfer: {
    weight: 1,
    listTargets: (model) => model.golfers,
    async run({ model, send }, blocker, chance) {
      const blockedId = pickOtherGolfer(model, blocker, chance).id;
      const { ok } = await send(blocker, 'post', '/blocks', { blockedId });
      if (ok) model.blocks.push({ blocker, blockedId });
    },
  },
  unblockGolfer: {
    weight: 2,
    listTargets: (model) => listRecent(model.blocks, 2),
    run: ({ send }, block) => send(closeRecord(block).blocker, 'delete', `/blocks/${block.blockedId}`),
  },
  deleteAccount: {
    weight: 1,
    listTargets: (model) => model.golfers,
    async run(simulation, golfer) {
      const { ok, status } = await simulation.send(golfer, 'delete', '/account', { password: PASSWORD });
      if (ok || status === 401) await replaceGolfer(simulation, golfer);
    },
  },
};
