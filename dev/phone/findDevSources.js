import path from 'node:path';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ENTRY_FILE = path.resolve(DEV_DIRECTORY, '../apps/phone/index.js');

/** Returns the paths in a release source map's `sources` that are inside dev/. */
export default function findDevSources(sources) {
  // If Metro changed its path format, the filter below would pass every bundle.
  if (!sources.includes(ENTRY_FILE)) throw new Error(`Expected the source map to list ${ENTRY_FILE}.`);
  return sources.filter((source) => source.startsWith(DEV_DIRECTORY + path.sep));
}
