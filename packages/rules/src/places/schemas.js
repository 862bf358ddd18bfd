import { z } from 'zod';
import {
  latitude, longitude, optional, publicText, queryNumber, text,
} from '../fields.js';
import { PLACE_QUERY_LENGTH, VENUE_ADDRESS_LENGTH, VENUE_NAME_LENGTH } from './limits.js';

export const placesQuery = z.object({
  q: optional(text('The town or city', PLACE_QUERY_LENGTH)),
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
}).refine(
  ({ q, lat, lng }) => q || (lat !== undefined && lng !== undefined),
  { path: ['q'], error: 'Type a town or city.' },
);

/** The venue fields of an event or an offering. */
export const venueShape = {
  venueName: publicText('The venue', VENUE_NAME_LENGTH),
  venueAddress: optional(publicText('The address', VENUE_ADDRESS_LENGTH)),
  lat: latitude,
  lng: longitude,
};
