import { foldText } from '@teeward/rules/text';
import createThread from '../../lib/createThread.js';
import { readString } from './packedStrings.js';

const buildOnThread = () => {
  const thread = createThread(new URL('./gazetteerWorker.js', import.meta.url));
  return thread.run().finally(() => thread.destroy());
};

let gazetteerPromise;

/**
 * Resolves to the city list and its indexes, as columns indexed by town id. The first call builds
 * them on a worker thread, because that takes over a second.
 */
export const loadGazetteer = () => {
  gazetteerPromise ??= buildOnThread();
  return gazetteerPromise;
};

export const getArea = ({ areas, areaIndexes }, townId) => areas[areaIndexes[townId]];

export const toPlace = (gazetteer, townId) => {
  const name = readString(gazetteer.names, townId);
  const {
    regionName, countryName, country, timeZone,
  } = getArea(gazetteer, townId);
  const label = [name, regionName, countryName]
    .filter((part, index, parts) => part && foldText(part) !== foldText(parts[index - 1] ?? ''))
    .join(', ');
  return {
    name, label, lat: gazetteer.lats[townId], lng: gazetteer.lngs[townId], country, timeZone,
  };
};
