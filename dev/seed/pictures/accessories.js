import { drawBall, drawPennant } from './details.js';
import {
  COLORS, getTrimColor, INK, STEEL,
} from './colors.js';
import {
  applyOpacity, applyTransform, darkenColor, drawCircle, drawEllipse, drawLine, drawPath, drawRect,
  drawRepeated, drawShadow, lightenColor,
} from './svg.js';

const TUBE = '#8F999F';

const drawWheel = (x, y, radius, color) => applyTransform(
  `translate(${x} ${y})`,
  drawLine(`M${-radius} 0a${radius} ${radius} 0 1 0 0-.1`, INK, 10),
  drawRepeated(5, (spoke) => applyTransform(`rotate(${spoke * 72})`, drawLine(`M0 0V${7 - radius}`, color, 6))),
  drawCircle(0, 0, 8, INK),
);

export default {
  standBag: {
    defaultColor: 'red',
    closeUpCenter: [205, 150],
    draw: (color) => [
      drawShadow(208, 354, 230),
      drawLine('M238 160L306 350M230 160L274 344', '#3A413E', 5),
      applyTransform(
        'rotate(13 170 350)',
        drawLine('M146 120L138 72M162 120L158 62M178 120V56M194 120l6-56', TUBE, 4),
        drawPath('M141 76l-24-4q-8-14 4-16l18 12zM161 66l-22-8q-4-14 7-13l14 13z', '#A9B1B6'),
        drawEllipse(180, 52, 15, 12, INK),
        drawEllipse(208, 60, 20, 15, darkenColor(color, 0.3)),
        drawLine('M134 150C76 160 84 240 128 262', INK, 9),
        drawRect(130, 112, 82, 236, 16, color),
        drawRect(190, 124, 22, 216, 0, darkenColor(color, 0.14)),
        drawRect(125, 106, 92, 22, 9, INK),
        drawRect(128, 330, 86, 20, 8, INK),
        drawRect(106, 246, 58, 78, 18, darkenColor(color, 0.28)),
        drawRect(118, 172, 36, 58, 12, darkenColor(color, 0.28)),
        drawLine('M118 266h34M128 188h16M176 196V312', getTrimColor(color), 2.4),
        drawPennant(166, 146, getTrimColor(color)),
      ),
    ],
  },
  balls: {
    defaultColor: 'green',
    closeUpCenter: [200, 262],
    draw: (color) => [
      drawShadow(200, 266, 300),
      drawPath('M66 104l26-26H340l-26 26z', lightenColor(color, 0.2)),
      drawPath('M314 104l26-26V238l-26 26z', darkenColor(color, 0.28)),
      drawRect(66, 104, 248, 160, 0, color),
      drawRect(66, 196, 248, 10, 0, COLORS.yellow),
      applyTransform('translate(92 126) scale(2)', drawPennant(0, 0, getTrimColor(color))),
      drawRepeated(3, (row) => drawRepeated(4, (column) => (
        drawCircle(222 + column * 22, 128 + row * 22, 7.5, getTrimColor(color))
      ))),
      [112, 200, 288].map((x) => [drawShadow(x, 330, 74), drawBall(x, 290, 40)]),
    ],
  },
  rangefinder: {
    defaultColor: 'white',
    closeUpCenter: [170, 200],
    draw: (color) => [
      drawShadow(204, 300, 270),
      drawRect(300, 142, 48, 58, 12, INK),
      drawRepeated(3, (index) => drawLine(`M${324 + index * 7} 148v46`, '#48514E', 2)),
      drawRect(196, 108, 36, 20, 7, COLORS.orange),
      drawRect(244, 112, 26, 16, 6, '#48514E'),
      drawPath('M96 120H282Q316 120 316 154V236Q316 288 268 288Q226 268 186 288H96z', color),
      drawPath('M150 120H282Q316 120 316 154H176z', '#3A413E'),
      drawRepeated(5, (index) => drawLine(`M${226 + index * 15} 226l-8 30`, darkenColor(color, 0.22), 5)),
      drawPennant(172, 190, getTrimColor(color)),
      drawRect(58, 116, 84, 176, 38, INK),
      [[164, 30], [244, 25]].map(([y, radius]) => [
        drawCircle(100, y, radius, STEEL),
        drawCircle(100, y, radius - 4, '#1F3F5C'),
        drawCircle(100, y, radius - 14, '#3E7FA8'),
        applyOpacity(0.7, drawCircle(91, y - 10, 4.5, '#FFFFFF')),
      ]),
    ],
  },
  pushCart: {
    defaultColor: 'blue',
    closeUpCenter: [235, 255],
    draw: (color) => [
      drawShadow(200, 350, 300),
      drawLine('M204 208L236 294', darkenColor(TUBE), 8),
      drawWheel(236, 294, 42, darkenColor(color, 0.3)),
      drawWheel(78, 314, 29, color),
      drawLine('M78 314L126 286L280 300M204 208L280 300', TUBE, 8),
      drawLine('M122 290L252 160L300 78', color, 13),
      drawLine('M298 80l14-20h36', INK, 14),
      drawLine('M124 284l-28-26M238 168q-30-4-32-34M242 164q-4-30-22-40', INK, 8),
      applyTransform('rotate(-18 280 96)', drawRect(250, 84, 56, 20, 6, INK)),
      drawRect(280, 122, 22, 34, 6, '#48514E'),
      drawCircle(204, 208, 11, INK),
      drawWheel(280, 300, 44, color),
    ],
  },
};
