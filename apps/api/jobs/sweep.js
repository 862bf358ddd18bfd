import forEachDue from '../lib/forEachDue.js';
import academyDeadlines from '../services/academy/deadlines.js';
import clearExpired from '../services/auth/auth.clearExpired.service.js';
import chatDeadlines from '../services/chat/deadlines.js';
import askPendingPayments from '../services/checkout/checkout.askPending.service.js';
import eventDeadlines from '../services/events/deadlines.js';
import deleteExpiredPasses from '../services/match/swipes.deleteExpired.service.js';
import photoDeadlines from '../services/photos/deadlines.js';
import shopDeadlines from '../services/shop/deadlines.js';

const steps = [
  // First, so that a payment which has gone through counts before its hold or order expires.
  askPendingPayments,
  ...eventDeadlines,
  ...shopDeadlines,
  ...academyDeadlines,
  ...chatDeadlines,
  ...photoDeadlines,
  deleteExpiredPasses,
  clearExpired,
];

/** Acts on every deadline that has passed. Each step is safe to run on several nodes at once. */
export default function sweep(ctx) {
  return forEachDue(steps, (step) => step(ctx));
}
