import {
  applyOpacity, applyTransform, darkenColor, defineGradient, drawCircle, drawEllipse, drawLine,
  drawPath, drawRect, flipHorizontally, VIEW_BOX_SIZE,
} from './svg.js';

const SKIES = [
  ['#8EC6E6', '#E4F2F1'], ['#F0A57C', '#FCE9C2'], ['#A9D6DD', '#FBF3D5'],
  ['#A7A3D8', '#FBD9C0'], ['#6FB0DE', '#D3EBF3'], ['#F3C778', '#FDF2D6'],
];

const saguaro = drawLine('M0 0V-74M0-26h-12q-7 0-7-7v-20M0-38h11q7 0 7-7v-16', '#3F7A54', 10);
const oak = [
  drawLine('M0 0V-34', '#6B4A32', 7), drawCircle(-18, -40, 19, '#336B45'), drawCircle(18, -42, 20, '#336B45'), drawCircle(0, -56, 24, '#3F8053'),
];
const pine = [
  drawLine('M0 0V-20', '#6B4A32', 6), drawPath('M-26-14L-9-44h-10L-6-68h-7L0-96l13 28h-7l13 24h-10l17 30z', '#285C43'),
];
const gorse = [
  drawCircle(-16, -8, 15, '#456B3A'), drawCircle(15, -8, 16, '#456B3A'), drawCircle(0, -18, 18, '#527C44'),
  [[-18, -12], [-6, -26], [7, -20], [19, -12], [-2, -9]].map(([x, y]) => drawCircle(x, y, 3, '#F2C14E')),
];

const drawHills = (color) => drawPath('M0 196Q60 160 130 190T270 184T400 176V260H0z', color);

const LANDSCAPES = {
  scottsdale: {
    plant: saguaro,
    horizon: [
      drawPath('M0 190l38-40 30 18 34-34 60 62 90-16 44-46 30 26 24-14 50 42v80H0z', '#C99A8A'),
      drawPath('M0 214l50-26h36l30 28 170 4 26-32h44l44 30v50H0z', '#B47760'),
    ],
  },
  austin: { plant: oak, horizon: drawHills('#9DB98A') },
  charlotte: { plant: pine, horizon: drawHills('#7FA79B') },
  edinburgh: {
    plant: gorse,
    horizon: [drawPath('M250 198q40-44 80-22t70 8v16z', '#8A9FB0'), drawRect(0, 197, VIEW_BOX_SIZE, 70, 0, '#5F97B8')],
  },
};

const drawCloud = (x, y) => applyOpacity(0.75, drawRect(x, y, 66, 16, 8, '#FFFFFF'), drawCircle(x + 24, y + 1, 13, '#FFFFFF'), drawCircle(x + 42, y + 3, 10, '#FFFFFF'));

/** Returns the SVG elements of a golf hole with the landscape of `city`. */
export default function drawCourse(city, chance) {
  const { plant, horizon } = LANDSCAPES[city];
  const grass = chance.pickone(['#6DB06B', '#78B562', '#5FA871']);
  const scene = [
    defineGradient('sky', ...chance.pickone(SKIES)),
    drawRect(0, 0, VIEW_BOX_SIZE, 260, 0, 'url(#sky)'),
    drawCircle(chance.integer({ min: 40, max: 90 }), chance.integer({ min: 85, max: 140 }), 24, '#FFF6D8'),
    drawCloud(chance.integer({ min: 270, max: 330 }), chance.integer({ min: 80, max: 120 })),
    drawCloud(chance.integer({ min: 10, max: 80 }), chance.integer({ min: 30, max: 70 })),
    horizon,
    drawPath('M0 232Q90 208 200 232T400 222V400H0z', darkenColor(grass, 0.12)),
    drawPath('M0 276Q120 236 240 248T400 244V400H0z', grass),
    drawEllipse(338, 270, 72, 17, '#A5D58B'),
    drawEllipse(44, 300, 58, 13, '#F1E2B8'),
    drawPath('M0 338Q110 308 220 332T400 316V400H0z', darkenColor(grass, 0.28)),
    applyTransform('translate(40 250)', plant),
    applyTransform('translate(92 238) scale(.62)', plant),
    drawEllipse(340, 270, 6, 2.2, '#2B5638'),
    drawLine('M340 270V196', '#FFFFFF', 2.5),
    drawPath('M341 195l30 11-30 11z', chance.pickone(['#F2C14E', '#D6503C'])),
  ];
  return chance.bool() ? scene : flipHorizontally(scene);
}
