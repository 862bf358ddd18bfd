import { HOME_GRID_STEPS_PER_DEGREE } from './limits.js';

export const EARTH_RADIUS_KM = 6371;

const BANDS = [[5, '<5'], [15, '5-15'], [30, '15-30'], [Infinity, '30+']];

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{ lat, lng }` points. */
export const distanceKm = (from, to) => {
  const haversine = Math.sin(radians(to.lat - from.lat) / 2) ** 2
    + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat))
    * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const distanceBand = (km) => BANDS.find(([below]) => km < below)[1];

export const formatDistanceBand = (band) => `${band.replace('-', '–')} km`;

/** Homes are stored about a kilometre coarse, so that no sum of answers can pinpoint one. */
export const snapToHomeGrid = (degrees) => (
  Math.round(degrees * HOME_GRID_STEPS_PER_DEGREE) / HOME_GRID_STEPS_PER_DEGREE
);
