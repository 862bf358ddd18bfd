import sql, { join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@teeward/rules/fields';
import { invalidField } from './errors.js';

const CURSOR_PARTS = {
  timestamptz: z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), uuid: z.guid(), bigint: z.int(),
};

/** The `pagination` of a list that is never longer than one page. */
export const SINGLE_PAGE = { nextCursor: null, hasMore: false };

// The planner needs a literal LIMIT. Using only two values bounds the prepared statement count.
export const getFetchLimit = (limit) => (
  (limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE) + 1
);

/**
 * Keyset paging over columns that together are unique.
 * @param {'ASC' | 'DESC'} direction
 * @param {Array<[string, string, 'timestamptz' | 'uuid' | 'bigint']>} columns
 *   for each, its SQL expression, its key in the fetched row, and its type
 */
export default function keyset(direction, columns) {
  const tuple = raw(`(${columns.map(([expression]) => expression).join(', ')})`);
  const comparison = raw(direction === 'ASC' ? '>' : '<');
  const order = raw(columns.map(([expression]) => `${expression} ${direction}`).join(', '));
  const cursorShape = z.tuple(columns.map(([, , type]) => CURSOR_PARTS[type]));

  const encodeCursor = (row) => Buffer.from(JSON.stringify(columns.map(([, key]) => row[key]))).toString('base64url');
  const decodeCursor = (cursor) => {
    try {
      return cursorShape.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
      throw invalidField('cursor', "That cursor isn't valid.");
    }
  };

  return {
    /** A WHERE condition for the rows past the cursor. */
    after: ({ cursor }) => {
      if (!cursor) return sql`TRUE`;
      const values = decodeCursor(cursor).map((value, index) => sql`${value}::${raw(columns[index][2])}`);
      return sql`${tuple} ${comparison} (${join(values)})`;
    },
    orderBy: sql`ORDER BY ${order}`,
    orderAndLimit: ({ limit }) => sql`ORDER BY ${order} LIMIT ${raw(String(getFetchLimit(limit)))}`,
    page: (fetched, { limit }) => {
      const rows = fetched.slice(0, limit);
      const hasMore = fetched.length > limit;
      const nextCursor = hasMore ? encodeCursor(rows.at(-1)) : null;
      return { rows, pagination: { nextCursor, hasMore } };
    },
  };
}

/** Runs `select`, which must end in a WHERE clause, and returns `{ rows, pagination }`. */
export const fetchPage = async (ctx, paging, query, select) => {
  const rows = await ctx.db.rows(sql`${select} AND ${paging.after(query)} ${paging.orderAndLimit(query)}`);
  return paging.page(rows, query);
};

/** Whether `select` has more than `rowCount` rows. It reads at most one more. */
export const hasMoreRows = async (ctx, select, rowCount) => (
  Boolean(await ctx.db.row(sql`SELECT 1 FROM (${select}) counted OFFSET ${rowCount} LIMIT 1`))
);
