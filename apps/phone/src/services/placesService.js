import { snapToHomeGrid } from '@teeward/rules/golfers/distance';

export const PLACES_KEY = ['places'];

export const searchPlaces = async (api, q) => (await api.get('/places', { q })).places;

/** `lat` and `lng` are rounded first, so that an exact device position never leaves the phone. */
export const getNearestPlace = async (api, { lat, lng }) => {
  const { places } = await api.get('/places', { lat: snapToHomeGrid(lat), lng: snapToHomeGrid(lng) });
  return places[0];
};
