import { z } from 'zod';
import { EVENT_DEFAULTS, eventFields } from '@teeward/rules/events/schemas';
import { fromText, optional } from '@teeward/rules/fields';
import { formatOptionalHandicap } from '@teeward/rules/golfers/handicap';
import { typedHandicap } from '@teeward/rules/golfers/schemas';
import { typedAmount } from '@teeward/rules/money/amounts';
import { decimalAmount } from '@teeward/rules/money/format';

/** The form field that displays the error of each API field with a different name. */
export const FORM_FIELD_BY_API_FIELD = {
  startsAt: 'startTime', endsAt: 'endTime', lat: 'point', lng: 'point',
};

const SCHEDULE_FIELDS = ['startsAt', 'endsAt', 'lat', 'lng'];

const { shape } = eventFields;
const date = z.string({ error: 'Pick a date.' });
const time = z.string({ error: 'Pick a time.' });
const guestRow = z.object({ name: optional(shape.guests.element) });

const toRequestBody = ({
  point, startDate, startTime, endDate, endTime, guestRows, ...fields
}) => ({
  ...fields,
  ...point,
  startsAt: `${startDate}T${startTime}`,
  endsAt: `${endDate}T${endTime}`,
  guests: guestRows.map(({ name }) => name).filter(Boolean),
});

/** Returns the schema that parses the form values into a `POST /events` body. */
export const createEventFormSchema = (currency) => eventFields
  .omit({
    lat: true, lng: true, startsAt: true, endsAt: true, guests: true,
  })
  .extend({
    point: z.object({ lat: shape.lat, lng: shape.lng }, { error: "Choose the venue's town." }),
    startDate: date,
    startTime: time,
    endDate: date,
    endTime: time,
    capacity: fromText(shape.capacity),
    guestRows: z.array(guestRow),
    handicapMin: typedHandicap,
    handicapMax: typedHandicap,
    priceMinor: z.string().transform((price) => price.trim() || '0').pipe(typedAmount(currency)),
  })
  .transform(toRequestBody);

/** `source` is an event, a Host again draft, or undefined for a new event. */
export const toFormValues = (source, currency) => {
  const event = { ...EVENT_DEFAULTS, ...source };
  return {
    title: event.title ?? '',
    type: event.type,
    visibility: event.visibility,
    venueName: event.venueName ?? '',
    venueAddress: event.venueAddress ?? '',
    point: source ? { lat: event.lat, lng: event.lng, label: event.cityLabel } : null,
    startDate: event.startsAt?.slice(0, 10) ?? null,
    startTime: event.startsAt?.slice(11, 16) ?? null,
    endDate: event.endsAt?.slice(0, 10) ?? null,
    endTime: event.endsAt?.slice(11, 16) ?? null,
    capacity: String(event.capacity),
    hostPlays: event.hostPlays,
    guestRows: event.guests.map((name) => ({ name })),
    sameGenderOnly: event.sameGenderOnly,
    handicapMin: formatOptionalHandicap(event.handicapMin),
    handicapMax: formatOptionalHandicap(event.handicapMax),
    priceMinor: event.priceMinor > 0 ? decimalAmount(event.priceMinor, currency) : '',
    description: event.description ?? '',
  };
};

/**
 * Returns the fields of `body` that differ from `initialBody`. The schedule fields are sent
 * together, because the server reads both times in the time zone of the point.
 */
export const getChangedFields = (initialBody, body) => {
  const isChanged = (field) => JSON.stringify(body[field]) !== JSON.stringify(initialBody[field]);
  const isIncluded = (field) => (
    SCHEDULE_FIELDS.includes(field) ? SCHEDULE_FIELDS.some(isChanged) : isChanged(field)
  );
  return Object.fromEntries(Object.entries(body).filter(([field]) => isIncluded(field)));
};
