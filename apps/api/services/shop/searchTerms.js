import sql from 'sql-template-tag';
import {
  CATEGORIES, CLUB_TYPES, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import { MAX_SEARCH_WORD_LENGTH, MIN_CORRECTED_WORD_LENGTH } from '@teeward/rules/shop/limits';
import { foldText } from '@teeward/rules/text';

const FILTER_FIELDS = ['category', 'condition', 'clubType', 'hand', 'flex'];
const HAND_ALIASES = { left: 'lh lefty', right: 'rh' };

const splitWords = (text) => foldText(text ?? '').split(' ').filter(Boolean)
  .map((word) => [...word].slice(0, MAX_SEARCH_WORD_LENGTH).join(''));

/** Concatenates neighbours, so that "Pro V1" and "prov1" match each other. */
const joinAdjacentWords = (words) => words.slice(1).map((word, index) => words[index] + word);

const isAlphabetic = (word) => /^\p{L}+$/u.test(word);
const removePlural = (word) => word.replace(/(?<=\p{L}{2}[^s])s$/u, '');

const getFilterTerms = (source) => FILTER_FIELDS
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
  SELECT DISTINCT word FROM unnest(${getListingWords(listing).filter(isAlphabetic)}::text[]) word
  ORDER BY word ON CONFLICT DO NOTHING`);

/** Maps each word that is no prefix of a vocabulary word to the vocabulary words one edit away. */
const findCorrections = async (ctx, words) => {
  const candidates = words
    .filter((word) => word.length >= MIN_CORRECTED_WORD_LENGTH && isAlphabetic(word));
  if (candidates.length === 0) return new Map();
  const rows = await ctx.db.rows(sql`
    SELECT typed, ARRAY(
      SELECT word FROM listing_words WHERE near_spellings(word) && near_spellings(typed COLLATE "C")
    ) AS corrections
    FROM unnest(${candidates}::text[], ${candidates.map(removePlural)}::text[]) input (typed, stem)
    WHERE NOT starts_with(coalesce((SELECT min(word) FROM listing_words WHERE word >= stem), ''), stem)`);
  return new Map(rows.map(({ typed, corrections }) => [typed, corrections]));
};

/**
 * Returns the tsquery text for `query.q` and the filters, or '' when there are none. Folded words
 * contain only letters and digits, so they need no escaping.
 */
export const buildSearchQuery = async (ctx, query) => {
  const words = splitWords(query.q);
  const corrections = await findCorrections(ctx, words);
  const compounds = joinAdjacentWords(words);

  const wordClauses = words.map((word, index) => {
    // A number matches exactly: "5 wood" must not find a 56 degree wedge.
    const primary = /^\d+$/.test(word) ? `'${word}'` : `'${removePlural(word)}':*`;
    const alternatives = [compounds[index - 1], compounds[index], ...corrections.get(word) ?? []]
      .filter(Boolean).map((term) => `'${term}'`);
    return `(${[primary, ...alternatives].join(' | ')})`;
  });
  return [...wordClauses, ...getFilterTerms(query).map((term) => `'${term}'`)].join(' & ');
};
