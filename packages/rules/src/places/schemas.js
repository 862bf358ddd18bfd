import { z } from 'zod';
import {
  latitude, longitude, optional, queryNumber, text,
} from '../fields.js';
import { PLACE_QUERY_LENGTH } from './limits.js';

export const placesQuery = z.object({
  q: optional(text('The town or city', PLACE_QUERY_LENGTH)),
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
}).refine(
  ({ q, lat, lng }) => q || (lat !== undefined && lng !== undefined),
  { path: ['q'], error: 'Type a town or city.' },
);
