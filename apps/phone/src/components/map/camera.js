import {
  clamp, getKmPerPoint, getWorldSize, toWorldPoint,
} from './projection';

export const MIN_ZOOM = 2;
// The bundled tiles have no detail beyond this zoom.
export const MAX_ZOOM = 11;

/** Returns the camera that fits `radiusKm` around `center` into the shorter side of the map. */
export const fitCamera = (center, radiusKm, { width, height }) => {
  const worldPoint = toWorldPoint(center);
  const kmPerPoint = (2 * radiusKm) / Math.min(width, height);
  const zoom = Math.log2(getKmPerPoint({ ...worldPoint, zoom: 0 }) / kmPerPoint);
  return { ...worldPoint, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) };
};

/** Moves the centre of `camera` by `deltaX` and `deltaY` screen points. */
export const panCamera = (camera, deltaX, deltaY) => {
  'worklet';

  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + deltaX / worldSize,
    y: clamp(camera.y + deltaY / worldSize, 0, 1),
    zoom: camera.zoom,
  };
};

/** Adds `zoomDelta` to the zoom. The point at `focalX`, `focalY` from the centre stays fixed. */
export const zoomCamera = (camera, zoomDelta, focalX, focalY) => {
  'worklet';

  const zoom = clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const panFraction = 1 - 2 ** (camera.zoom - zoom);
  const { x, y } = panCamera(camera, focalX * panFraction, focalY * panFraction);
  return { x, y, zoom };
};

/** Returns the transform that makes a layer drawn for `renderedCamera` match `liveCamera`. */
export const getLayerTransform = (renderedCamera, liveCamera) => {
  'worklet';

  const worldSize = getWorldSize(liveCamera.zoom);
  return {
    translateX: (renderedCamera.x - liveCamera.x) * worldSize,
    translateY: (renderedCamera.y - liveCamera.y) * worldSize,
    scale: 2 ** (liveCamera.zoom - renderedCamera.zoom),
  };
};
