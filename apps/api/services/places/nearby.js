import sql, { raw } from 'sql-template-tag';
import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';

const DEGREE = Math.PI / 180;

/**
 * A condition for rows of `alias` whose `lat` and `lng` lie within `radiusKm` of a point.
 * The latitude band comes first, since it rules most rows out cheaply.
 */
export default function withinKm(alias, { lat, lng }, radiusKm) {
  const row = raw(alias);
  const angle = radiusKm / EARTH_RADIUS_KM;
  return sql`(${row}.lat BETWEEN ${lat - angle / DEGREE} AND ${lat + angle / DEGREE}
    AND sind(${row}.lat) * ${Math.sin(lat * DEGREE)}
      + cosd(${row}.lat) * ${Math.cos(lat * DEGREE)} * cosd(${row}.lng - ${lng}) >= ${Math.cos(angle)})`;
}
