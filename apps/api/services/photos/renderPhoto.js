import sharp from 'sharp';
import { MAX_PHOTO_MEGAPIXELS, PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '@teeward/rules/photos';
import { invalidField, TooLargeError } from '../../lib/errors.js';

// No upload is read twice, so sharp's cache would only hold memory.
sharp.cache(false);

// Checked before sharp sees the bytes, because it would also parse SVG, TIFF and more.
const SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

const refuseAsDamaged = () => {
  throw invalidField('photo', "That photo is damaged and can't be opened. Choose another.");
};

const within = (edge) => ({
  width: edge, height: edge, fit: 'inside', withoutEnlargement: true,
});

/** Gives upright JPEGs drawn from the pixels alone, so no metadata (a home's GPS) survives. */
export default async function renderPhoto(bytes) {
  const start = bytes.toString('hex', 0, 12);
  if (!SIGNATURES.some((signature) => signature.test(start))) {
    throw invalidField('photo', 'Choose a JPEG, PNG or WebP photo.');
  }

  // Some phones write JPEGs with harmless faults that the default level refuses.
  const source = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await source.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new TooLargeError(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }

  const { data, info } = await source
    .autoOrient()
    .resize(within(PHOTO_EDGE_PX))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const pixels = { raw: { width: info.width, height: info.height, channels: info.channels } };
  const [full, thumbnail] = await Promise.all([PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX].map(
    (edge) => sharp(data, pixels).resize(within(edge)).jpeg().toBuffer(),
  ));
  return { full, thumbnail };
}
