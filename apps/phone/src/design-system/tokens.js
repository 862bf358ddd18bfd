// Identical in the light and dark palettes.
const sharedColors = {
  flag: '#F2C14E',
  onFlag: '#14231B',
  onPhoto: '#FFFFFF',
  photoBackdrop: '#000000',
  farHill: '#245C40',
  nearHill: '#173F2B',
  scrim: 'rgba(6, 14, 10, 0.6)',
};

export const palettes = {
  light: {
    ...sharedColors,
    background: '#F6F5EF',
    surface: '#FFFFFF',
    line: '#E1E2D8',
    segmentTrack: '#E1E2D8',
    segmentSelected: '#FFFFFF',
    fieldLine: '#8A968E',
    text: '#14231B',
    muted: '#55645B',
    primary: '#14593A',
    onPrimary: '#FFFFFF',
    primarySoft: '#E1EFE5',
    warning: '#6B4200',
    warningSoft: '#FCEFD0',
    danger: '#B3261E',
    dangerSoft: '#FBE7E4',
    mapWater: '#C6DFE8',
    mapLand: '#E4EDDA',
    mapUrban: '#F1EEE2',
    mapRoad: '#D3D0BF',
    mapHighway: '#E9CF8E',
  },
  dark: {
    ...sharedColors,
    background: '#0E1512',
    surface: '#17211C',
    line: '#2A3831',
    segmentTrack: '#17211C',
    segmentSelected: '#3A4C43',
    fieldLine: '#62736A',
    text: '#EDF2EE',
    muted: '#A3B2A9',
    primary: '#6FD39B',
    onPrimary: '#06210F',
    primarySoft: '#1D3529',
    warning: '#F5D58A',
    warningSoft: '#3A2E10',
    danger: '#FFB4AB',
    dangerSoft: '#3F1D1A',
    mapWater: '#0A1924',
    mapLand: '#1F3026',
    mapUrban: '#2C3931',
    mapRoad: '#435248',
    mapHighway: '#5C5531',
  },
};

export const avatarColors = ['#2F6F4F', '#8A5A2B', '#35618E', '#7B4B83', '#9C4636', '#2B6A73'];

/** The Welcome illustration: dawn in the light scheme, moonlight in the dark one. */
export const coursePalettes = {
  light: {
    horizon: '#FBE3A8',
    sun: '#F2C14E',
    cloud: '#FFFFFF',
    mountain: '#BFD3BC',
    farHill: '#7FB08C',
    rough: '#2F7350',
    fairway: '#62B07A',
    green: '#9AD6A0',
    sand: '#F7EBC8',
    water: '#A5D3D6',
    tree: '#14593A',
    teeBox: '#103F2A',
  },
  dark: {
    horizon: '#24504A',
    sun: '#EDE9D0',
    cloud: '#22372F',
    mountain: '#1F423A',
    farHill: '#1A4A35',
    rough: '#1B5A3B',
    fairway: '#2F7F54',
    green: '#55B07C',
    sand: '#B5AE8E',
    water: '#3D7C85',
    tree: '#0D2E1F',
    teeBox: '#123825',
  },
};

export const spacing = {
  none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48,
};

export const radii = {
  sm: 8, md: 12, lg: 16, round: 999,
};

const createTextStyle = (fontSize, lineHeight, fontWeight, overrides) => ({
  fontSize, lineHeight, fontWeight, ...overrides,
});

export const typography = {
  display: createTextStyle(32, 38, '700', { letterSpacing: -0.6 }),
  title: createTextStyle(24, 30, '700', { letterSpacing: -0.4 }),
  heading: createTextStyle(20, 26, '700', { letterSpacing: -0.2 }),
  subheading: createTextStyle(17, 22, '600'),
  strong: createTextStyle(16, 22, '600'),
  body: createTextStyle(16, 22, '400'),
  label: createTextStyle(14, 20, '600'),
  small: createTextStyle(14, 20, '400'),
  tag: createTextStyle(12, 16, '600'),
  caption: createTextStyle(12, 16, '400'),
  overline: createTextStyle(12, 16, '600', { letterSpacing: 0.6, textTransform: 'uppercase' }),
};

export const motion = { normal: 250 };

export const MIN_TARGET = 44;

export const dropShadow = { boxShadow: '0 4px 12px rgba(6, 14, 10, 0.25)' };

/** The [background, foreground] palette keys of each tone. */
export const tones = {
  primary: ['primarySoft', 'primary'],
  neutral: ['line', 'text'],
  flag: ['flag', 'onFlag'],
  warning: ['warningSoft', 'warning'],
  danger: ['dangerSoft', 'danger'],
};
