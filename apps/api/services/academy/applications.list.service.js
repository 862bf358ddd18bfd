import sql from 'sql-template-tag';
import { APPLICATION_ROLES } from '@teeward/rules/academy/labels';
import { SINGLE_PAGE } from '../../lib/paging.js';
import { APPLICATION_COLUMNS } from './applications.js';

/** Returns the viewer's latest application for each role, which always fits one page. */
export default async function listOwnApplications(ctx, viewer) {
  const applications = await ctx.db.rows(sql`
    SELECT latest.* FROM unnest(${Object.keys(APPLICATION_ROLES)}::text[]) application_role, LATERAL (
      SELECT ${APPLICATION_COLUMNS} FROM applications WHERE user_id = ${viewer.id} AND role = application_role
      ORDER BY created_at DESC, decided_at DESC NULLS FIRST LIMIT 1
    ) latest`);
  return { applications, pagination: SINGLE_PAGE };
}
