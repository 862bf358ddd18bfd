import sql from 'sql-template-tag';
import { reportSchema } from '@teeward/rules/safety/schemas';
import { HOUR } from '@teeward/rules/time';
import saveAdmin from '../../apps/api/services/admin/admins.save.service.js';
import createReport from '../../apps/api/services/safety/reports.create.service.js';
import { ADMIN_LOGIN } from '../logins.js';

/** @param {import('./world.js').World} world */
export default async function seedAdmin({ ctx, ago, golfers }) {
  await saveAdmin(ctx, ADMIN_LOGIN);

  const listing = await ctx.db.row(sql`
    SELECT id FROM listings WHERE status = 'active' AND category = 'clubs' ORDER BY position LIMIT 1`);
  await createReport(ago(20 * HOUR), golfers.gil, reportSchema.parse({
    targetType: 'listing', targetId: listing.id, reason: 'I saw the same photos on another site, from a different seller.',
  }));
  await createReport(ago(3 * HOUR), golfers.bea, reportSchema.parse({
    targetType: 'user', targetId: golfers.brett.id, reason: 'Hit into our group twice on Sunday and was rude about it afterwards.',
  }));
}
