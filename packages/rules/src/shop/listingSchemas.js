import { z } from 'zod';
import {
  choice, id, optional, pageQuery, photoUrl, publicText, queryNumber, text, wholeNumber,
} from '../fields.js';
import { amountMinor } from '../money/amounts.js';
import { country } from './addressSchemas.js';
import {
  CATEGORIES, CLUB_TYPES, CONDITIONS, FLEXES, HANDS, LISTING_SORTS, LISTING_STATUSES,
} from './labels.js';
import {
  LISTING_TITLE_LENGTH, LOFT_DEGREES, MAX_BRAND_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_LISTING_PHOTOS,
  MAX_QUANTITY, MAX_SEARCH_LENGTH, MAX_SIZE_LENGTH,
} from './limits.js';

const LOFT_HINT = `Loft is from ${LOFT_DEGREES.min} to ${LOFT_DEGREES.max} degrees, like 10.5.`;

const NEEDED_TO_PUBLISH = {
  photos: 'Add at least one photo.',
  category: 'Choose a category.',
  condition: 'Choose a condition.',
  priceMinor: 'Set a price.',
  shippingMinor: 'Set a shipping cost, or 0 for free shipping.',
};

const category = choice(CATEGORIES, NEEDED_TO_PUBLISH.category);
const condition = choice(CONDITIONS, NEEDED_TO_PUBLISH.condition);
const clubType = choice(CLUB_TYPES, 'Choose a club type.');
const hand = choice(HANDS, 'Choose right-handed or left-handed.');
const flex = choice(FLEXES, 'Choose a flex.');
const status = choice(LISTING_STATUSES, 'Choose draft, active, sold_out or removed.');
const stock = wholeNumber('The quantity', { min: 0, max: MAX_QUANTITY });
const withoutRepeats = (items) => [...new Set(items)];

/** Reads a typed loft such as "10,5°". Gives `{ value }` or `{ problem }`. */
export const readLoft = (input) => {
  const figure = /^\s*(\d+(?:[.,]\d+)?)\s*(?:[°º]|deg(?:rees?)?)?\s*$/i.exec(input)?.[1];
  const value = Number(figure?.replace(',', '.'));
  const inRange = value >= LOFT_DEGREES.min && value <= LOFT_DEGREES.max;
  return inRange ? { value } : { problem: LOFT_HINT };
};

/** `{ field: message }` for all that a draft still lacks. */
export const missingToPublish = (listing) => Object.fromEntries(Object.entries(NEEDED_TO_PUBLISH)
  .filter(([field]) => (listing[field] ?? []).length === 0));

/** Each field's own rule. A draft needs only its title. */
const listingFields = z.object({
  title: publicText('Title', LISTING_TITLE_LENGTH),
  description: optional(publicText('Description', { max: MAX_DESCRIPTION_LENGTH, multiline: true })),
  brand: optional(publicText('Brand', { max: MAX_BRAND_LENGTH })),
  category: optional(category),
  condition: optional(condition),
  clubType: optional(clubType),
  hand: optional(hand),
  flex: optional(flex),
  loft: optional(z.number({ error: LOFT_HINT }).min(LOFT_DEGREES.min).max(LOFT_DEGREES.max)),
  size: optional(publicText('Size', { max: MAX_SIZE_LENGTH })),
  priceMinor: optional(amountMinor('The price', { min: 1 })),
  shippingMinor: optional(amountMinor('The shipping cost')),
  quantity: wholeNumber('The quantity', { min: 1, max: MAX_QUANTITY }).optional(),
  photos: z.array(photoUrl, { error: `Add up to ${MAX_LISTING_PHOTOS} photos.` })
    .max(MAX_LISTING_PHOTOS).overwrite(withoutRepeats).optional(),
  shipsTo: z.array(country, { error: 'Choose the countries you ship to.' })
    .overwrite(withoutRepeats).optional(),
});

export const listingSchema = listingFields.extend({
  id: id.optional(),
  status: choice({ draft: true, active: true }, 'Save a draft or publish it.').default('active'),
}).superRefine((listing, context) => {
  if (listing.status === 'draft') return;
  Object.entries(missingToPublish(listing))
    .forEach(([field, message]) => context.addIssue({ code: 'custom', path: [field], message }));
});

export const listingChangesSchema = listingFields
  .extend({ status, quantity: stock, previousQuantity: stock })
  .partial();

export const listingsQuery = pageQuery.extend({
  q: optional(text('The search', { min: 0, max: MAX_SEARCH_LENGTH })),
  category: optional(category),
  condition: optional(condition),
  clubType: optional(clubType),
  hand: optional(hand),
  flex: optional(flex),
  minPriceMinor: queryNumber(amountMinor('The lowest price')),
  maxPriceMinor: queryNumber(amountMinor('The highest price')),
  sellerId: optional(id),
  sort: optional(choice(LISTING_SORTS, 'Sort by newest, price_asc or price_desc.')),
}).refine(
  ({ minPriceMinor, maxPriceMinor }) => !(minPriceMinor > maxPriceMinor),
  { path: ['maxPriceMinor'], error: "The highest price can't be below the lowest." },
);

export const ownListingsQuery = pageQuery.extend({ status: optional(status) });
