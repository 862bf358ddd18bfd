import sql, { join, raw } from 'sql-template-tag';

/**
 * Returns a subquery that merges `selects`, each an index range in the order of `paging`, so that
 * reading stops once the outer query's page is full. `alias` is the name that `paging` sorts by.
 */
export default function mergeRanges(paging, alias, selects) {
  const ranges = join(selects.map((select) => sql`(${select} ${paging.orderBy})`), ' UNION ALL ');
  // A null LIMIT limits nothing, but the planner cannot know that, and prefers merging to sorting.
  return sql`(SELECT * FROM (${ranges}) ${raw(alias)} ${paging.orderBy} LIMIT ${null})`;
}
