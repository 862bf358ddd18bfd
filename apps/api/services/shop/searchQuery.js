import sql, { raw } from 'sql-template-tag';
import { MIN_CORRECTED_WORD_LENGTH } from '@teeward/rules/shop/limits';
import { getFilterTerms, joinAdjacentWords, splitWords } from './searchTerms.js';

const MAX_COMPLETIONS = 12;

const isAlphabetic = (word) => /^\p{L}+$/u.test(word);

const removePlural = (word) => word.replace(/(?<=\p{L}{2}[^s])s$/u, '');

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
  return [...wordClauses, ...getFilterTerms(query).map(quoteTerm)].join(' & ');
};
