import sql from 'sql-template-tag';
import { splitFoldedWords } from '@teeward/rules/text';

const TRIGRAM_LENGTH = 3;

// Folded words contain only letters and digits, so they need no escaping.
const toTrigramTerms = (word) => {
  const characters = [...word];
  if (characters.length < TRIGRAM_LENGTH) return [`'${word}':*`];
  return characters.slice(TRIGRAM_LENGTH - 1)
    .map((_character, index) => `'${characters.slice(index, index + TRIGRAM_LENGTH).join('')}'`);
};

/**
 * Returns two equivalent SQL conditions for events whose title or venue contains each word of
 * `text`, or null if it has none. `isMatch` is cheaper per row; `isIndexedMatch` uses the index.
 */
export default function buildEventSearch(text) {
  const words = splitFoldedWords(text);
  if (words.length === 0) return null;
  const isMatch = sql`search_text LIKE ALL (${words.map((word) => `%${word}%`)})`;
  const trigramQuery = words.flatMap(toTrigramTerms).join(' & ');
  return { isMatch, isIndexedMatch: sql`${isMatch} AND to_trigrams(search_text) @@ ${trigramQuery}::tsquery` };
}
