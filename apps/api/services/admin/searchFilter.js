import sql, { raw } from 'sql-template-tag';
import { foldText } from '@teeward/rules/text';

/** Matches rows whose `<alias>.search_text` has a word that starts with each word of `text`. */
export default function buildSearchFilter(alias, text) {
  const prefixes = foldText(text).split(' ').filter(Boolean).map((word) => `'${word}':*`);
  if (prefixes.length === 0) return sql`FALSE`;
  return sql`to_search_vector(${raw(alias)}.search_text) @@ ${prefixes.join(' & ')}::tsquery`;
}
