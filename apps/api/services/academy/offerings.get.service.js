import sql from 'sql-template-tag';
import { NotFoundError } from '../../lib/errors.js';
import { publicGolfer } from '../people/golfers.js';
import { selectSessionColumns, toOfferingResponse, toSessionResponse } from './offeringResponse.js';
import { isOfferedTo } from './offerings.js';

export default async function getOffering(ctx, viewer, offeringId) {
  const now = ctx.clock.now();
  const offering = await ctx.db.row(sql`
    SELECT o.*, ${publicGolfer('u')} AS instructor
    FROM offerings o JOIN users u ON u.id = o.instructor_id
    WHERE o.id = ${offeringId} AND (u.id = ${viewer.id} OR ${isOfferedTo(viewer.id)})`);
  if (!offering) throw new NotFoundError('lesson');

  // The instructor also gets sessions in progress, which they can still cancel.
  const sessions = await ctx.db.rows(sql`
    SELECT ${selectSessionColumns(viewer.id, now)} FROM sessions s
    WHERE s.offering_id = ${offeringId} AND s.cancelled_at IS NULL AND s.ends_at > ${now}
      AND (s.starts_at > ${now} OR ${offering.instructorId === viewer.id})
    ORDER BY s.starts_at, s.id`);
  return {
    sessions: sessions.map((session) => toSessionResponse(session, offering, viewer, now)),
    ...toOfferingResponse(offering, viewer),
  };
}
