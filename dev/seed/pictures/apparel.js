import { COLORS, getTrimColor, INK } from './colors.js';
import { drawPennant } from './details.js';
import {
  applyOpacity, applyTransform, darkenColor, drawCircle, drawEllipse, drawLine, drawMirrored,
  drawPath, drawRect, drawRepeated, drawShadow, lightenColor,
} from './svg.js';

const drawShoe = (color) => [
  drawRepeated(6, (index) => drawPath(`M${[66, 100, 200, 236, 272, 306][index]} 278h20l-4 13h-12z`, INK)),
  drawPath('M56 256Q48 206 62 166Q74 164 84 180Q120 196 146 160Q158 150 168 164Q216 206 290 218Q346 226 348 258z', color),
  drawPath('M56 256Q48 206 62 166Q74 164 84 180Q80 220 104 256z', darkenColor(color, 0.14)),
  drawPath('M140 256L170 186Q196 204 222 210L208 256z', getTrimColor(color)),
  drawLine('M290 220Q276 236 280 254', darkenColor(color, 0.18), 2),
  drawRepeated(5, (index) => drawLine(`M${174 + index * 15} ${168 + index * 9.5}l-9 14`, darkenColor(color, 0.45), 4)),
  drawPath('M52 252H350Q356 278 326 280H64Q48 278 52 252z', '#D9DCD6'),
  drawLine('M60 278H332', '#4C5551', 6),
];

const FINGERS = ['M160 190L148 84', 'M196 184L196 64', 'M231 188L242 78', 'M260 206L284 122', 'M160 268L100 204'];

export default {
  polo: {
    defaultColor: 'navy',
    closeUpCenter: [210, 140],
    draw: (color) => [
      drawShadow(200, 346, 190),
      drawPath('M166 68L112 88Q96 96 88 114L58 176l52 22 14-30V334Q200 346 276 334V168l14 30 52-22-30-62Q304 96 288 88L234 68z', color),
      applyOpacity(0.14, drawRepeated(9, (row) => drawLine(`M125 ${178 + row * 18}H275`, getTrimColor(color), 2))),
      drawPath('M166 64Q200 56 234 64L200 108z', darkenColor(color, 0.4)),
      drawRect(191, 102, 18, 62, 3, darkenColor(color, 0.14)),
      drawRepeated(3, (row) => drawCircle(200, 118 + row * 17, 3, getTrimColor(color))),
      drawMirrored(
        drawPath('M168 61L200 104L172 120Q154 96 156 73z', darkenColor(color, 0.22)),
        drawLine('M62 174l47 20', darkenColor(color, 0.22), 8),
        drawLine('M114 90Q128 128 124 168', darkenColor(color, 0.16), 2),
      ),
      drawPennant(234, 134, getTrimColor(color)),
    ],
  },
  jacket: {
    defaultColor: 'green',
    closeUpCenter: [210, 135],
    draw: (color) => [
      drawShadow(200, 350, 250),
      drawMirrored(
        drawPath('M166 76L116 96Q94 106 88 140L60 310l38 6 32-140z', darkenColor(color, 0.16)),
        drawLine('M64 314l30 5', darkenColor(color, 0.4), 12),
      ),
      drawPath('M166 76Q136 120 124 170V336H276V170Q264 120 234 76z', color),
      drawPath('M166 76Q136 120 124 170H276Q264 120 234 76z', lightenColor(color, 0.14)),
      drawRect(122, 328, 156, 15, 5, darkenColor(color, 0.4)),
      drawEllipse(200, 56, 34, 9, darkenColor(color, 0.5)),
      drawPath('M166 56Q200 74 234 56l2 26Q200 102 164 82z', darkenColor(color, 0.26)),
      drawMirrored(drawLine('M154 242l-10 50', darkenColor(color, 0.4), 4)),
      drawLine('M200 67V341', getTrimColor(color), 3),
      drawRect(196, 92, 8, 20, 3, COLORS.yellow),
      drawPennant(226, 126, getTrimColor(color)),
    ],
  },
  cap: {
    defaultColor: 'red',
    closeUpCenter: [190, 200],
    draw: (color) => [
      drawShadow(204, 304, 280),
      drawEllipse(228, 100, 12, 7, darkenColor(color, 0.25)),
      drawPath('M116 222C112 62 340 58 342 236Q300 262 250 258z', color),
      drawPath('M228 103C296 104 341 152 342 236Q312 256 270 258Q282 160 228 103z', darkenColor(color, 0.12)),
      drawLine('M228 104Q160 130 150 214', darkenColor(color, 0.2), 1.6),
      [[236, 144], [298, 162]].map(([x, y]) => drawCircle(x, y, 3, darkenColor(color, 0.4))),
      drawPath('M116 218Q196 204 272 256Q232 304 186 296Q120 262 50 274Q62 240 116 218z', darkenColor(color, 0.24)),
      applyOpacity(0.4, drawLine('M74 260Q130 250 188 283Q220 286 248 258', getTrimColor(color), 1.5)),
      applyTransform('translate(192 156) scale(1.7)', drawPennant(0, 0, getTrimColor(color))),
    ],
  },
  shoes: {
    defaultColor: 'white',
    closeUpCenter: [200, 250],
    draw: (color) => [
      applyTransform('translate(62 -26) scale(.88)', drawShadow(200, 292, 310), drawShoe(color)),
      applyTransform('translate(-10 44)', drawShadow(200, 292, 310), drawShoe(color)),
    ],
  },
  glove: {
    defaultColor: 'white',
    closeUpCenter: [205, 245],
    draw: (color) => [
      drawShadow(208, 350, 150),
      FINGERS.map((finger) => [
        drawLine(finger, darkenColor(color, 0.16), 36), drawLine(finger, color, 32),
      ]),
      drawPath('M143 180H256l21 26Q274 268 256 300v40H160V300Q140 260 143 180z', color),
      [[152, 116, 1.4], [196, 100, 0], [239, 112, -1.2], [277, 146, -3.4]].map(([x, y, slope]) => (
        drawRepeated(4, (row) => (
          drawCircle(x + slope * row, y + row * 12, 1.8, darkenColor(color, 0.35))
        ))
      )),
      drawLine('M150 200Q206 184 268 212', darkenColor(color, 0.16), 2),
      drawRect(178, 246, 86, 46, 12, getTrimColor(color)),
      drawPennant(212, 256, color),
      drawRect(157, 326, 102, 16, 6, getTrimColor(color)),
    ],
  },
};
