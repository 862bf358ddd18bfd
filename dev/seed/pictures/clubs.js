import { getTrimColor, INK, STEEL } from './colors.js';
import { drawBall } from './details.js';
import {
  applyOpacity, applyTransform, drawCircle, drawLine, drawPath, drawRect, drawRepeated, drawShadow,
  lightenColor,
} from './svg.js';

const GROOVE = '#69737A';

const drawSteelShaft = (pathData) => [drawLine(pathData, '#8F999F', 9), drawLine(pathData, '#DDE2E5', 3)];

const drawWood = (color) => [
  drawLine('M262 214L392-110', '#3A413E', 11),
  drawLine('M300 119L322 64', lightenColor(color, 0.3), 11),
  drawLine('M248 250L270 194', INK, 17),
  drawLine('M262 196l14 5', '#C9CFD2', 4),
  drawPath('M66 262C62 206 140 190 200 206Q232 216 246 226L262 236C266 292 236 334 160 334C100 334 69 306 66 262z', color),
  applyOpacity(0.3, drawPath('M88 232C108 206 170 204 214 222C170 214 122 216 88 232z', '#FFFFFF')),
  drawPath('M74 264C80 236 190 232 244 256C250 300 222 332 160 332C106 332 74 304 74 264z', INK),
  drawPath('M86 268C94 246 186 243 233 263C235 298 212 321 160 321C114 321 86 300 86 268z', '#48514E'),
  drawRepeated(5, (row) => drawLine(`M${102 + row * 4} ${266 + row * 10}H138M184 ${266 + row * 10}H${221 - row * 4}`, '#C9CFD2', 2.2)),
  drawLine('M161 274l11 12-11 12-11-12z', '#C9CFD2', 2),
  drawPath('M154 232l7-11 7 11z', getTrimColor(color)),
];

const drawScaledWood = (transform, color) => [
  drawShadow(178, 330, 190), applyTransform(transform, drawWood(color)),
];

const drawBlade = (pathData, grooves, color) => [
  drawSteelShaft('M272 204L400-110'),
  drawLine('M268 214L279 187', INK, 14),
  drawLine('M271 193l11 4', color, 4),
  applyTransform('translate(3 6)', drawPath(pathData, GROOVE)),
  drawPath(pathData, STEEL),
  grooves.map(([from, y, to]) => drawLine(`M${from} ${y}H${to}`, GROOVE, 2.4)),
];

const drawIron = (color) => drawBlade(
  'M74 262Q76 206 116 212L226 266Q240 270 246 254L261 210l16 6L250 300Q240 328 200 328H122Q72 324 74 262z',
  drawRepeated(7, (row) => [112, 248 + row * 11, Math.min(160 + row * 22, 212)]),
  color,
);

export default {
  driver: {
    defaultColor: 'black',
    closeUpCenter: [170, 255],
    draw: (color) => [drawShadow(170, 338, 220), drawWood(color)],
  },
  fairwayWood: {
    defaultColor: 'navy',
    closeUpCenter: [180, 265],
    draw: (color) => drawScaledWood('translate(22 72) scale(.95 .76)', color),
  },
  hybrid: {
    defaultColor: 'red',
    closeUpCenter: [190, 270],
    draw: (color) => [drawScaledWood('translate(52 86) scale(.76 .72)', color), drawShadow(304, 330, 56), drawBall(304, 304, 26)],
  },
  irons: {
    defaultColor: 'blue',
    closeUpCenter: [190, 255],
    draw: (color) => drawRepeated(5, (index) => (
      applyTransform(`translate(${-14 + index * 41} ${20 + index * 32}) scale(.62)`, drawSteelShaft('M390-86L470-282'), drawIron(color))
    )),
  },
  wedge: {
    defaultColor: 'red',
    closeUpCenter: [170, 255],
    draw: (color) => [
      drawShadow(170, 338, 200),
      drawBlade(
        'M76 254C76 190 122 176 152 198L226 264Q240 270 246 254L261 210l16 6L250 298Q238 330 180 330C110 332 76 312 76 254z',
        drawRepeated(10, (row) => [112, 224 + row * 10, Math.min(160 + row * 11, 212)]),
        color,
      ),
      drawCircle(94, 268, 5, color),
    ],
  },
  putter: {
    defaultColor: 'green',
    closeUpCenter: [200, 265],
    draw: (color) => [
      drawShadow(176, 326, 250),
      drawSteelShaft('M250 200L312-110'),
      drawLine('M226 268V230l21-8 4-26', '#8F999F', 13),
      drawPath('M60 276l16-24h44l8 12h88l8-12h52l14 24z', GROOVE),
      drawRect(58, 272, 234, 50, 12, STEEL),
      drawRect(116, 283, 116, 29, 6, color),
      applyOpacity(0.4, drawRepeated(13, (index) => drawLine(`M${126 + index * 8} 288v19`, getTrimColor(color), 1.4))),
      drawLine('M174 265v6', '#FFFFFF', 3),
      [84, 266].map((x) => [drawCircle(x, 297, 8, GROOVE), drawCircle(x, 297, 4, color)]),
      drawShadow(336, 326, 50),
      drawBall(336, 301, 24),
    ],
  },
};
