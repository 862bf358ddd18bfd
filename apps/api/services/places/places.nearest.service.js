import { gazetteer, onFirstUse, placeOf } from './gazetteer.js';

const DEGREE = Math.PI / 180;
const STRIDE = 4;

const unitVector = (lat, lng) => [
  Math.cos(lat * DEGREE) * Math.cos(lng * DEGREE),
  Math.cos(lat * DEGREE) * Math.sin(lng * DEGREE),
  Math.sin(lat * DEGREE),
];

/** For each town, its point on the globe and what a squared distance to it is multiplied by. */
const points = onFirstUse(() => {
  const {
    lats, lngs, populations, districts,
  } = gazetteer();
  const values = new Float32Array(lats.length * STRIDE);
  lats.forEach((lat, id) => {
    values.set(unitVector(lat, lngs[id]), id * STRIDE);
    values[id * STRIDE + 3] = districts.has(id) ? 1 : 1 / Math.sqrt(populations[id]);
  });
  return values;
});

/**
 * The town that someone standing at a point would name. One with 16 times the people reaches twice
 * as far, a district counts only at its very centre, and a town's own point always gives that town.
 */
export default function nearestPlace({ lat, lng }) {
  const values = points();
  const [x, y, z] = unitVector(lat, lng);
  let best = 0;
  let lowest = Infinity;
  for (let at = 0; at < values.length; at += STRIDE) {
    const dx = values[at] - x;
    const dy = values[at + 1] - y;
    const dz = values[at + 2] - z;
    const cost = (dx * dx + dy * dy + dz * dz) * values[at + 3];
    if (cost < lowest) {
      lowest = cost;
      best = at;
    }
  }
  return placeOf(best / STRIDE);
}
