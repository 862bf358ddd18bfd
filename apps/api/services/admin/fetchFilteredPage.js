import sql, { join } from 'sql-template-tag';
import { fetchPage } from '../../lib/paging.js';

/** `fetchPage` for a `select` without a WHERE clause. Falsy `filters` are skipped. */
export default function fetchFilteredPage(ctx, paging, query, { select, filters = [] }) {
  const conditions = join([sql`TRUE`, ...filters.filter(Boolean)], ' AND ');
  return fetchPage(ctx, paging, query, sql`${select} WHERE ${conditions}`);
}
