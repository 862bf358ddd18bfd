import { loadGazetteer, toPlace } from './gazetteer.js';
import { findNearestTownId } from './pointIndex.js';

/**
 * The town that someone standing at a point would name. One with 16 times the people reaches twice
 * as far, a district counts only at its very centre, and a town's own point always gives that town.
 */
export default async function findNearestPlace(point) {
  const gazetteer = await loadGazetteer();
  return toPlace(gazetteer, findNearestTownId(gazetteer.pointIndex, point));
}
