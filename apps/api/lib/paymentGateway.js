import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

/**
 * What a payment processor's module provides.
 *
 * @typedef {object} PaymentGateway
 * @property {(purpose: 'event' | 'booking' | 'order', amountMinor: number, currency: string)
 *   => Promise<{ intentId: string, payUrl?: string }>} createIntent
 *   Moves no money. `payUrl` is the processor's own payment page, if it has one.
 * @property {(intentId: string)
 *   => Promise<{ status: 'succeeded' | 'failed' | 'pending', message?: string }>} confirm
 *   Charges once. Calling it again reports on the same attempt.
 * @property {(paymentId: string) => Promise<void>} refund
 *   Takes the intent id and refunds it whole. Safe to repeat. Throws if it could not.
 */

const METHODS = ['createIntent', 'confirm', 'refund'];

/** @param {string} name a file or a package whose default export returns a PaymentGateway */
export default async function loadPaymentGateway(name) {
  const module = await import(existsSync(name) ? pathToFileURL(name) : name);
  const gateway = await module.default();
  const missing = METHODS.filter((method) => typeof gateway?.[method] !== 'function');
  if (missing.length > 0) throw new Error(`PAYMENT_GATEWAY gives a gateway without ${missing.join(', ')}.`);
  return gateway;
}
