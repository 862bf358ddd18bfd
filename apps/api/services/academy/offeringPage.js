import sql from 'sql-template-tag';
import keyset from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';
import { venueIso } from '../places/venueTime.js';
import { countOthersHolds, toOfferingResponse } from './offeringResponse.js';

export const newestFirst = keyset('DESC', [['o.created_at', 'createdAt', 'timestamptz'], ['o.id', 'id', 'uuid']]);

/**
 * Returns one page of `source`, a subquery of offerings `o` past the cursor and newest first.
 * `visibility` may also read the instructor `u`.
 */
export const fetchOfferingPage = async (ctx, viewer, { source, visibility = sql`TRUE` }, query) => {
  const now = ctx.clock.now();
  const { rows, pagination } = newestFirst.page(await ctx.db.rows(sql`
    SELECT o.*, ${publicGolfer('u')} AS instructor, (
      SELECT s.starts_at FROM sessions s
      WHERE s.offering_id = o.id AND s.cancelled_at IS NULL AND s.ends_at > ${now} AND s.starts_at > ${now}
        AND s.seats_taken + ${countOthersHolds(viewer.id, now)} < s.seats
      ORDER BY s.ends_at LIMIT 1
    ) AS next_starts_at
    FROM ${source} o JOIN users u ON u.id = o.instructor_id
    WHERE ${visibility}
    ${newestFirst.orderAndLimit(query)}`), query);

  const offerings = rows.map((row) => ({
    nextStartsAt: row.nextStartsAt && venueIso(row.nextStartsAt, row.timeZone),
    ...toOfferingResponse(row, viewer),
  }));
  return { offerings, pagination };
};
