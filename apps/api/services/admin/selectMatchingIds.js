import sql, { raw } from 'sql-template-tag';
import { splitWords } from '../shop/searchTerms.js';

/**
 * An SQL array of the ids in `table` whose `search_text` has a word starting with each word of
 * `text`. As a separate subquery it uses the search index instead of the list's sort index.
 */
export default function selectMatchingIds(table, text) {
  const prefixes = splitWords(text).map((word) => `'${word}':*`);
  return sql`ARRAY(
    SELECT id FROM ${raw(table)} WHERE to_search_vector(search_text) @@ ${prefixes.join(' & ')}::tsquery)`;
}
