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

/** Returns the `grid_cell` values that cover the circle of `radiusKm` around `center`. */
export default function getGridCells(center, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const radiusDegrees = (angle * 180) / Math.PI;
  const [south, north] = [center.lat - radiusDegrees, center.lat + radiusDegrees];
  const columns = getLongitudeRanges(center, angle).flatMap(([west, east]) => (
    listIndexes(Math.max(west, -180), Math.min(east, 180), CELL_WIDTH_DEGREES)
  ));
  return listIndexes(south, north, CELL_HEIGHT_DEGREES)
    .flatMap((row) => columns.map((column) => row * CELLS_PER_ROW + column));
}
