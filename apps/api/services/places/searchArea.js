import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';
import sql from 'sql-template-tag';

const DEGREE = Math.PI / 180;
// As in the users.home_band column.
const BANDS_PER_DEGREE = 4;

/** Returns the `[west, east]` ranges that cover a circle whose radius is `angle` radians. */
export const getLongitudeRanges = ({ lat, lng }, angle) => {
  const coversPole = Math.abs(lat) + angle / DEGREE >= 90;
  if (coversPole) return [[-180, 180]];
  const halfWidth = Math.asin(Math.sin(angle) / Math.cos(lat * DEGREE)) / DEGREE;
  // The offsets of ±360° cover the part of the circle across the antimeridian.
  return [-360, 0, 360]
    .map((offset) => [lng + offset - halfWidth, lng + offset + halfWidth])
    .filter(([west, east]) => east >= -180 && west <= 180);
};

/**
 * A circle on the globe as the match index reads it: `strips` of `{ band, west, east }` that cover
 * it, its centre as a unit vector, and the least dot product with that vector of a point inside.
 */
export const getSearchArea = ({ lat, lng }, radiusKm) => {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = Math.floor((lat - angle / DEGREE) * BANDS_PER_DEGREE);
  const north = Math.floor((lat + angle / DEGREE) * BANDS_PER_DEGREE);
  const strips = getLongitudeRanges({ lat, lng }, angle).flatMap(([west, east]) => (
    Array.from({ length: north - south + 1 }, (_, index) => ({ band: south + index, west, east }))
  ));
  return {
    strips,
    x: Math.cos(lat * DEGREE) * Math.cos(lng * DEGREE),
    y: Math.cos(lat * DEGREE) * Math.sin(lng * DEGREE),
    z: Math.sin(lat * DEGREE),
    radiusCosine: Math.cos(angle),
  };
};

/** The `strips` of a search area as the SQL relation `strip (band, west, east)`. */
export const toStripRelation = ({ strips }) => {
  const getColumn = (key) => strips.map((strip) => strip[key]);
  return sql`unnest(${getColumn('band')}::smallint[], ${getColumn('west')}::float8[], ${getColumn('east')}::float8[])
    AS strip (band, west, east)`;
};
