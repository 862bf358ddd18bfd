import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { venueIso } from '../places/venueTime.js';
import { countOthersHolds, toOfferingResponse } from './offeringResponse.js';

const newestFirst = keyset('DESC', [['o.created_at', 'createdAt', 'timestamptz'], ['o.id', 'id', 'uuid']]);

/**
 * Returns one page of the offerings `o` that meet `filter`. They are sorted before the join, so
 * that `visibility`, which also reads the instructor `u`, is evaluated only until the page is full.
 */
export default async function fetchOfferingPage(ctx, viewer, { filter, visibility }, query) {
  const now = ctx.clock.now();
  const { rows, pagination } = newestFirst.page(await ctx.db.rows(sql`
    SELECT o.*, ${publicGolfer('u')} AS instructor, (
      SELECT s.starts_at FROM sessions s
      WHERE s.offering_id = o.id AND s.cancelled_at IS NULL AND s.ends_at > ${now} AND s.starts_at > ${now}
        AND s.seats_taken + ${countOthersHolds(viewer.id, now)} < s.seats
      ORDER BY s.ends_at LIMIT 1
    ) AS next_starts_at
    FROM (
      SELECT * FROM offerings o WHERE ${filter} AND ${newestFirst.after(query)}
      ${newestFirst.orderBy}
    ) o JOIN users u ON u.id = o.instructor_id
    WHERE ${visibility ?? sql`TRUE`}
    ${newestFirst.orderAndLimit(query)}`), query);

  const offerings = rows.map((row) => ({
    nextStartsAt: row.nextStartsAt && venueIso(row.nextStartsAt, row.timeZone),
    ...toOfferingResponse(row, viewer),
  }));
  return { offerings, pagination };
}
