export const MIN_AGE = 18;
export const MAX_AGE = 120;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };
export const VIBE_COUNT = { min: 1, max: 5 };
export const RADIUS_KM = { min: 5, max: 100 };
export const HANDICAP = { min: -10, max: 54 };
export const NO_HANDICAP_COUNTS_AS = 45;
export const HOME_GRID_STEPS_PER_DEGREE = 100;
