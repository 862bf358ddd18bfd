import { allCountries } from 'country-region-data';
import { foldText } from '../text.js';

const keyOf = (country, regionName) => `${country} ${foldText(regionName)}`;

const CODES = new Map(allCountries.flatMap(([, country, regions]) => (
  regions.map(([name, code]) => [keyOf(country, name), code])
)));

/** The short form that people write after a town, such as "AZ", "QC" or "NSW". */
export const regionCodeOf = (country, regionName) => CODES.get(keyOf(country, regionName));
