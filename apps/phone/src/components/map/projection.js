import { EARTH_RADIUS_KM } from '@teeward/rules/golfers/distance';

// A world point is Web Mercator `{ x, y }`, each from 0 to 1. A camera adds `zoom`, and its `x` is
// not wrapped at the antimeridian. A viewport adds `width` and `height` in screen points.

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const clamp = (value, min, max) => {
  'worklet';

  return Math.min(max, Math.max(min, value));
};

/** Returns the width of the world at `zoom`, in screen points. */
export const getWorldSize = (zoom) => {
  'worklet';

  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
};

export const toWorldPoint = ({ lat, lng }) => {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
};

export const toCoordinates = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: (x - Math.floor(x) - 0.5) * 360,
});

/** Uses the copy of `worldPoint` nearest to the viewport, so it works across the antimeridian. */
export const toScreenPoint = (viewport, worldPoint) => {
  const worldSize = getWorldSize(viewport.zoom);
  const deltaX = worldPoint.x - viewport.x;
  return {
    x: (deltaX - Math.round(deltaX)) * worldSize + viewport.width / 2,
    y: (worldPoint.y - viewport.y) * worldSize + viewport.height / 2,
  };
};

export const isInViewport = ({ width, height }, { x, y }, overscan) => (
  x >= -overscan && x <= width + overscan && y >= -overscan && y <= height + overscan
);

export const getKmPerPoint = (camera) => {
  const latitude = toCoordinates(camera).lat * RADIANS_PER_DEGREE;
  return (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(latitude)) / getWorldSize(camera.zoom);
};

/** Returns the longest distance of 1, 2 or 5 × 10ⁿ km that fits in `maxWidth`, and its width. */
export const getScaleBar = (camera, maxWidth) => {
  const kmPerPoint = getKmPerPoint(camera);
  const maxKm = kmPerPoint * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxKm));
  const km = [5, 2, 1].find((factor) => factor * magnitude <= maxKm) * magnitude;
  return { km, width: km / kmPerPoint };
};
