// Renders the app icon, launch logo and notification icon into the Android and iOS projects.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PHONE_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/phone');
const IOS_ASSETS = 'ios/Teeward/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {
  mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4,
};

// The origin is the centre of Android's 108-unit adaptive icon. Launchers show the middle 72 units.
const FAIRWAY = `
  <path fill="#2F7350" d="M-54-54H54V54H-54Z"/>
  <path fill="#14593A" d="M-54 16C-34 2-18 4 0 10S34 10 54-2V54H-54Z"/>
  <path fill="#103F2A" d="M-54 30C-32 18-16 20 0 23S34 26 54 18V54H-54Z"/>`;
const DIMPLES = [[9, -11], [8.2, -6], [5, -2], [0.2, -0.2], [4.2, -8.6], [1, -4.8]]
  .map(([x, y]) => `<circle fill="#C9CDBD" cx="${x}" cy="${y - 2}" r="1.25"/>`).join('');
const BALL_ON_TEE = `
  <circle fill="#F6F5EF" cy="-12" r="14"/>${DIMPLES}
  <path fill="#F2C14E" d="M-8.6 1.4Q0 6.4 8.6 1.4L9.6 4.4Q2.7 7.4 2.5 13L2 24Q0 30-2 24L-2.5 13Q-2.7 7.4-9.6 4.4Z"/>`;
const SQUARE_LOGO = FAIRWAY + BALL_ON_TEE;
const ROUND_LOGO = `<clipPath id="circle"><circle r="36"/></clipPath><g clip-path="url(#circle)">${SQUARE_LOGO}</g>`;
const WHITE_SILHOUETTE = BALL_ON_TEE.replace(/#\w{6}/g, '#FFFFFF');

/** Rasterises the central `viewSize` units of `shapes` to a square of `sizePx` pixels. */
function rasterise(shapes, viewSize, sizePx) {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${shapes}</svg>`));
}

async function writePng(relativePath, image) {
  const outputPath = path.join(PHONE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// App Store Connect rejects an icon with an alpha channel.
await writePng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, rasterise(SQUARE_LOGO, 72, 1024).removeAlpha());
for (const scale of [2, 3]) {
  await writePng(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, rasterise(ROUND_LOGO, 72, 144 * scale));
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  await writePng(`${mipmap}/ic_launcher.png`, rasterise(ROUND_LOGO, 78, 48 * scale));
  await writePng(`${mipmap}/ic_launcher_background.png`, rasterise(FAIRWAY, 108, 108 * scale));
  await writePng(`${mipmap}/ic_launcher_foreground.png`, rasterise(BALL_ON_TEE, 108, 108 * scale));
  await writePng(`${drawable}/launch_logo.png`, rasterise(ROUND_LOGO, 144, 288 * scale));
  await writePng(`${drawable}/ic_notification.png`, rasterise(WHITE_SILHOUETTE, 58, 24 * scale));
}
