import { GATEWAY_TIMEOUT } from '@teeward/rules/money/limits';

export const getPaymentKey = (id) => ['payments', id];

export const getPayment = async (api, id) => (await api.get(`/payments/${id}`)).payment;

// The server can wait for two gateway calls before it responds.
export const confirmPayment = async (api, id) => (
  await api.post(`/payments/${id}/confirm`, undefined, { timeout: 3 * GATEWAY_TIMEOUT })
).payment;
