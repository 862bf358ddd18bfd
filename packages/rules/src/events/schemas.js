import { z } from 'zod';
import {
  choice, flag, id, latitude, longitude, optional, pageQuery, publicText, queryFlag, queryNumber,
  text, venueTime, wholeNumber,
} from '../fields.js';
import { handicap, radiusKm } from '../golfers/schemas.js';
import { amountMinor, expectedTotalMinor } from '../money/amounts.js';
import { venueShape } from '../places/schemas.js';
import { EVENT_TYPES, MY_EVENT_LISTS, VISIBILITIES } from './labels.js';
import {
  ANNOUNCEMENT_LENGTH, CANCEL_REASON_LENGTH, CAPACITY, DESCRIPTION_LENGTH, GUEST_NAME_LENGTH,
  SEARCH_LENGTH, TITLE_LENGTH,
} from './limits.js';

const eventType = choice(EVENT_TYPES, 'Choose a type of event.');
const search = optional(text('The search', SEARCH_LENGTH));
const venueDate = optional(z.iso.date({ error: 'Choose a date.' }).regex(/^2/, 'Choose a date.'));

/** The defaults of a new event: a free, public foursome. */
export const EVENT_DEFAULTS = {
  type: 'casual',
  visibility: 'public',
  venueAddress: null,
  capacity: 4,
  handicapMin: null,
  handicapMax: null,
  priceMinor: 0,
  description: null,
  hostPlays: true,
  guests: [],
  sameGenderOnly: false,
};

/** The per-field rules. `validatePlan` has the cross-field rules. */
export const eventFields = z.object({
  title: publicText('The title', TITLE_LENGTH),
  type: eventType,
  visibility: choice(VISIBILITIES, 'Choose public or private.'),
  ...venueShape,
  startsAt: venueTime,
  endsAt: venueTime,
  capacity: wholeNumber('The number of players', CAPACITY),
  handicapMin: optional(handicap),
  handicapMax: optional(handicap),
  priceMinor: amountMinor('The price'),
  description: optional(publicText('The description', { ...DESCRIPTION_LENGTH, multiline: true })),
  hostPlays: flag,
  guests: z.array(publicText("A guest's name", GUEST_NAME_LENGTH), { error: `Name up to ${CAPACITY.max} guests.` })
    .max(CAPACITY.max),
  sameGenderOnly: flag,
});

export const eventChangesSchema = eventFields.partial();

export const eventSchema = eventChangesSchema.extend({
  id: id.optional(),
  ...eventFields.pick({
    title: true, venueName: true, lat: true, lng: true, startsAt: true,
  }).shape,
});

export const discoverQuery = pageQuery.extend({
  type: optional(eventType),
  q: search,
  from: venueDate,
  to: venueDate,
  free: queryFlag,
  canJoin: queryFlag,
  sameGenderOnly: queryFlag,
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
  radiusKm: queryNumber(radiusKm),
})
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), { path: ['lat'], error: 'Choose a place.' })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: "The last day can't be before the first." });

export const ownEventsQuery = pageQuery.extend({
  state: optional(choice(MY_EVENT_LISTS, 'Choose which of your events to see.')),
});

export const invitableEventsQuery = pageQuery.extend({ userId: id });

export const joinSchema = z.object({ expectedTotalMinor });

export const cancelSchema = z.object({
  reason: optional(publicText('The reason', CANCEL_REASON_LENGTH)),
});

export const announcementSchema = z.object({
  id: id.optional(),
  text: publicText('The announcement', { ...ANNOUNCEMENT_LENGTH, multiline: true }),
});

export const invitesSchema = z.object({
  id: id.optional(),
  toUserIds: z.array(id, { error: `Choose 1 to ${CAPACITY.max} golfers to invite.` })
    .overwrite((ids) => [...new Set(ids)])
    .min(1)
    .max(CAPACITY.max),
});

export const watchSchema = z.object({ eventId: id });
