import accessories from './accessories.js';
import apparel from './apparel.js';
import clubs from './clubs.js';
import { COLORS } from './colors.js';
import {
  applyTransform, createSvg, defineGradient, drawRect, VIEW_BOX_SIZE,
} from './svg.js';

/** By kind: `defaultColor`, `draw(color)` and `closeUpCenter` ([x, y] in view box units). */
const GEAR = { ...clubs, ...apparel, ...accessories };

const drawProductPhoto = (backdropColors, elements) => createSvg(
  defineGradient('steel', '#E6EAEC', '#BCC4C9', '#9CA6AC'),
  defineGradient('backdrop', ...backdropColors),
  drawRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 0, 'url(#backdrop)'),
  elements,
);

const getOption = (options, name) => {
  if (!options[name]) throw new Error(`Expected one of ${Object.keys(options).join(', ')}, but received "${name}".`);
  return options[name];
};

/** Returns two SVG documents: the whole item and a close-up. */
export default function drawGear(kind, colorName) {
  const { defaultColor, draw, closeUpCenter: [x, y] } = getOption(GEAR, kind);
  const item = draw(getOption(COLORS, colorName ?? defaultColor));
  const center = VIEW_BOX_SIZE / 2;
  const closeUp = applyTransform(`translate(${center} ${center}) rotate(-9) scale(1.7) translate(${-x} ${-y})`, item);
  return [drawProductPhoto(['#ECEDE5', '#DDDFD3'], item), drawProductPhoto(['#D5E3D6', '#B9CFBD'], closeUp)];
}
