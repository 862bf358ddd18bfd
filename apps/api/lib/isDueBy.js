import sql, { raw } from 'sql-template-tag';

/**
 * The SQL condition `column <= instant`. Written as a range, because a generic plan expects a third
 * of the rows to pass a one-sided comparison and would scan the whole table.
 */
export default function isDueBy(column, instant) {
  return sql`${raw(column)} BETWEEN '-infinity' AND ${instant}`;
}
