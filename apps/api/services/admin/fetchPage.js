import sql, { join } from 'sql-template-tag';

/** Runs `select` with the truthy `filters` and returns `{ rows, pagination }`. */
export default async function fetchPage(ctx, paging, query, { select, filters = [] }) {
  const conditions = [...filters.filter(Boolean), paging.after(query)];
  const rows = await ctx.db.rows(sql`
    ${select} WHERE ${join(conditions, ' AND ')} ${paging.orderAndLimit(query)}`);
  return paging.page(rows, query);
}
