import sql, { join, raw } from 'sql-template-tag';
import memoize from './memoize.js';

const toColumn = memoize((key) => (
  raw(`"${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`).replace(/\W/g, '')}"`)
));
const joinColumns = (row) => join(Object.keys(row).map(toColumn));
const joinValues = (row) => join(Object.values(row).map((value) => value ?? null));

// Each takes an object with a fixed set of keys, so that each call site is one prepared statement.

/** `(a_b, c) VALUES ($1, $2)` */
export const insertValues = (row) => sql`(${joinColumns(row)}) VALUES (${joinValues(row)})`;

/** `(a_b, c) SELECT $1, $2`, for an INSERT with a WHERE clause. */
export const insertSelect = (row) => sql`(${joinColumns(row)}) SELECT ${joinValues(row)}`;

/** `a_b = $1, c = $2` */
export const assignments = (row) => join(
  Object.entries(row).map(([key, value]) => sql`${toColumn(key)} = ${value ?? null}`),
);
