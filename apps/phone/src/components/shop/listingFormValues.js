import { z } from 'zod';
import { fromText, optional, typed } from '@teeward/rules/fields';
import { typedAmount } from '@teeward/rules/money/amounts';
import { CATEGORY_DETAILS } from '@teeward/rules/shop/labels';
import { listingChangesSchema, listingSchema, readLoft } from '@teeward/rules/shop/listingSchemas';
import { toAmountText } from '../../utils/text';

const DETAIL_FIELDS = Object.values(CATEGORY_DETAILS).flat();

export const toFormValues = (listing, currency) => ({
  photos: listing.photos ?? [],
  title: listing.title ?? '',
  category: listing.category ?? null,
  brand: listing.brand ?? '',
  clubType: listing.clubType ?? null,
  hand: listing.hand ?? null,
  flex: listing.flex ?? null,
  loft: String(listing.loft ?? ''),
  size: listing.size ?? '',
  condition: listing.condition ?? null,
  description: listing.description ?? '',
  priceMinor: toAmountText(listing.priceMinor, currency),
  shippingMinor: toAmountText(listing.shippingMinor, currency),
  quantity: String(listing.quantity ?? 1),
  previousQuantity: listing.quantity ?? 1,
  shipsTo: listing.shipsTo,
  status: 'active',
});

export const stockFormSchema = z.object({
  quantity: fromText(listingChangesSchema.shape.quantity.unwrap()),
  previousQuantity: listingChangesSchema.shape.previousQuantity,
});

// A detail of another category is not on screen, so its error could not be corrected.
const omitHiddenDetails = (values) => Object.fromEntries(Object.entries(values).filter(([name]) => (
  !DETAIL_FIELDS.includes(name) || CATEGORY_DETAILS[values.category]?.includes(name)
)));

/** The API's listing schema, with numbers parsed from text. An edit may set the stock to 0. */
export const createListingFormSchema = (currency, isEdit) => z.preprocess(
  omitHiddenDetails,
  listingSchema.safeExtend({
    priceMinor: optional(typedAmount(currency).refine((minor) => minor > 0, 'Set a price above 0.')),
    shippingMinor: optional(typedAmount(currency)),
    loft: optional(typed(readLoft)),
    quantity: fromText(listingSchema.shape.quantity.unwrap()),
    ...(isEdit && stockFormSchema.shape),
  }),
);
