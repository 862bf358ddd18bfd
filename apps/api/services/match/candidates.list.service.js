import sql, { empty, raw } from 'sql-template-tag';
import { distanceBand, distanceKm } from '@teeward/rules/golfers/distance';
import { HANDICAP } from '@teeward/rules/golfers/limits';
import { MAX_CANDIDATES, PASS_LASTS } from '@teeward/rules/match/limits';
import { before } from '@teeward/rules/time';
import { getHomePoint, publicGolfer } from '../people/golfers.js';
import { blockedEitherWay } from '../people/visibility.js';
import { getSearchArea, toStripRelation } from '../places/searchArea.js';
import fitWith from './fit.js';
import { countedTenths, scoreSql, tenthsOf } from './scoreSql.js';

const insideFilters = ({
  handicapMin = HANDICAP.min, handicapMax = HANDICAP.max, gender, level,
}) => sql`${countedTenths} BETWEEN ${tenthsOf(handicapMin)} AND ${tenthsOf(handicapMax)}
  ${gender ? sql`AND u.gender = ${gender}` : empty}
  ${level ? sql`AND u.level = ${level}` : empty}`;

const settledWith = (viewerId, now) => sql`
  SELECT ${viewerId}::uuid
  UNION ALL SELECT to_user_id FROM swipes
    WHERE from_user_id = ${viewerId} AND (action = 'connect' OR created_at > ${before(now, PASS_LASTS)})
  UNION ALL SELECT other_id FROM connections WHERE user_id = ${viewerId}
  UNION ALL ${blockedEitherWay(viewerId)}`;

/** Returns the best matches within both golfers' radii. Ties sort by id, never by distance. */
export default async function listCandidates(ctx, viewer, filters) {
  const home = getHomePoint(viewer);
  const area = getSearchArea(home, Math.min(viewer.radiusKm, filters.radiusKm ?? Infinity));

  // OFFSET 0 keeps each strip a range scan of the index, whatever its estimated row count.
  const rows = await ctx.db.rows(sql`
    SELECT ${publicGolfer('u')} AS golfer, u.handicap, u.vibe_mask, u.availability_mask,
      u.home_lat AS lat, u.home_lng AS lng
    FROM (
      SELECT nearby.id, nearby.score
      FROM ${toStripRelation(area)}
      CROSS JOIN LATERAL (
        SELECT u.id, ${scoreSql(viewer)} AS score FROM users u
        WHERE u.status = 'active' AND u.home_band = strip.band AND u.home_lng BETWEEN strip.west AND strip.east
          AND u.home_x * ${area.x} + u.home_y * ${area.y} + u.home_z * ${area.z}
            >= greatest(u.radius_cosine, ${area.radiusCosine})
          AND (NOT u.own_gender_only OR u.gender = ${viewer.gender})
          AND ${insideFilters(filters)}
        OFFSET 0
      ) nearby
      WHERE nearby.id NOT IN (${settledWith(viewer.id, ctx.clock.now())})
      ORDER BY nearby.score DESC, nearby.id LIMIT ${raw(String(MAX_CANDIDATES))}
    ) best
    JOIN users u ON u.id = best.id
    ORDER BY best.score DESC, best.id`);

  return rows.map((row) => ({
    distanceBand: distanceBand(distanceKm(home, row)), ...row.golfer, ...fitWith(viewer, row),
  }));
}
