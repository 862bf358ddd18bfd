import { MARKER_SIZE } from './clusterPins';
import { isInViewport } from './projection';

// A town's `size` is 10 × log10(population), so 57 is about 500,000.
const LABEL_STYLES = [
  { minSize: 57, fontSize: 14, isCity: true },
  { minSize: 49, fontSize: 12, isCity: true },
  { minSize: 0, fontSize: 11, isCity: false },
];
// An upper estimate in ems, because text cannot be measured before it is rendered.
const CHARACTER_WIDTH = 0.62;
const LINE_HEIGHT = 1.3;
const LABEL_GAP = 16;

export const DOT_SIZE = 5;

const areSeparated = (first, second, gap) => (
  first.left + first.width + gap <= second.left || second.left + second.width + gap <= first.left
  || first.top + first.height + gap <= second.top || second.top + second.height + gap <= first.top
);

const toLabel = (town) => {
  const { fontSize, isCity } = LABEL_STYLES.find(({ minSize }) => town.size >= minSize);
  const width = (town.name.length + 1) * fontSize * CHARACTER_WIDTH;
  return {
    name: town.name,
    fontSize,
    isCity,
    left: town.x - width / 2,
    top: town.y - DOT_SIZE / 2,
    width,
    height: DOT_SIZE + fontSize * LINE_HEIGHT,
  };
};

// Excludes the marker's tip, so that a town keeps its label when a venue is at its centre.
const getMarkerBounds = (marker) => ({
  left: marker.x - MARKER_SIZE / 2,
  top: marker.y - MARKER_SIZE,
  width: MARKER_SIZE,
  height: MARKER_SIZE - 2 * DOT_SIZE,
});

/** Returns labels for the largest towns that overlap neither each other nor `markers`. */
export default function layoutLabels(tiles, markers, viewport, overscan) {
  const towns = [];
  for (const tile of tiles) {
    for (const town of tile.towns) {
      const screenPoint = { x: tile.left + town.x * tile.scale, y: tile.top + town.y * tile.scale };
      if (isInViewport(viewport, screenPoint, overscan)) towns.push({ ...town, ...screenPoint });
    }
  }
  towns.sort((first, second) => second.size - first.size);

  const markerBounds = markers.map(getMarkerBounds);
  const labels = [];
  for (const candidate of towns.map(toLabel)) {
    const hasSpace = markerBounds.every((bounds) => areSeparated(bounds, candidate, 0))
      && labels.every((label) => areSeparated(label, candidate, LABEL_GAP));
    if (hasSpace) labels.push(candidate);
  }
  return labels;
}
