import { z } from 'zod';
import {
  choice, flag, id, optional, pageQuery, publicText, queryNumber, text, venueTime, wholeNumber,
} from '../fields.js';
import { radiusKm } from '../golfers/schemas.js';
import { amountMinor, expectedTotalMinor } from '../money/amounts.js';
import { venueShape } from '../places/schemas.js';
import { APPLICATION_ROLES, BOOKING_PERIODS, OFFERING_KINDS } from './labels.js';
import {
  APPLICATION_DETAILS_LENGTH, DESCRIPTION_LENGTH, DURATION_MINUTES, SEATS, SHOP_NAME_LENGTH,
  TITLE_LENGTH,
} from './limits.js';

const offeringKind = choice(OFFERING_KINDS, 'Choose a lesson, a clinic or a coaching package.');

export const offeringFields = z.object({
  kind: offeringKind,
  title: publicText('The title', TITLE_LENGTH),
  description: optional(publicText('The description', { ...DESCRIPTION_LENGTH, multiline: true })),
  priceMinor: amountMinor('The price'),
  ...venueShape,
  active: flag.optional(),
});

export const offeringSchema = offeringFields.extend({ id: id.optional() });

export const offeringChangesSchema = offeringFields.partial();

export const offeringsQuery = pageQuery.extend({
  kind: optional(offeringKind),
  maxPriceMinor: queryNumber(amountMinor('The price')),
  radiusKm: queryNumber(radiusKm),
});

export const sessionFields = z.object({
  startsAt: venueTime,
  durationMin: wholeNumber('The length in minutes', DURATION_MINUTES),
  seats: wholeNumber('The number of seats', SEATS),
});

export const sessionSchema = sessionFields.extend({ id: id.optional() });

export const sessionChangesSchema = sessionFields.partial();

export const bookingSchema = z.object({ id: id.optional(), sessionId: id, expectedTotalMinor });

export const bookingsQuery = pageQuery.extend({
  period: optional(choice(BOOKING_PERIODS, 'Choose upcoming or past.')),
});

export const applicationSchema = z.object({
  id: id.optional(),
  role: choice(APPLICATION_ROLES, 'Choose instructor or pro shop.'),
  shopName: optional(publicText("The shop's name", SHOP_NAME_LENGTH)),
  details: text('Your application', { ...APPLICATION_DETAILS_LENGTH, multiline: true }),
}).refine(({ role, shopName }) => role !== 'shop' || shopName, {
  path: ['shopName'], error: "The shop's name is required.",
});
