import pTimeout from 'p-timeout';
import { UnavailableError } from '../../lib/errors.js';
import { isInTransaction } from '../../lib/transaction.js';

export const NO_GATEWAY_MESSAGE = "Payments aren't available yet.";

export const requireGateway = (ctx) => {
  if (!ctx.gateway) throw new UnavailableError('payments_unavailable', NO_GATEWAY_MESSAGE);
};

const call = async (ctx, method, ...args) => {
  requireGateway(ctx);
  // A slow processor must never keep a seat's or a listing's row locked.
  if (isInTransaction(ctx)) throw new Error(`gateway.${method} was called inside a transaction.`);
  // p-timeout is pinned to version 5: later ones capture two stack traces on every call.
  return pTimeout(Promise.resolve(ctx.gateway[method](...args)), ctx.config.gatewayTimeout);
};

export const createIntent = async (ctx, { purpose, amountMinor, currency }) => {
  requireGateway(ctx);
  return call(ctx, 'createIntent', purpose, amountMinor, currency).catch((err) => {
    ctx.log.warn({ err }, 'the gateway did not create an intent');
    throw new UnavailableError('payments_unavailable', "We couldn't reach the payment service, and you weren't charged. Please try again.");
  });
};

/** No answer is no outcome: the charge may have happened, so it counts as pending. */
export const confirmIntent = (ctx, intentId) => call(ctx, 'confirm', intentId).catch((err) => {
  ctx.log.warn({ err }, 'the gateway did not answer a confirmation');
  return { status: 'pending' };
});

export const refundIntent = (ctx, intentId) => call(ctx, 'refund', intentId);
