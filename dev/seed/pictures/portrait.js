import { COLORS, getTrimColor, INK } from './colors.js';
import drawCourse from './courses.js';
import {
  applyOpacity, createSvg, darkenColor, drawCircle, drawEllipse, drawLine, drawMirrored, drawPath,
  drawRect, drawRepeated, flipHorizontally, lightenColor,
} from './svg.js';

const SKINS = ['#F5D2B5', '#EDBF9A', '#DDA67A', '#C48A5C', '#A26B44', '#80523A'];
const DARK_HAIR = ['#221B19', '#33241D', '#4A3022'];
const FAIR_HAIR = ['#7A4B2A', '#A8552E', '#D3A75C'];
const GREY_HAIR = ['#B9B8B4', '#DEDCD6'];
const GREY_HAIR_MIN_AGE = 56;

const drawPartedHair = (hair) => drawPath('M151 170C138 92 262 92 249 170Q244 146 226 134Q196 154 160 150Q154 158 151 170z', hair);
const drawCroppedHair = (hair) => drawPath('M152 170C134 88 266 84 248 170L241 146Q200 126 159 146z', hair);
const drawCurls = (hair) => drawRepeated(11, (index) => {
  const angle = Math.PI * (0.88 + index * 0.124);
  return drawCircle(200 + 50 * Math.cos(angle), 162 + 50 * Math.sin(angle), 19, hair);
});

// Each hairstyle returns [back layer, front layer].
const HAIRSTYLES = {
  short: (hair) => [[], drawCroppedHair(hair)],
  swept: (hair) => [[], drawPartedHair(hair)],
  curly: (hair) => [drawCurls(hair), drawCroppedHair(hair)],
  bob: (hair) => [drawPath('M143 160C140 88 260 88 257 160L261 216Q260 232 240 232H160Q140 232 139 216z', hair), drawPartedHair(hair)],
  long: (hair) => [drawPath('M144 160C140 88 260 88 256 160Q258 210 270 268H130Q142 210 144 160z', hair), drawPartedHair(hair)],
  ponytail: (hair) => [drawPath('M236 132C286 116 280 186 290 232C258 226 252 190 240 170z', hair), drawPartedHair(hair)],
};
const STYLES_BY_GENDER = { female: ['bob', 'long', 'ponytail', 'ponytail', 'curly'], male: ['short', 'short', 'swept'] };
const DEFAULT_STYLES = ['swept', 'curly', 'bob'];

const drawBrim = (color) => drawPath('M140 156Q200 118 260 156Q262 163 254 161Q200 143 146 161Q138 163 140 156z', darkenColor(color, 0.2));
const HATS = {
  none: () => [],
  cap: (color) => [
    drawPath('M149 152C144 84 256 84 251 152Q200 136 149 152z', color), drawCircle(200, 101, 4, darkenColor(color)),
    drawPath('M196 112l13 5-10 4v9h-3z', getTrimColor(color)), drawBrim(color),
  ],
  visor: (color) => [drawPath('M149 152l3-18Q200 114 248 134l3 18Q200 136 149 152z', color), drawBrim(color)],
  bucket: (color) => [
    drawPath('M153 140l8-32Q200 92 239 108l8 32z', color),
    drawPath('M152 134Q200 124 248 134l22 26Q200 142 130 160z', darkenColor(color, 0.12)),
    drawLine('M156 130Q200 120 244 130', getTrimColor(color), 5),
  ],
};

const openEyes = drawMirrored(drawEllipse(181, 173, 3.8, 4.6, INK), drawCircle(182.2, 171.4, 1.2, '#FFFFFF'));
const EYES = {
  open: openEyes,
  glasses: [openEyes, drawMirrored(drawLine('M167 164h27v12q0 8-8 8h-11q-8 0-8-8zM194 170h6M167 168l-13-2', '#3B332F', 2.2))],
  sunglasses: drawMirrored(
    drawPath('M164 164h32v10q0 12-13 12h-6q-13 0-13-12z', INK),
    drawLine('M154 166l12 1h34', INK, 3),
    applyOpacity(0.35, drawLine('M172 178l8-9', '#FFFFFF', 2.5)),
  ),
};

const shoulderedClub = [
  drawLine('M262 290L304 132', '#C9CFD2', 5),
  drawLine('M301 143l4-15', INK, 7),
  drawPath('M300 132l5-16q24-12 38 4q6 14-10 19q-18 2-33-7z', INK),
];

const drawTorso = (shirt, skin) => [
  drawPath('M84 400L96 316Q102 272 146 260L180 246h40l34 14Q298 272 304 316L316 400z', shirt),
  drawPath('M181 205h38v44L200 274l-19-25z', darkenColor(skin, 0.1)),
  drawRect(194, 270, 12, 46, 3, darkenColor(shirt, 0.12)),
  [288, 304].map((y) => drawCircle(200, y, 2.4, getTrimColor(shirt))),
  drawMirrored(
    drawPath('M89 366l45 6-1 28H85z', skin),
    drawLine('M137 324L133 400', darkenColor(shirt, 0.16), 3),
    drawLine('M90 364l43 6', darkenColor(shirt, 0.16), 5),
    drawPath('M180 238L200 272L174 284Q162 266 166 250z', darkenColor(shirt, 0.2)),
  ),
  drawPath('M236 302l14 5-11 4v10h-3z', getTrimColor(shirt)),
];

const drawFace = (skin, hair, hasBeard) => [
  drawMirrored(drawEllipse(153, 178, 8, 11, darkenColor(skin, 0.06))),
  drawPath('M154 160C154 104 246 104 246 160V180C246 214 222 232 200 232S154 214 154 180z', skin),
  applyOpacity(0.16, drawMirrored(drawEllipse(171, 193, 9, 6, '#D9503F'))),
  hasBeard && drawPath('M154 178Q162 198 178 198Q200 190 222 198Q238 198 246 178C248 222 222 238 200 238S152 222 154 178z', hair),
  drawMirrored(drawLine('M172 162q9-5 17-1', darkenColor(hair, 0.2), 3)),
  drawLine('M195 190q5 5 10 0', darkenColor(skin, 0.22), 2.6),
  drawPath('M183 202Q200 206 217 202Q213 218 200 218T183 202z', '#8E3B35'),
  drawPath('M186 203.5Q200 207 214 203.5Q212 211 200 211T186 203.5z', '#FFFFFF'),
];

/** Returns an SVG portrait, centred so that it survives both the card and the avatar crop. */
export default function drawPortrait({ gender, age, city }, chance) {
  const skin = chance.pickone(SKINS);
  const naturalHair = SKINS.indexOf(skin) < 2 ? [...DARK_HAIR, ...FAIR_HAIR] : DARK_HAIR;
  const hair = chance.pickone(age >= GREY_HAIR_MIN_AGE ? GREY_HAIR : naturalHair);
  const style = chance.pickone(STYLES_BY_GENDER[gender] ?? DEFAULT_STYLES);
  const [hairBehind, hairOver] = HAIRSTYLES[style](hair);
  const hat = chance.pickone(style === 'curly' ? ['none', 'visor'] : ['cap', ...Object.keys(HATS)]);
  const { green, ...nonGreenColors } = COLORS;
  const [shirt, hatColor] = chance.pickset(Object.values(nonGreenColors), 2);

  const golfer = [
    chance.bool() && style !== 'ponytail' && shoulderedClub,
    hairBehind,
    drawTorso(shirt, skin),
    drawFace(skin, hair, gender === 'male' && chance.bool({ likelihood: 40 })),
    gender === 'female' && drawMirrored(drawCircle(152, 189, 2.8, lightenColor(COLORS.yellow))),
    EYES[chance.weighted(Object.keys(EYES), [6, 2, 2])],
    hairOver,
    HATS[hat](hatColor),
  ];
  return createSvg(drawCourse(city, chance), chance.bool() ? golfer : flipHorizontally(golfer));
}
