import sharp from 'sharp';
import request from 'supertest';

export const plainPicture = (width, height, background = 'green') => sharp({
  create: {
    width, height, channels: 4, background,
  },
});

export const postPhoto = (api, account, bytes, field = 'photo') => request(api.url)
  .post('/photos')
  .auth(account.accessToken, { type: 'bearer' })
  .attach(field, bytes, 'photo.jpg');
