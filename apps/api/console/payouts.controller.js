import { decimalAmount } from '@teeward/rules/money/format';
import sendCsv from '../lib/csv.js';
import { NotFoundError } from '../lib/errors.js';
import { parseId } from '../lib/parse.js';
import { inTransaction } from '../lib/transaction.js';
import { logAdminAction } from '../services/admin/actionLog.js';
import { findPayoutBatch, listPayoutLines } from '../services/admin/payoutQueries.js';
import createPayoutBatch from '../services/admin/payouts.createBatch.service.js';

export const createBatch = async (req, res) => {
  const logEntryId = await inTransaction(req.ctx, async (tx) => {
    const batch = await createPayoutBatch(tx);
    return logAdminAction(tx, {
      adminId: req.admin.id, action: 'payouts.create', targetId: batch.id, summary: `Created batch ${batch.number}`,
    });
  });
  res.redirect(303, `/admin/payouts?done=${logEntryId}`);
};

export const downloadBatch = async (req, res) => {
  const batch = await findPayoutBatch(req.ctx, parseId(req.params.id, 'batch'));
  if (!batch) throw new NotFoundError('batch');
  const lines = await listPayoutLines(req.ctx, batch.id);
  await logAdminAction(req.ctx, {
    adminId: req.admin.id, action: 'payouts.download', targetId: batch.id, summary: `Downloaded batch ${batch.number}`,
  });
  sendCsv(res, `teeward-payouts-${batch.number}.csv`, {
    fields: ['Batch', 'Payee', 'E-mail', 'Payout account', 'Amount', 'Currency', 'Entries'],
    data: lines.map((line) => [
      batch.number, line.payeeName, line.email, line.payoutAccountId,
      decimalAmount(line.netMinor, line.currency), line.currency, line.entryCount,
    ]),
  });
};
