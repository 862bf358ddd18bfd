import { id } from '@teeward/rules/fields';
import { InvalidError, NotFoundError } from './errors.js';

export const parse = (schema, input) => {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const { issues } = result.error;
  const fields = {};
  for (const { path, message } of issues) {
    if (path.length > 0) fields[path[0]] ??= message;
  }
  const unreadable = issues[0].path.length === 0 && issues[0].code === 'invalid_type';
  throw new InvalidError(unreadable ? "That request couldn't be read." : issues[0].message, fields);
};

/** An id from the path. A malformed one names nothing, so it is not found. */
export const parseId = (value, thing) => {
  const result = id.safeParse(value);
  if (!result.success) throw new NotFoundError(thing);
  return result.data;
};
