import sql from 'sql-template-tag';
import {
  CATEGORIES, CLUB_TYPES, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import { MAX_SEARCH_WORD_LENGTH } from '@teeward/rules/shop/limits';
import { splitFoldedWords } from '@teeward/rules/text';

const FILTER_FIELDS = ['category', 'condition', 'clubType', 'hand', 'flex'];
const HAND_ALIASES = { left: 'lh lefty', right: 'rh' };

/** Truncates each word, because PostgreSQL rejects a search term of more than 2 KB. */
export const splitWords = (text) => splitFoldedWords(text)
  .map((word) => [...word].slice(0, MAX_SEARCH_WORD_LENGTH).join(''));

/** Concatenates neighbours, so that "Pro V1" and "prov1" match each other. */
export const joinAdjacentWords = (words) => (
  words.slice(1).map((word, index) => words[index] + word)
);

export const getFilterTerms = (source) => FILTER_FIELDS
  .filter((field) => source[field]).map((field) => `${field}=${source[field]}`);

const getListingWords = (listing) => [
  listing.title, listing.brand, listing.description, listing.size, listing.loft?.toString(),
  CATEGORIES[listing.category], CLUB_TYPES[listing.clubType], FLEXES[listing.flex],
  HANDS[listing.hand], HAND_ALIASES[listing.hand], listing.condition === 'new' ? 'new' : 'used',
].flatMap(splitWords);

/** Returns the SQL value of `listings.search_terms`. */
export const buildSearchVector = (listing) => {
  const compounds = [listing.title, listing.brand, HANDS[listing.hand]]
    .flatMap((text) => joinAdjacentWords(splitWords(text)));
  const modelNumbers = listing.title.match(/\d+/g) ?? [];
  const terms = [getListingWords(listing), compounds, modelNumbers, getFilterTerms(listing)];
  return sql`array_to_tsvector(${terms.flat()}::text[])`;
};

/** Adds the listing's words to the vocabulary, sorted so that concurrent inserts can't deadlock. */
export const indexListingWords = (tx, listing) => tx.db.run(sql`
  INSERT INTO listing_words
  SELECT DISTINCT word FROM unnest(${getListingWords(listing)}::text[]) word
  ORDER BY word ON CONFLICT DO NOTHING`);
