import { z } from 'zod';
import {
  countryCode, id, optional, text,
} from '../fields.js';
import { COUNTRIES, readPostcode, readRegion } from './addresses.js';
import { MAX_ADDRESS_LINE_LENGTH, MAX_POSTCODE_LENGTH } from './limits.js';

const line = (name) => text(name, { max: MAX_ADDRESS_LINE_LENGTH });

export const country = countryCode.refine((code) => code in COUNTRIES, 'Choose a country.');

const addressFields = z.object({
  shipName: line('Full name'),
  shipLine1: line('Street address'),
  shipLine2: optional(line('The second line')),
  shipCity: line('City'),
  shipRegion: optional(line('Region')),
  shipPostal: optional(text('Postal code', { max: MAX_POSTCODE_LENGTH })),
  shipCountry: country,
});

const readByCountry = ({ shipRegion, shipPostal, shipCountry }) => Object.entries({
  shipRegion: readRegion(shipRegion, shipCountry),
  shipPostal: readPostcode(shipPostal, shipCountry),
});

/** An input with an address in it, held to its country's rules and written that country's way. */
export const withAddress = (shape) => addressFields.extend(shape)
  .superRefine((input, context) => readByCountry(input).forEach(([field, { problem }]) => {
    if (problem) context.addIssue({ code: 'custom', path: [field], message: problem });
  }))
  .transform((input) => ({
    ...input,
    ...Object.fromEntries(readByCountry(input).map(([field, { value }]) => [field, value])),
  }));

export const addressSchema = withAddress({ id: id.optional() });

/** Lay these over the address there is, then check the whole with `addressSchema`. */
export const addressChangesSchema = addressFields.partial();
