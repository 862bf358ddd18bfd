import { NO_HANDICAP_COUNTS_AS } from './limits.js';

export const HANDICAP_PRECISION_HINT = 'A handicap has one decimal at most, like 14.2.';

export const countedHandicap = (value) => value ?? NO_HANDICAP_COUNTS_AS;

/** Better than scratch is stored negative and read with a plus. */
export const formatHandicap = (value) => (value < 0 ? `+${(-value).toFixed(1)}` : value.toFixed(1));

/** The text for a form field or a spreadsheet cell, which is blank for no handicap. */
export const formatOptionalHandicap = (value) => (value === null ? '' : formatHandicap(value));

export const describeHandicap = (value) => (
  value === null ? 'No handicap yet' : `Handicap ${formatHandicap(value)}`
);

/** Reads "14,2" or "+2.4". Blank is no handicap, and a minus means better than scratch too. */
export const readHandicap = (input) => {
  const tidy = input.normalize('NFKC').trim().replace(/\s*([+.,−–-])\s*/g, '$1');
  if (tidy === '') return { value: null };
  const [, sign, whole, decimals = ''] = /^([+−–-]?)(\d*)(?:[.,](\d*))?$/.exec(tidy) ?? [];
  if (!whole && !decimals) return { problem: 'Type a handicap like 14.2, or +2.4 for better than scratch.' };
  if (!/^\d?0*$/.test(decimals)) return { problem: HANDICAP_PRECISION_HINT };
  const tenths = Number(whole) * 10 + Number(decimals[0] ?? 0);
  return { value: (sign && tenths ? -tenths : tenths) / 10 };
};

export const HANDICAP_RANGE_ERROR = "The highest handicap can't be below the lowest.";

export const isHandicapRangeValid = ({ handicapMin, handicapMax }) => (
  (handicapMin ?? -Infinity) <= (handicapMax ?? Infinity)
);
