import sql, { raw } from 'sql-template-tag';
import { fetchPage, hasMoreRows } from '../../lib/paging.js';
import { splitWords } from '../shop/searchTerms.js';

const SCANNED_ROW_COUNT = raw('2000');

/** The search for text that has no letter or digit. */
export const EMPTY_SEARCH = { isMatch: sql`FALSE`, isIndexedMatch: sql`FALSE` };

/** Like `buildEventSearch`, for users whose name has a word starting with each word of `text`. */
export const buildNameSearch = (text) => {
  const words = splitWords(text);
  if (words.length === 0) return EMPTY_SEARCH;
  return {
    isMatch: sql`' ' || search_text LIKE ALL (${words.map((word) => `% ${word}%`)})`,
    isIndexedMatch: sql`to_word_prefixes(search_text) @> ${words}`,
  };
};

/**
 * Returns a page of `select` for the rows of `source` that meet `isMatch`. A frequent term fills
 * it from the first rows in sort order. Only a rare one needs all its matches sorted.
 */
export const fetchSearchPage = async (ctx, paging, query, {
  select, source, alias, isMatch, isIndexedMatch = isMatch,
}) => {
  const selectRows = sql`SELECT * FROM ${source} ${raw(alias)} WHERE ${paging.after(query)}`;
  const fetchMatches = (scan) => fetchPage(ctx, paging, query, sql`
    ${select} WHERE ${raw(alias)}.id = ANY(ARRAY(
      SELECT id FROM (${scan}) ${raw(alias)} WHERE ${isMatch} ${paging.orderAndLimit(query)}))`);

  const page = await fetchMatches(sql`${selectRows} ${paging.orderBy} LIMIT ${SCANNED_ROW_COUNT}`);
  if (page.pagination.hasMore) return page;
  // One user's rows usually fit the first scan. For a whole table, checking would double its cost.
  if (query.userId && !await hasMoreRows(ctx, selectRows, SCANNED_ROW_COUNT)) return page;
  // OFFSET 0 selects the search index instead of the sort order's.
  return fetchMatches(sql`${selectRows} AND ${isIndexedMatch} OFFSET 0`);
};
