import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import { ForbiddenError, UnauthenticatedError } from '../../lib/errors.js';
import { viewerColumns } from '../people/golfers.js';

/**
 * Batches the lookups of requests that arrive in the same event-loop turn into one query. Nothing
 * is cached, so sign-out, suspension and profile edits apply to the next request.
 */
export const createViewerLoader = (db) => new DataLoader(async (signInIds) => {
  const viewers = await db.wideRows(sql`
    SELECT s.account_id AS id, s.id AS sign_in_id, ${viewerColumns}
    FROM sign_ins s LEFT JOIN users u ON u.id = s.account_id
    WHERE s.id = ANY(${signInIds}) AND coalesce(u.status, 'active') = 'active'`);
  const viewersBySignInId = new Map(viewers.map((viewer) => [viewer.signInId, viewer]));
  return signInIds.map((signInId) => viewersBySignInId.get(signInId));
}, { cache: false, batchScheduleFn: setImmediate });

export const loadViewer = async (ctx, signInId) => {
  const viewer = await ctx.viewerLoader.load(signInId);
  if (!viewer) throw new UnauthenticatedError();
  return viewer;
};

export const requireProfile = (viewer) => {
  if (viewer.status === null) throw new ForbiddenError('Finish setting up your profile first.');
  return viewer;
};
