import { ConflictError, ForbiddenError } from './errors.js';

const FORBIDDEN_CODES = ['forbidden', 'handicap_limit'];

/** Converts the `{ code, message }` that a rule in `@teeward/rules` returns to a 403 or 409. */
export const toRefusalError = ({ code, message }) => (
  FORBIDDEN_CODES.includes(code)
    ? new ForbiddenError(message, code)
    : new ConflictError(code, message)
);

export const throwIfRefused = (refusal) => {
  if (refusal) throw toRefusalError(refusal);
};
