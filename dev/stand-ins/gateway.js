import { randomUUID } from 'node:crypto';
import createMemoryStore from './memoryStore.js';

export const USUAL_BEHAVIOUR = { confirm: 'succeed', refund: 'succeed', message: 'Your card was declined.' };

const STATUS_AFTER_CONFIRM = {
  succeed: 'succeeded', fail: 'failed', pending: 'pending', hang: 'pending', lose_reply: 'succeeded',
};

/**
 * A PaymentGateway that ends its calls as told. `confirm` can succeed, fail, stay pending, hang or
 * charge and then lose its reply; `refund` can succeed, fail or refund and then lose its reply.
 */
export default function createGateway(store = createMemoryStore()) {
  const behaviour = async () => ({ ...USUAL_BEHAVIOUR, ...await store.read('gateway') });

  const moveIntent = (intentId, from, status) => store.update(`intent:${intentId}`, (intent) => {
    if (!intent) throw new Error(`The gateway has no intent ${intentId}.`);
    return from.includes(intent.status) ? { ...intent, status } : intent;
  });

  return {
    async createIntent(purpose, amountMinor, currency) {
      const intentId = `intent_${randomUUID()}`;
      await store.update(`intent:${intentId}`, () => ({
        intentId, purpose, amountMinor, currency, status: 'created',
      }));
      return { intentId };
    },

    async confirm(intentId) {
      const { confirm, message } = await behaviour();
      const { status } = await moveIntent(intentId, ['created', 'pending'], STATUS_AFTER_CONFIRM[confirm]);
      if (confirm === 'hang') await new Promise(() => {});
      if (confirm === 'lose_reply') throw new Error("The gateway's reply was lost.");
      if (status === 'failed') return { status, message };
      return { status: status === 'refunded' ? 'succeeded' : status };
    },

    async refund(intentId) {
      const { refund } = await behaviour();
      if (refund === 'fail') throw new Error('The gateway is not taking refunds.');
      const { status } = await moveIntent(intentId, ['succeeded'], 'refunded');
      if (status !== 'refunded') throw new Error(`A ${status} intent cannot be refunded.`);
      if (refund === 'lose_reply') throw new Error("The gateway's reply was lost.");
    },

    behaviour,
    behave: (changes) => store.update('gateway', (current) => ({ ...current, ...changes })),
    intents: () => store.list('intent:'),
  };
}
