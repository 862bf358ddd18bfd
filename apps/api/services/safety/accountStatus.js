import sql from 'sql-template-tag';
import { ConflictError } from '../../lib/errors.js';
import { lockGolfersExclusively } from '../people/golferLocks.js';

/** Takes the user's exclusive lock and changes `status` from `from` to `to`, or throws 409. */
export default async function changeAccountStatus(tx, userId, { from, to }) {
  lockGolfersExclusively(tx, [userId]);
  const rowCount = await tx.db.run(sql`UPDATE users SET status = ${to} WHERE id = ${userId} AND status = ${from}`);
  if (rowCount === 0) throw new ConflictError('wrong_state', `This account is no longer ${from}.`);
}
