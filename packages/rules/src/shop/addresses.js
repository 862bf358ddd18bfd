import { allCountries } from 'country-region-data';
import postalCodes from 'validator/lib/isPostalCode.js';
import { foldText } from '../text.js';

// Node hands over this CommonJS module whole, where Babel unwraps its default export.
const isPostalCode = postalCodes.default ?? postalCodes;

const codes = (list) => new Set(list.split(' '));

/** `{ US: 'United States', … }`, in order of name. */
export const COUNTRIES = Object.fromEntries(allCountries.map(([name, code]) => [code, name]));

// Only the countries whose mail needs a region.
const REGION_LABELS = {
  AE: 'Emirate',
  AR: 'Province',
  AU: 'State or territory',
  BR: 'State',
  CA: 'Province or territory',
  CN: 'Province',
  CO: 'Department',
  ID: 'Province',
  IN: 'State',
  IT: 'Province',
  JP: 'Prefecture',
  KR: 'Province or city',
  MX: 'State',
  MY: 'State',
  TH: 'Province',
  US: 'State',
};

// Elsewhere a region is typed, since it may be written in another language or script.
const REGION_LISTS = Object.fromEntries(allCountries
  .filter(([, country]) => ['AU', 'CA', 'US'].includes(country))
  .map(([, country, regions]) => [
    country, Object.fromEntries(regions.map(([name, code]) => [code, name])),
  ]));

const POSTCODE_LABELS = {
  AU: 'Postcode', GB: 'Postcode', IE: 'Eircode', IN: 'PIN code', NZ: 'Postcode', PR: 'ZIP code', US: 'ZIP code',
};
const CHECKED_POSTCODES = codes('AD AT AU AZ BA BD BE BG BR BY CA CH CN CO CZ DE DK DO DZ EE ES FI FR GB GR HR HT HU ID IE IL IN IS IT JP KE KR LI LK LT LU LV MC MG MT MX MY NL NO NZ PK PL PR PT RO RU SA SE SG SI SK TH TN TW UA US ZA');
const UNCHECKED_POSTCODES = codes('AR CY EG GG GU IM JE MA PH RS TR UY VI VN');
const OPTIONAL_POSTCODES = codes('DO HT IE KE');
const WITHOUT_POSTCODES = codes('AE AG AO AW BF BI BJ BO BS BW BZ CD CF CG CI CK CM CW DJ DM ER FJ GA GD GM GQ GY HK KM ML MO MR QA RW SB SC SL SR ST SX TD TG TK TL TO TV UG VU YE ZW');

// Where a postcode splits, and with what.
const POSTCODE_BREAKS = {
  BR: [5, '-'],
  CA: [3, ' '],
  CZ: [3, ' '],
  GB: [-3, ' '],
  GR: [3, ' '],
  IE: [3, ' '],
  JP: [3, '-'],
  MT: [3, ' '],
  NL: [4, ' '],
  PL: [2, '-'],
  PR: [5, '-'],
  PT: [4, '-'],
  SE: [3, ' '],
  SK: [3, ' '],
  US: [5, '-'],
};
const POSTCODE_PREFIXES = {
  AD: 'AD', AZ: 'AZ', HT: 'HT', LT: 'LT-', LV: 'LV-',
};

/**
 * What a country's address form asks for. `region` and `postcode` are null where they are not
 * used, and `region.options` is `{ code: name }`, or null where the region is typed.
 */
export const addressRules = (country) => ({
  region: REGION_LABELS[country]
    ? { label: REGION_LABELS[country], options: REGION_LISTS[country] ?? null }
    : null,
  postcode: WITHOUT_POSTCODES.has(country) ? null : {
    label: POSTCODE_LABELS[country] ?? 'Postal code',
    required: (CHECKED_POSTCODES.has(country) || UNCHECKED_POSTCODES.has(country))
      && !OPTIONAL_POSTCODES.has(country),
  },
});

/** Reads "arizona" or "az" as "AZ". Gives `{ value }` or `{ problem }`. */
export const readRegion = (input, country) => {
  const { region } = addressRules(country);
  if (!input) return region ? { problem: `${region.label} is required.` } : { value: null };
  if (!region?.options || Object.hasOwn(region.options, input)) return { value: input };

  const letters = (name) => foldText(name).replace(/ /g, '');
  const found = Object.entries(region.options)
    .find((names) => names.some((name) => letters(name) === letters(input)));
  return found ? { value: found[0] } : { problem: `Choose a ${region.label.toLowerCase()} from the list.` };
};

/** Reads "ky169sf" as "KY16 9SF". Gives `{ value }` or `{ problem }`. */
export const readPostcode = (input, country) => {
  const { postcode } = addressRules(country);
  if (!input) return postcode?.required ? { problem: `${postcode.label} is required.` } : { value: null };
  const upper = input.normalize('NFKC').toUpperCase();
  if (!CHECKED_POSTCODES.has(country)) return { value: upper };

  const bare = upper.replace(/[^\p{L}\d]/gu, '').replace(new RegExp(`^${country}(?=\\d{3})`), '');
  const [at, mark] = POSTCODE_BREAKS[country] ?? [bare.length];
  const tail = bare.slice(at);
  const value = `${POSTCODE_PREFIXES[country] ?? ''}${bare.slice(0, at)}${tail && mark + tail}`;
  return isPostalCode(value, country)
    ? { value }
    : { problem: `${postcode.label} doesn't look right for ${COUNTRIES[country]}.` };
};

/** A listing that names no countries ships anywhere. */
export const shipsToCountry = ({ shipsTo }, country) => (
  shipsTo.length === 0 || shipsTo.includes(country)
);

const POSTCODE_BEFORE_CITY = codes('AT BE CH CZ DE DK EE ES FI FR GR HR IS IT LI LU MC MX MY NL NO PL PT RO SE SI SK TR');

/** An order's or a saved address's lines, as they go on a parcel. */
export const addressLines = (address) => {
  const { shipCity, shipRegion, shipPostal } = address;
  const place = POSTCODE_BEFORE_CITY.has(address.shipCountry)
    ? [shipPostal, shipCity, shipRegion]
    : [shipCity, shipRegion, shipPostal];
  return [
    address.shipName,
    address.shipLine1,
    address.shipLine2,
    place.filter(Boolean).join(' '),
    COUNTRIES[address.shipCountry],
  ].filter(Boolean);
};

const ADDRESS_FIELDS = [
  'shipName', 'shipLine1', 'shipLine2', 'shipCity', 'shipRegion', 'shipPostal', 'shipCountry',
];

/** Just the address fields of an order, a saved address or a form, with null for those missing. */
export const addressOf = (source) => (
  Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, source[field] ?? null]))
);
