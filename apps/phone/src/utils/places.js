const SEPARATOR = ', ';

/** Returns "Scottsdale" for the `label` "Scottsdale, Arizona, United States". */
export const getCityName = (label) => label.split(SEPARATOR)[0];

/** Returns "Arizona, United States" for the same `label`. */
export const getRegionName = (label) => label.split(SEPARATOR).slice(1).join(SEPARATOR);
