import { toScreenPoint, toWorldPoint } from './projection';

/** The side of a marker's square, which is anchored at its bottom centre. */
export const MARKER_SIZE = 44;

const areOverlapping = (first, second) => (
  Math.abs(first.x - second.x) < MARKER_SIZE && Math.abs(first.y - second.y) < MARKER_SIZE
);

/**
 * Returns non-overlapping markers `{ x, y, pins }` in screen points. A marker keeps the position
 * of its first pin, because a centroid could fall in a lake or overlap another marker.
 */
export default function clusterPins(pins, viewport) {
  const markers = [];
  for (const pin of pins) {
    const screenPoint = toScreenPoint(viewport, toWorldPoint(pin));
    const overlappingMarker = markers.find((marker) => areOverlapping(marker, screenPoint));
    if (overlappingMarker) overlappingMarker.pins.push(pin);
    else markers.push({ ...screenPoint, pins: [pin] });
  }
  return markers;
}
