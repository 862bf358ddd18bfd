import sharp from 'sharp';
import uploadPhoto from '../../../apps/api/services/photos/photos.upload.service.js';
import drawGear from './gear.js';
import drawPortrait from './portrait.js';

const uploadSvg = async (ctx, owner, svg) => {
  const photo = await sharp(Buffer.from(svg)).jpeg({ quality: 98, chromaSubsampling: '4:4:4' }).toBuffer();
  const { url } = await uploadPhoto(ctx, owner.id, photo);
  return url;
};

export const uploadPortrait = (ctx, golfer, chance) => (
  uploadSvg(ctx, golfer, drawPortrait(golfer, chance))
);

export const uploadGearPhotos = (ctx, owner, kind, color) => (
  Promise.all(drawGear(kind, color).map((svg) => uploadSvg(ctx, owner, svg)))
);
