import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { invalidField } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import loadReportTarget from './reportTargets.js';

const REPORT_COLUMNS = raw('id, reporter_id, target_type, target_id, reason, state, created_at');

export default function createReport(ctx, viewer, input) {
  return inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'reports', ownerColumn: 'reporter_id', id: input.id, ownerId: viewer.id,
    });
    if (isRepeat) return tx.db.row(sql`SELECT ${REPORT_COLUMNS} FROM reports WHERE id = ${input.id}`);

    const { userId: targetUserId, ...snapshot } = await loadReportTarget(tx, viewer, input);
    if (targetUserId === viewer.id) throw invalidField('targetId', "You can't report yourself.");

    const report = {
      id: input.id ?? randomUUID(),
      reporterId: viewer.id,
      targetType: input.targetType,
      targetId: input.targetId,
      targetUserId,
      snapshot,
      reason: input.reason,
      createdAt: tx.clock.now(),
    };
    return tx.db.row(sql`INSERT INTO reports ${insertValues(report)} RETURNING ${REPORT_COLUMNS}`);
  });
}
