export const PLACE_QUERY_LENGTH = { min: 2, max: 100 };
export const MAX_PLACE_RESULTS = 8;
export const VENUE_NAME_LENGTH = { max: 100 };
export const VENUE_ADDRESS_LENGTH = { max: 160 };
