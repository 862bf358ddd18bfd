import { raw } from 'sql-template-tag';

/** SQL that formats a timestamptz `column` as `Date#toJSON` does, for JSON built in a query. */
export const formatJsonTimestamp = (column) => (
  raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`)
);
