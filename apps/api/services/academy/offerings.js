import sql from 'sql-template-tag';
import { ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { lockGolfer } from '../people/golferLocks.js';
import { findViewer, requirePayoutAccount } from '../people/golfers.js';
import { visibleTo } from '../people/visibility.js';
import findNearestPlace from '../places/places.nearest.service.js';
import { findTimeZone } from '../places/venueTime.js';

/** SQL condition: offering `o`, whose instructor is `u`, is open to `viewerId` for booking. */
export const isOfferedTo = (viewerId) => sql`(o.active AND u.is_instructor AND ${visibleTo(viewerId, 'u')})`;

/** Rereads the viewer under the golfer lock, so that a concurrent suspension is seen. */
export const lockInstructor = async (tx, viewer) => {
  lockGolfer(tx, viewer.id);
  const { status, isInstructor } = await findViewer(tx, viewer.id);
  if (status !== 'active' || !isInstructor) throw new ForbiddenError('Only verified instructors can offer lessons.');
};

/** Throws 403 for another instructor's offering, and 404 for one that the viewer cannot see. */
export const requireOwnOffering = async (ctx, viewer, offeringId) => {
  const offering = await ctx.db.row(sql`
    SELECT o.instructor_id FROM offerings o JOIN users u ON u.id = o.instructor_id
    WHERE o.id = ${offeringId} AND (u.id = ${viewer.id} OR ${isOfferedTo(viewer.id)})`);
  if (!offering) throw new NotFoundError('lesson');
  if (offering.instructorId !== viewer.id) throw new ForbiddenError('Only the instructor can do that.');
};

export const lockOwnOffering = async (tx, viewer, offeringId) => {
  await requireOwnOffering(tx, viewer, offeringId);
  await lockInstructor(tx, viewer);
  return tx.db.row(sql`SELECT * FROM offerings WHERE id = ${offeringId} FOR NO KEY UPDATE`);
};

export const requirePayoutForPrice = (viewer, { priceMinor, active }) => {
  if (priceMinor > 0 && active) requirePayoutAccount(viewer, 'publish a paid lesson');
};

export const toOfferingColumns = async (input) => ({
  kind: input.kind,
  title: input.title,
  description: input.description,
  priceMinor: input.priceMinor,
  venueName: input.venueName,
  venueAddress: input.venueAddress,
  cityLabel: (await findNearestPlace(input)).label,
  lat: input.lat,
  lng: input.lng,
  timeZone: findTimeZone(input),
  active: input.active ?? true,
});
