import sql from 'sql-template-tag';
import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';
import mergeRanges from '../../lib/mergeRanges.js';
import getGridCells from './gridCells.js';

const DEGREE = Math.PI / 180;
// A circle near a pole covers up to hundreds of cells, and each count is a prepared statement.
const MAX_MERGED_CELL_COUNT = 6;

export const isWithinRadius = ({ center: { lat, lng }, radiusKm }) => sql`
  sind(lat) * ${Math.sin(lat * DEGREE)} + cosd(lat) * ${Math.cos(lat * DEGREE)} * cosd(lng - ${lng})
    >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)}`;

// The index compares the bounds, which spares most rows the trigonometry.
const isInCell = (cell) => sql`grid_cell = ${cell.id}
  AND lat BETWEEN ${cell.south} AND ${cell.north} AND lng BETWEEN ${cell.west} AND ${cell.east}`;

/**
 * Returns a subquery of the rows of `select` within `circle`, `{ center, radiusKm }`, in the order
 * of `paging`. `select` ends in a WHERE clause, and its table has `grid_cell`, `lat` and `lng`.
 */
export const selectNearbyRows = (paging, alias, select, circle) => {
  const cells = getGridCells(circle.center, circle.radiusKm);
  const ranges = cells.length > MAX_MERGED_CELL_COUNT
    ? [sql`grid_cell = ANY(${cells.map(({ id }) => id)})`]
    : cells.map(isInCell);
  return mergeRanges(paging, alias, ranges.map((range) => sql`${select} AND ${range} AND ${isWithinRadius(circle)}`));
};
