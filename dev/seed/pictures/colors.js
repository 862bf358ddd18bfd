export const COLORS = {
  black: '#2B302E',
  white: '#FBFBF7',
  grey: '#8D969B',
  navy: '#2C4A73',
  blue: '#4A8AC4',
  green: '#2B7150',
  red: '#B0412F',
  orange: '#E07B39',
  yellow: '#F2C14E',
  pink: '#E291A6',
  tan: '#C4A277',
};

export const INK = '#1C211F';
export const STEEL = 'url(#steel)';

/** Returns a color for logos and piping that contrasts with `color`. */
export const getTrimColor = (color) => (
  [COLORS.white, COLORS.yellow].includes(color) ? COLORS.green : COLORS.white
);
