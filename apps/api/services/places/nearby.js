import sql from 'sql-template-tag';
import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';
import mergeRanges from '../../lib/mergeRanges.js';
import getGridCells from './gridCells.js';

const DEGREE = Math.PI / 180;

export const isWithinRadius = ({ center: { lat, lng }, radiusKm }) => sql`
  sind(lat) * ${Math.sin(lat * DEGREE)} + cosd(lat) * ${Math.cos(lat * DEGREE)} * cosd(lng - ${lng})
    >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)}`;

/**
 * Returns a subquery of the rows of `select` within `radiusKm` of `center`, in the order of
 * `paging`. `select` ends in a WHERE clause, and its table has `grid_cell`, `lat` and `lng`.
 */
export const selectNearbyRows = (paging, alias, select, { center, radiusKm }) => {
  // The index compares the bounds, which spares most rows the trigonometry.
  const cellRanges = getGridCells(center, radiusKm).map((cell) => sql`
    ${select} AND grid_cell = ${cell.id}
      AND lat BETWEEN ${cell.south} AND ${cell.north} AND lng BETWEEN ${cell.west} AND ${cell.east}
      AND ${isWithinRadius({ center, radiusKm })}`);
  return mergeRanges(paging, alias, cellRanges);
};
