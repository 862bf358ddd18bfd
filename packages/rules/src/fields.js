import { z } from 'zod';
import { PHOTO_URL_PATTERN } from './photos.js';
import { containsProfanity } from './profanity.js';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

// PostgreSQL refuses NUL and half surrogate pairs, and the rest can disguise text.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\u2060-\u2069\u3164\ufeff\ud800-\udfff]/gu;

const printable = (value) => value.replace(UNPRINTABLE, '').normalize('NFC').trim();
const onOneLine = (value) => printable(value).replace(/\s+/g, ' ');

// Normalisation takes quadratic time on combining marks, so the raw length is limited first.
const RAW_LENGTH_FACTOR = 3;

/** Typed text, tidied. `name` starts each message, as in "Title is required." */
export const text = (name, { min = 1, max, multiline = false }) => z
  .string({ error: `${name} is required.` })
  .max(max * RAW_LENGTH_FACTOR, { error: `${name} can have at most ${max} characters.`, abort: true })
  .overwrite(multiline ? printable : onOneLine)
  .min(min, min === 1 ? `${name} is required.` : `${name} needs at least ${min} characters.`)
  .max(max, { error: `${name} can have at most ${max} characters.`, abort: true });

/** Text that strangers will read. */
export const publicText = (name, options) => text(name, options)
  .refine((value) => !containsProfanity(value), `${name} has a word that isn't allowed on Teeward.`);

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** Left out stays undefined, so that an edit can tell "unchanged" from "cleared" (null). */
export const optional = (schema) => z
  .preprocess((value) => (isBlank(value) ? null : value), schema.nullable())
  .optional();

/** One key of a `{ key: label }` table. */
export const choice = (labels, message) => z.preprocess(
  (value) => (typeof value === 'string' ? value.trim().toLowerCase() : value),
  z.enum(Object.keys(labels), { error: message }),
);

export const wholeNumber = (name, { min, max }) => {
  const error = `${name} must be a whole number from ${min} to ${max}.`;
  return z.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

export const flag = z.boolean({ error: 'Choose on or off.' });
export const id = z.guid({ error: "That isn't a valid id." }).toLowerCase();

// PostgreSQL raises an underflow error when distance arithmetic meets a value such as 1e-320.
const createDegreesSchema = (max) => z.number({ error: 'Choose a place.' }).min(-max).max(max)
  .overwrite((degrees) => (Math.abs(degrees) < Number.EPSILON ? 0 : degrees));

export const latitude = createDegreesSchema(90);
export const longitude = createDegreesSchema(180);
export const countryCode = z.string({ error: 'Choose a country.' }).trim().toUpperCase().regex(/^[A-Z]{2}$/);
export const photoUrl = z.string({ error: 'Upload the photo to Teeward first.' }).regex(PHOTO_URL_PATTERN);

/** A number that arrives as text, from a query string or a form. Blank is the same as left out. */
export const fromText = (schema) => z.preprocess((value) => {
  if (typeof value !== 'string') return value;
  if (isBlank(value)) return undefined;
  return /^\s*-?\d+([.,]\d+)?\s*$/.test(value) ? Number(value.replace(',', '.')) : value;
}, schema);

export const queryNumber = (schema) => fromText(schema.optional()).optional();
export const queryFlag = optional(z.stringbool({ error: 'Use true or false.' }));

/** Wraps a reader that gives `{ value }` or `{ problem }` for what a golfer typed. */
export const typed = (read) => z.string().transform((input, context) => {
  const { value, problem } = read(input);
  if (!problem) return value;
  context.addIssue({ code: 'custom', message: problem });
  return z.NEVER;
});

export const pageQuery = z.object({
  limit: fromText(wholeNumber('The limit', { min: 1, max: MAX_PAGE_SIZE }).default(DEFAULT_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
  cursor: optional(z.string({ error: "That cursor isn't valid." }).max(400)),
});

const TIME_ERROR = { error: 'Choose a date and time.' };
const MAX_TIME_LENGTH = '2030-05-18T17:00:00.000000000+00:00'.length;

/** zod's RFC 3339 check lacks these ISO 8601 forms: 17:00Z, and offsets such as +02 and +0530. */
const toRfc3339 = (time) => time.replace(' ', 'T')
  .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
  .replace(/(T.+[+-]\d\d)(\d\d)?$/, (_match, start, minutes = '00') => `${start}:${minutes}`);

/** An ISO time. With no offset it means the venue's clock. */
export const venueTime = z.string(TIME_ERROR).trim().toUpperCase()
  .max(MAX_TIME_LENGTH, { abort: true })
  .regex(/^2/)
  .overwrite(toRfc3339)
  .pipe(z.iso.datetime({ offset: true, local: true, ...TIME_ERROR }));
