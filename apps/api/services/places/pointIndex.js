const DEGREE = Math.PI / 180;
const STRIDE = 4;

const toUnitVector = (lat, lng) => [
  Math.cos(lat * DEGREE) * Math.cos(lng * DEGREE),
  Math.cos(lat * DEGREE) * Math.sin(lng * DEGREE),
  Math.sin(lat * DEGREE),
];

/** For each town, its unit vector and the weight of a squared distance to it. */
export const buildPointIndex = ({
  lats, lngs, populations, districts,
}) => {
  const values = new Float32Array(lats.length * STRIDE);
  lats.forEach((lat, townId) => {
    values.set(toUnitVector(lat, lngs[townId]), townId * STRIDE);
    values[townId * STRIDE + 3] = districts.has(townId) ? 1 : 1 / Math.sqrt(populations[townId]);
  });
  return values;
};

export const findNearestTownId = (values, { lat, lng }) => {
  const [x, y, z] = toUnitVector(lat, lng);
  let bestOffset = 0;
  let lowestCost = Infinity;
  for (let offset = 0; offset < values.length; offset += STRIDE) {
    const dx = values[offset] - x;
    const dy = values[offset + 1] - y;
    const dz = values[offset + 2] - z;
    const cost = (dx * dx + dy * dy + dz * dz) * values[offset + 3];
    if (cost < lowestCost) {
      lowestCost = cost;
      bestOffset = offset;
    }
  }
  return bestOffset / STRIDE;
};
