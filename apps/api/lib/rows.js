import memoize from './memoize.js';

const TIMESTAMP_KEY = /(At|Since)$/;

const toCamelCase = (column) => column.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

const getRowShape = memoize((columnList) => {
  const keys = columnList.split(',').map(toCamelCase);
  return {
    keys,
    timestampKeys: keys.filter((key) => TIMESTAMP_KEY.test(key)),
    // Rows are copies of this, because V8 makes a wide object built key by key a slow hash table.
    emptyRow: Object.fromEntries(keys.map((key) => [key, null])),
  };
});

const createRow = ({ keys, emptyRow }, values) => {
  const row = { ...emptyRow };
  for (let index = 0; index < values.length; index += 1) row[keys[index]] = values[index];
  return row;
};

/** Converts a pg result in array mode to objects with camelCase keys. */
export const toRows = ({ fields, rows }) => {
  const shape = getRowShape(fields.map(({ name }) => name).join());
  return rows.map((values) => createRow(shape, values));
};

/** Like `toRows`, for one `to_json` value per row. `*_at` and `*_since` are read as timestamps. */
export const fromJsonRows = ({ rows }) => rows.map(([json]) => {
  const shape = getRowShape(Object.keys(json).join());
  const row = createRow(shape, Object.values(json));
  for (const key of shape.timestampKeys) row[key] &&= new Date(row[key]);
  return row;
});
