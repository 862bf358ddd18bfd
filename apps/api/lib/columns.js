import sql, { join, raw } from 'sql-template-tag';

const column = (key) => raw(`"${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`).replace(/\W/g, '')}"`);

// Both take an object with a fixed set of keys, so that each call site is one prepared statement.

/** `(a_b, c) VALUES ($1, $2)` */
export const insertValues = (row) => sql`(${join(Object.keys(row).map(column))})
  VALUES (${join(Object.values(row).map((value) => sql`${value ?? null}`))})`;

/** `a_b = $1, c = $2` */
export const assignments = (row) => join(
  Object.entries(row).map(([key, value]) => sql`${column(key)} = ${value ?? null}`),
);
