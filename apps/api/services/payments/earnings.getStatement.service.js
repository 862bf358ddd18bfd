import sql from 'sql-template-tag';
import { decimalAmount } from '@teeward/rules/money/format';
import { EARNING_PURPOSES, EARNING_STATUSES } from '@teeward/rules/money/labels';
import { selectEarnings } from './earningsQueries.js';

const formatDate = (date) => date?.toISOString().slice(0, 10) ?? '';
const formatEarned = (entry, amountMinor) => decimalAmount(entry.status === 'void' ? 0 : amountMinor, entry.currency);

const COLUMNS = {
  'Date (UTC)': (entry) => formatDate(entry.createdAt),
  Type: (entry) => EARNING_PURPOSES[entry.purpose],
  Description: (entry) => entry.description,
  Gross: (entry) => decimalAmount(entry.grossMinor, entry.currency),
  Fee: (entry) => formatEarned(entry, entry.feeMinor),
  Net: (entry) => formatEarned(entry, entry.netMinor),
  Currency: (entry) => entry.currency,
  Status: (entry) => EARNING_STATUSES[entry.status],
  'Paid out (UTC)': (entry) => formatDate(entry.paidOutAt),
  Reference: (entry) => entry.paymentId,
};

/** Returns all of the viewer's entries, oldest first, as the table that `sendCsv` takes. */
export default async function getEarningsStatement(ctx, viewer) {
  const entries = await ctx.db.rows(sql`${selectEarnings(viewer.id)} ORDER BY e.created_at, e.id`);
  return {
    fields: Object.keys(COLUMNS),
    data: entries.map((entry) => Object.values(COLUMNS).map((formatCell) => formatCell(entry))),
  };
}
