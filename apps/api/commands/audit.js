import { formatMoney } from '@teeward/rules/money/format';
import runAudit, { CHECKS } from '../services/audit/audit.run.service.js';
import runCommand from './runCommand.js';

const formatTotals = ({ currency, ...totals }) => [
  `Paid and not refunded: ${formatMoney(totals.retainedMinor, currency)}`,
  `Earnings: ${formatMoney(totals.earningsMinor, currency)}`,
  `Fees: ${formatMoney(totals.feesMinor, currency)}`,
  `Refunds owed: ${totals.owedRefundCount}`,
  `Payments awaiting the gateway: ${totals.pendingCount}`,
].join('\n');

const formatViolation = ({ name, description, ids }) => [`FAILED ${name}: ${description}`, ...ids].join('\n  ');

await runCommand(async (ctx) => {
  const { violations, totals } = await runAudit(ctx);
  const lines = [...totals.map(formatTotals), ...violations.map(formatViolation)];
  if (violations.length > 0) throw new Error(lines.join('\n'));
  return [...lines, `All ${CHECKS.length} checks passed.`].join('\n');
});
