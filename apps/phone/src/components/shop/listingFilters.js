import { optional } from '@teeward/rules/fields';
import { typedAmount } from '@teeward/rules/money/amounts';
import { formatMoney } from '@teeward/rules/money/format';
import {
  CLUB_TYPES, CONDITIONS, FLEXES, HANDS, LISTING_SORTS,
} from '@teeward/rules/shop/labels';
import { listingsQuery } from '@teeward/rules/shop/listingSchemas';

const NO_CLUB_FILTERS = { clubType: null, hand: null, flex: null };

export const NO_FILTERS = {
  category: null,
  ...NO_CLUB_FILTERS,
  condition: null,
  minPriceMinor: null,
  maxPriceMinor: null,
  sort: null,
};

const FILTER_FORMATTERS = {
  clubType: (clubType) => CLUB_TYPES[clubType],
  hand: (hand) => HANDS[hand],
  flex: (flex) => `${FLEXES[flex]} flex`,
  condition: (condition) => CONDITIONS[condition],
  minPriceMinor: (minor, currency) => `From ${formatMoney(minor, currency)}`,
  maxPriceMinor: (minor, currency) => `Up to ${formatMoney(minor, currency)}`,
  sort: (sort) => LISTING_SORTS[sort],
};

export const includesClubs = (category) => category === null || category === 'clubs';

/** Returns `filters` with `category`, and without club filters if the category has no clubs. */
export const applyCategory = (filters, category) => (
  includesClubs(category) ? { ...filters, category } : { ...filters, ...NO_CLUB_FILTERS, category }
);

/** Returns `{ name, title }` for each filter that the filter sheet has set. */
export const listActiveFilters = (filters, currency) => Object.entries(FILTER_FORMATTERS)
  .filter(([name]) => filters[name] !== null)
  .map(([name, formatValue]) => ({ name, title: formatValue(filters[name], currency) }));

/** The API's query schema, with prices parsed from text and without the default page size. */
export const createFilterSchema = (currency) => listingsQuery
  .safeExtend({
    minPriceMinor: optional(typedAmount(currency)), maxPriceMinor: optional(typedAmount(currency)),
  })
  .transform(({ limit, ...filters }) => filters);
