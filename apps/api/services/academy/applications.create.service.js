import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import isRepeatedCreate from '../../lib/clientIds.js';
import { insertValues } from '../../lib/columns.js';
import { ConflictError } from '../../lib/errors.js';
import { inTransaction } from '../../lib/transaction.js';
import { APPLICATION_COLUMNS } from './applications.js';

export default function createApplication(ctx, viewer, {
  id, role, shopName, details,
}) {
  return inTransaction(ctx, async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, {
      table: 'applications', ownerColumn: 'user_id', id, ownerId: viewer.id,
    });
    if (isRepeat) return tx.db.row(sql`SELECT ${APPLICATION_COLUMNS} FROM applications WHERE id = ${id}`);
    if (role === 'shop' ? viewer.isShop : viewer.isInstructor) {
      throw new ConflictError('wrong_state', "You're already verified.");
    }

    const values = insertValues({
      id: id ?? randomUUID(),
      userId: viewer.id,
      role,
      shopName: role === 'shop' ? shopName : null,
      details,
      createdAt: tx.clock.now(),
    });
    const application = await tx.db.row(sql`
      INSERT INTO applications ${values} ON CONFLICT DO NOTHING RETURNING ${APPLICATION_COLUMNS}`);
    if (!application) throw new ConflictError('wrong_state', "We're still reviewing your application.");
    return application;
  });
}
