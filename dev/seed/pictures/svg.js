export const VIEW_BOX_SIZE = 400;

export const drawPath = (pathData, fill) => `<path d="${pathData}" fill="${fill}"/>`;

export const drawLine = (pathData, color, width) => (
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
);

export const drawEllipse = (x, y, rx, ry, fill) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) => drawEllipse(x, y, radius, radius, fill);

export const drawRect = (x, y, width, height, radius, fill) => (
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
);

const joinElements = (elements) => elements.flat(Infinity).filter(Boolean).join('');

export const applyTransform = (transform, ...elements) => `<g transform="${transform}">${joinElements(elements)}</g>`;

export const applyOpacity = (opacity, ...elements) => `<g opacity="${opacity}">${joinElements(elements)}</g>`;

export const flipHorizontally = (...elements) => applyTransform(`translate(${VIEW_BOX_SIZE}) scale(-1 1)`, elements);

export const drawMirrored = (...elements) => [elements, flipHorizontally(elements)];

export const drawRepeated = (length, draw) => Array.from({ length }, (_, index) => draw(index));

export const drawShadow = (x, y, width) => applyOpacity(0.12, drawEllipse(x, y, width / 2, 8, '#14231B'));

const mixColor = (color, target, ratio) => {
  const channels = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) * (1 - ratio) + target * ratio);
  return `#${Buffer.from(channels).toString('hex')}`;
};
export const darkenColor = (color, ratio = 0.18) => mixColor(color, 0, ratio);
export const lightenColor = (color, ratio = 0.25) => mixColor(color, 255, ratio);

export const defineGradient = (id, ...colors) => `<linearGradient id="${id}" x2="0" y2="1">${
  joinElements(colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`))
}</linearGradient>`;

export const createSvg = (...elements) => (
  `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * VIEW_BOX_SIZE}" height="${2 * VIEW_BOX_SIZE}" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">${joinElements(elements)}</svg>`
);
