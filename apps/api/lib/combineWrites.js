import sql, { join, raw } from 'sql-template-tag';

/**
 * Combines `statements` into one round trip that returns the rows of the last. They share one
 * snapshot, so none may read or change a row that another writes. Foreign keys are checked last.
 */
export default function combineWrites(statements) {
  const subqueries = statements.slice(0, -1)
    .map((statement, index) => sql`${raw(`write_${index}`)} AS (${statement})`);
  return sql`WITH ${join(subqueries)} ${statements.at(-1)}`;
}
