import { z } from 'zod';
import {
  choice, flag, id, pageQuery, photoUrl, text, wholeNumber,
} from '../fields.js';
import { expectedTotalMinor } from '../money/amounts.js';
import { addressChangesSchema, withAddress } from './addressSchemas.js';
import { carrierName, tidyTrackingNo } from './carriers.js';
import { DISPUTE_REASONS, ORDER_ROLES } from './labels.js';
import {
  CARRIER_NAME_LENGTH, MAX_DISPUTE_PHOTOS, MAX_DISPUTE_TEXT_LENGTH, MAX_QUANTITY,
  TRACKING_NO_LENGTH,
} from './limits.js';

const statement = (name) => text(name, { max: MAX_DISPUTE_TEXT_LENGTH, multiline: true });
const evidence = z.array(photoUrl, { error: `Add up to ${MAX_DISPUTE_PHOTOS} photos.` })
  .max(MAX_DISPUTE_PHOTOS).default([]);

export const orderSchema = withAddress({
  id: id.optional(),
  listingId: id,
  qty: wholeNumber('The quantity', { min: 1, max: MAX_QUANTITY }).default(1),
  expectedTotalMinor,
  saveAddress: flag.default(true),
});

export const orderAddressSchema = addressChangesSchema.extend({ saveAddress: flag.default(true) });

export const ordersQuery = pageQuery.extend({
  role: choice(ORDER_ROLES, 'Choose buyer or seller.').default('buyer'),
});

export const shipmentSchema = z.object({
  carrier: text('Carrier', CARRIER_NAME_LENGTH).overwrite(carrierName),
  trackingNo: text('Tracking number', TRACKING_NO_LENGTH).overwrite(tidyTrackingNo),
});

export const disputeSchema = z.object({
  reason: choice(DISPUTE_REASONS, 'Choose what went wrong.'),
  description: statement('A description'),
  photos: evidence,
});

export const disputeReplySchema = z.object({ reply: statement('Your reply'), photos: evidence });
