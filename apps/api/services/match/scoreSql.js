import sql, { raw } from 'sql-template-tag';
import { countedHandicap } from '@teeward/rules/golfers/handicap';
import { HANDICAP_SPAN, SCORE_WEIGHTS } from '@teeward/rules/match/limits';
import { countBits } from '@teeward/rules/match/score';

export const tenthsOf = (handicap) => Math.round(countedHandicap(handicap) * 10);

export const countedTenths = raw(`coalesce(u.handicap_tenths, ${tenthsOf(null)})`);

const SPAN = raw(String(tenthsOf(HANDICAP_SPAN)));
const bits = (mask) => sql`bit_count((${mask})::bit(32))`;
const weight = (part) => raw(`${SCORE_WEIGHTS[part]}::float8`);

/**
 * `matchScore` for the `users` row `u`, so that PostgreSQL can keep the best fifty of many
 * thousands. A property test holds both to the formula.
 */
export const scoreSql = ({ handicap, vibeMask, availabilityMask }) => sql`
  ${weight('handicap')} * greatest(0, ${SPAN} - abs(${countedTenths} - ${tenthsOf(handicap)})) / ${SPAN}
  + ${weight('vibes')} * ${bits(sql`u.vibe_mask & ${vibeMask}`)} / ${bits(sql`u.vibe_mask | ${vibeMask}`)}
  + ${weight('availability')} * ${bits(sql`u.availability_mask & ${availabilityMask}`)}
    / greatest(1, least(${bits(sql`u.availability_mask`)}, ${countBits(availabilityMask)}))`;
