import sql from 'sql-template-tag';
import { ForbiddenError, UnauthenticatedError } from '../../lib/errors.js';
import { viewerColumns } from '../people/golfers.js';

/** Read afresh for every request, so that sign-out, suspension and edits count at once. */
export const loadViewer = async (ctx, signInId) => {
  const viewer = await ctx.db.row(sql`
    SELECT s.account_id AS id, s.id AS sign_in_id, ${viewerColumns}
    FROM sign_ins s LEFT JOIN users u ON u.id = s.account_id
    WHERE s.id = ${signInId} AND coalesce(u.status, 'active') = 'active'`);
  if (!viewer) throw new UnauthenticatedError();
  return viewer;
};

export const requireProfile = (viewer) => {
  if (viewer.status === null) throw new ForbiddenError('Finish setting up your profile first.');
  return viewer;
};
