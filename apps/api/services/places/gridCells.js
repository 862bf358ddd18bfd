import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';
import { getLongitudeRanges } from './searchArea.js';

// These three values match the SQL function to_grid_cell.
const CELL_HEIGHT_DEGREES = 2;
const CELL_WIDTH_DEGREES = 4;
const CELLS_PER_ROW = 100;

const listIndexes = (min, max, step) => {
  const firstIndex = Math.floor(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
};

/**
 * Returns the grid cells that cover the circle of `radiusKm` around `center`. Each has its
 * `grid_cell` value as `id`, and the circle's bounds as `south`, `north`, `west` and `east`.
 */
export default function getGridCells(center, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const radiusDegrees = (angle * 180) / Math.PI;
  const [south, north] = [center.lat - radiusDegrees, center.lat + radiusDegrees];
  const rows = listIndexes(south, north, CELL_HEIGHT_DEGREES);
  return getLongitudeRanges(center, angle).flatMap(([west, east]) => {
    const columns = listIndexes(Math.max(west, -180), Math.min(east, 180), CELL_WIDTH_DEGREES);
    return rows.flatMap((row) => columns.map((column) => ({
      id: row * CELLS_PER_ROW + column, south, north, west, east,
    })));
  });
}
