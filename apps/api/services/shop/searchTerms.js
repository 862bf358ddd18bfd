import sql, { raw } from 'sql-template-tag';
import {
  CATEGORIES, CLUB_TYPES, FLEXES, HANDS,
} from '@teeward/rules/shop/labels';
import { MAX_SEARCH_WORD_LENGTH, MIN_CORRECTED_WORD_LENGTH } from '@teeward/rules/shop/limits';
import { foldText } from '@teeward/rules/text';

const MAX_COMPLETIONS = 12;
const FILTER_FIELDS = ['category', 'condition', 'clubType', 'hand', 'flex'];
const HAND_ALIASES = { left: 'lh lefty', right: 'rh' };

/** Truncates each word, because PostgreSQL rejects a search term of more than 2 KB. */
export const splitWords = (text) => foldText(text ?? '').split(' ').filter(Boolean)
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
  SELECT DISTINCT word FROM unnest(${getListingWords(listing)}::text[]) word
  ORDER BY word ON CONFLICT DO NOTHING`);

const quoteTerm = (term) => `'${term}'`;
const isNumber = (word) => /^\d+$/.test(word);
const isCorrectable = (word) => word.length >= MIN_CORRECTED_WORD_LENGTH && isAlphabetic(word);

/**
 * Returns a row per word: the vocabulary words that it is a prefix of (`completions`) or, if there
 * are none, those that are one edit away (`corrections`).
 */
const lookUpWords = (ctx, words) => ctx.db.rows(sql`
  SELECT completions, ARRAY(
    SELECT word FROM listing_words WHERE is_correctable AND completions = '{}'
      AND near_spellings(word) && near_spellings(typed COLLATE "C")
  ) AS corrections
  FROM unnest(${words}::text[], ${words.map(removePlural)}::text[], ${words.map(isCorrectable)}::boolean[])
    WITH ORDINALITY AS input (typed, stem, is_correctable, word_index)
  CROSS JOIN LATERAL (
    SELECT coalesce(array_agg(word), '{}') AS completions
    FROM (SELECT word FROM listing_words WHERE word >= stem ORDER BY word LIMIT ${raw(String(MAX_COMPLETIONS))}) following
    WHERE starts_with(word, stem)
  ) vocabulary
  ORDER BY word_index`);

const getPrimaryTerms = (word, completions) => {
  // A number matches exactly: "5 wood" must not find a 56 degree wedge.
  if (isNumber(word)) return [quoteTerm(word)];
  // GIN reads every entry of a prefix term but can skip through exact ones, so those are preferred.
  const hasAllCompletions = completions.length > 0 && completions.length < MAX_COMPLETIONS;
  return hasAllCompletions ? [word, ...completions].map(quoteTerm) : [`${quoteTerm(removePlural(word))}:*`];
};

/**
 * Returns the tsquery text for `query.q` and the filters, or '' when there are none. Folded words
 * contain only letters and digits, so they need no escaping.
 */
export const buildSearchQuery = async (ctx, query) => {
  const words = splitWords(query.q);
  const lookups = words.length > 0 ? await lookUpWords(ctx, words) : [];
  const compounds = joinAdjacentWords(words);

  const wordClauses = words.map((word, index) => {
    const { completions, corrections } = lookups[index];
    const alternatives = [compounds[index - 1], compounds[index], ...corrections].filter(Boolean);
    const terms = new Set([...getPrimaryTerms(word, completions), ...alternatives.map(quoteTerm)]);
    return `(${[...terms].join(' | ')})`;
  });
  return [...wordClauses, ...getFilterTerms(query).map((term) => `'${term}'`)].join(' & ');
};
