export const PLACE_QUERY_LENGTH = { min: 2, max: 100 };
export const MAX_PLACE_RESULTS = 8;
