import sql from 'sql-template-tag';
import { SINGLE_PAGE } from '../../lib/paging.js';
import { APPLICATION_COLUMNS } from './applications.js';

/** Returns the viewer's latest application for each role, which always fits one page. */
export default async function listOwnApplications(ctx, viewer) {
  const applications = await ctx.db.rows(sql`
    SELECT DISTINCT ON (role) ${APPLICATION_COLUMNS} FROM applications
    WHERE user_id = ${viewer.id} ORDER BY role, created_at DESC, decided_at DESC NULLS FIRST`);
  return { applications, pagination: SINGLE_PAGE };
}
