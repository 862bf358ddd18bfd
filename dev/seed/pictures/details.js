import {
  applyTransform, drawCircle, drawPath, drawRepeated,
} from './svg.js';

export const drawBall = (x, y, radius) => applyTransform(
  `translate(${x} ${y}) scale(${radius / 40})`,
  drawCircle(0, 0, 40, '#DCDEDB'),
  drawCircle(-3, -3, 35.5, '#FFFFFF'),
  // The golden angle spreads the dimples evenly.
  drawRepeated(46, (index) => applyTransform(`rotate(${index * 137.5})`, drawCircle(5.2 * Math.sqrt(index + 0.5), 0, 2.3, '#E3E5E2'))),
);

export const drawPennant = (x, y, color) => drawPath(`M${x} ${y}l20 7-16 6v13h-4z`, color);
