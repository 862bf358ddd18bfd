import { placesQuery } from '@teeward/rules/places/schemas';
import { SINGLE_PAGE } from '../lib/paging.js';
import { parse } from '../lib/parse.js';
import findNearestPlace from '../services/places/places.nearest.service.js';
import searchPlaces from '../services/places/places.search.service.js';

export const handleList = async (req, res) => {
  const { q, ...point } = parse(placesQuery, req.query);
  const places = q ? await searchPlaces(q) : [await findNearestPlace(point)];
  res.json({ success: true, places, pagination: SINGLE_PAGE });
};
