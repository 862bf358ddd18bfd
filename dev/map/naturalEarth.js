import path from 'node:path';
import shapefile from 'shapefile';

// Countries whose states or provinces are large enough to help with orientation.
const COUNTRIES_WITH_STATE_BORDERS = new Set(['AU', 'BR', 'CA', 'CN', 'IN', 'MX', 'US', 'ZA']);

const getRings = ({ type, coordinates }) => (type === 'Polygon' ? coordinates : coordinates.flat());

const isHighway = ({ properties }) => properties.expressway === 1 || properties.type === 'Major Highway';

/** Returns a feature of the edges that two `states` share, which excludes coastlines. */
const findSharedBorders = (states) => {
  const visitedEdges = new Set();
  const lines = [];
  for (const ring of states.flatMap(({ geometry }) => getRings(geometry))) {
    for (let index = 1; index < ring.length; index += 1) {
      const [start, end] = [ring[index - 1], ring[index]];
      visitedEdges.add(`${start} ${end}`);
      if (visitedEdges.has(`${end} ${start}`)) {
        if (lines.at(-1)?.at(-1) === start) lines.at(-1).push(end);
        else lines.push([start, end]);
      }
    }
  }
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates: lines } };
};

/** Returns GeoJSON features with `layer` and `rank` properties. A lower rank is more prominent. */
export default async function readFeatures(inputDirectory) {
  const readShapefile = async (name) => {
    const { features } = await shapefile.read(path.join(inputDirectory, `${name}.shp`));
    return features.filter(({ geometry }) => geometry);
  };
  const roads = (await readShapefile('cultural/ne_10m_roads'))
    .filter(({ properties }) => properties.featurecla === 'Road');
  const states = (await readShapefile('cultural/ne_10m_admin_1_states_provinces_lakes'))
    .filter(({ properties }) => COUNTRIES_WITH_STATE_BORDERS.has(properties.iso_a2));

  const featuresByLayer = {
    land: await readShapefile('physical/ne_10m_land'),
    countries: await readShapefile('cultural/ne_10m_admin_0_boundary_lines_land'),
    states: [findSharedBorders(states)],
    urban: await readShapefile('cultural/ne_10m_urban_areas'),
    lakes: await readShapefile('physical/ne_10m_lakes'),
    rivers: await readShapefile('physical/ne_10m_rivers_lake_centerlines'),
    highways: roads.filter(isHighway),
    roads: roads.filter((road) => !isHighway(road)),
  };
  return Object.entries(featuresByLayer).flatMap(([layer, features]) => features.map(
    (feature) => ({ ...feature, properties: { layer, rank: feature.properties.scalerank ?? 0 } }),
  ));
}
