import { CATEGORY_DETAILS } from '@teeward/rules/shop/labels';
import { MAX_PRIVATE_QUANTITY } from '@teeward/rules/shop/limits';
import { invalidField } from '../../lib/errors.js';
import attachPhotos from '../photos/photos.attach.service.js';
import { isPublished } from './listingQueries.js';
import { buildSearchVector, indexListingWords } from './searchTerms.js';

const COMMON_FIELDS = [
  'title', 'description', 'brand', 'category', 'condition', 'priceMinor', 'shippingMinor',
];
const DETAIL_FIELDS = [...new Set(Object.values(CATEGORY_DETAILS).flat())];

/** Returns the seller-editable columns. Details that belong to another category become null. */
export const toContentColumns = (listing) => {
  const keptFields = [...COMMON_FIELDS, ...CATEGORY_DETAILS[listing.category] ?? DETAIL_FIELDS];
  const content = Object.fromEntries([...COMMON_FIELDS, ...DETAIL_FIELDS]
    .map((field) => [field, keptFields.includes(field) ? listing[field] : null]));
  return {
    ...content,
    photos: listing.photos ?? [],
    shipsTo: listing.shipsTo ?? [],
    searchTerms: buildSearchVector(content),
  };
};

export const requireAllowedQuantity = (seller, quantity) => {
  if (quantity > MAX_PRIVATE_QUANTITY && !seller.isShop) {
    throw invalidField('quantity', 'Only pro shops can list more than one of an item.');
  }
};

/** Records the photos and search words of a listing that was just written. */
export const saveListingReferences = async (tx, listing) => {
  await attachPhotos(tx, { type: 'listing', id: listing.id }, { ownerId: listing.sellerId, urls: listing.photos });
  if (isPublished(listing)) await indexListingWords(tx, listing);
};
