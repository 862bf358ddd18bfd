import readCityList from './cityList.js';
import { FAMOUS_GOLF_TOWNS } from './golfTowns.js';
import { buildNameIndex } from './nameIndex.js';
import { packStrings } from './packedStrings.js';
import { buildPointIndex } from './pointIndex.js';

export default async function buildGazetteer() {
  const towns = await readCityList();
  const areas = [...new Set(towns.areas)];
  const indexesByArea = new Map(areas.map((area, index) => [area, index]));
  const isGolfTown = (id) => FAMOUS_GOLF_TOWNS.get(towns.names[id]) === towns.areas[id].region;
  return {
    names: packStrings(towns.names),
    lats: new Float64Array(towns.lats),
    lngs: new Float64Array(towns.lngs),
    populations: new Uint32Array(towns.populations),
    areas,
    areaIndexes: new Uint16Array(towns.areas.map((area) => indexesByArea.get(area))),
    golfTownIds: new Set([...towns.names.keys()].filter(isGolfTown)),
    nameIndex: buildNameIndex(towns),
    pointIndex: buildPointIndex(towns),
  };
}
