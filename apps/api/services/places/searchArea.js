import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';

const DEGREE = Math.PI / 180;
// As in the users.home_band column.
const BANDS_PER_DEGREE = 4;

/** Returns the `[west, east]` ranges that cover a circle whose radius is `angle` radians. */
export const getLongitudeRanges = ({ lat, lng }, angle) => {
  const coversPole = Math.abs(lat) + angle / DEGREE >= 90;
  if (coversPole) return [[-180, 180]];
  const reach = Math.asin(Math.sin(angle) / Math.cos(lat * DEGREE)) / DEGREE;
  // The turns either side catch what lies across the antimeridian.
  return [-360, 0, 360]
    .map((turn) => [lng + turn - reach, lng + turn + reach])
    .filter(([west, east]) => east >= -180 && west <= 180);
};

/**
 * A circle on the globe as the match index reads it: `strips` of `{ band, west, east }` that cover
 * it, its centre as a unit vector, and the least dot product with that vector of a point inside.
 */
export default function getSearchArea({ lat, lng }, radiusKm) {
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
}
