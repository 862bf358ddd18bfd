import sql, { raw } from 'sql-template-tag';
import { fetchPage } from '../../lib/paging.js';
import { splitWords } from '../shop/searchTerms.js';

const SCANNED_ROW_COUNT = raw('5000');

/** The SQL condition that `search_text` has a word starting with each word of `text`. */
export const matchesText = (text) => {
  const prefixes = splitWords(text).map((word) => `'${word}':*`);
  return sql`to_search_vector(search_text) @@ ${prefixes.join(' & ')}::tsquery`;
};

/**
 * Returns a page of `select` for the rows of `table` that meet `scope` and `isMatch`. A frequent
 * term fills it from the first rows in sort order. Only a rare one needs all its matches sorted.
 */
export const fetchSearchPage = async (ctx, paging, query, {
  select, table, alias, isMatch, scope = sql`TRUE`,
}) => {
  const selectRows = sql`SELECT * FROM ${raw(table)} ${raw(alias)} WHERE ${scope} AND ${paging.after(query)}`;
  const fetchMatches = (scan) => fetchPage(ctx, paging, query, sql`
    ${select} WHERE ${raw(alias)}.id = ANY(ARRAY(
      SELECT id FROM (${scan}) ${raw(alias)} WHERE ${isMatch} ${paging.orderAndLimit(query)}))`);

  const page = await fetchMatches(sql`${selectRows} ${paging.orderBy} LIMIT ${SCANNED_ROW_COUNT}`);
  // OFFSET 0 selects the search index instead of the sort order's.
  return page.pagination.hasMore ? page : fetchMatches(sql`${selectRows} AND ${isMatch} OFFSET 0`);
};
