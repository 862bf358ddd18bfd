import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import request from 'supertest';
import {
  describe, expect, it, onTestFinished,
} from 'vitest';
import { plainPicture, postPhoto } from '../../support/pictures.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const TEN_MB = 10 * 1024 * 1024;

const upload = async (bytes, field) => postPhoto(api, await api.account(), await bytes, field);
const download = async (url) => (await api.anonymous.get(url)).body;
const stored = async (bytes) => download((await upload(bytes)).body.photo.url);
const smallJpeg = () => plainPicture(40, 30).jpeg().toBuffer();

const uploadWithId = async (account, id) => (
  (await postPhoto(api, account, await smallJpeg()).field('id', id).expect(201)).body.photo
);

describe('POST /photos', () => {
  it('should return the first photo for a repeated id', async () => {
    const [account, id] = [await api.account(), randomUUID()];
    const firstPhoto = await uploadWithId(account, id);
    expect(await uploadWithId(account, id)).toEqual(firstPhoto);
  });

  it("should not return another account's photo for the same id", async () => {
    const id = randomUUID();
    const firstPhoto = await uploadWithId(await api.account(), id);
    expect(await uploadWithId(await api.account(), id)).not.toEqual(firstPhoto);
  });

  it('should store a resized JPEG and a thumbnail', async () => {
    const { status, body } = await upload(plainPicture(3200, 2400).webp().toBuffer());
    expect(status).toBe(201);
    expect(await sharp(await download(body.photo.url)).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
    expect(await sharp(await download(body.photo.thumbnailUrl)).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
  });

  it('should turn a photo upright and drop where it was taken', async () => {
    const sideways = await plainPicture(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Morgan Reyes' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 29/1 39/1' } })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Morgan Reyes')).toBe(true);

    for (const url of Object.values((await upload(sideways)).body.photo)) {
      const bytes = await download(url);
      const { width, height, exif } = await sharp(bytes).metadata();
      expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
      expect(bytes.includes('Morgan Reyes')).toBe(false);
    }
  });

  it.each([
    ['a transparent PNG on white', plainPicture(20, 20, '#00000000').png(), 255],
    ['a 16-bit grey PNG as it looks', plainPicture(20, 20, '#808080').toColourspace('grey16').png(), 128],
  ])('should show %s', async (_what, picture, level) => {
    const { channels } = await sharp(await stored(picture.toBuffer())).stats();
    expect(channels.map(({ mean }) => mean)).toEqual(Array(3).fill(expect.closeTo(level, -1)));
  });

  it.each([
    ['text', 'not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['an empty file', ''],
  ])('should refuse %s named like a JPEG', async (_what, content) => {
    expect(await upload(Buffer.from(content))).toMatchObject({
      status: 400, body: { fields: { photo: 'Choose a JPEG, PNG or WebP photo.' } },
    });
  });

  it('should refuse a photo that was cut short', async () => {
    const whole = await plainPicture(900, 900).jpeg().toBuffer();
    for (const length of [20, whole.length / 2]) {
      expect(await upload(whole.subarray(0, length))).toMatchObject({
        status: 400, body: { message: "That photo is damaged and can't be opened. Choose another." },
      });
    }
  });

  it('should take 10 MB and not a byte more', async () => {
    const paddedTo = async (length) => Buffer.concat([await smallJpeg()], length);
    expect((await upload(paddedTo(TEN_MB))).status).toBe(201);
    expect(await upload(paddedTo(TEN_MB + 1))).toMatchObject({ status: 413, body: { message: 'A photo can be at most 10 MB.' } });
  });

  it('should refuse a small file that claims a huge number of pixels', async () => {
    const bytes = await smallJpeg();
    const frameHeader = bytes.indexOf('ffc0', 'hex');
    bytes.writeUInt16BE(60_000, frameHeader + 5);
    bytes.writeUInt16BE(60_000, frameHeader + 7);
    expect(await upload(bytes)).toMatchObject({ status: 413, body: { message: 'A photo can have at most 52 megapixels.' } });
  });

  it('should ask for a photo when the form has none or cannot be read', async () => {
    const account = await api.account();
    const replies = await Promise.all([
      account.post('/photos', {}),
      upload(smallJpeg(), 'picture'),
      request(api.url).post('/photos').auth(account.accessToken, { type: 'bearer' })
        .type('multipart/form-data; boundary=x')
        .send('--x\r\nbroken'),
    ]);
    expect(replies.map(({ status, body }) => [status, body.message])).toEqual(Array(3).fill([400, 'Choose one photo to upload.']));
  });

  it('should allow each golfer 30 uploads a minute', async () => {
    const { config } = api.ctx;
    const { rateLimitFactor } = config;
    onTestFinished(() => { config.rateLimitFactor = rateLimitFactor; });
    config.rateLimitFactor = 1;

    const [account, bytes] = await Promise.all([api.account(), smallJpeg()]);
    const statuses = [];
    while (statuses.length < 31) statuses.push((await postPhoto(api, account, bytes)).status);
    expect(statuses).toEqual([...Array(30).fill(201), 429]);
    expect((await upload(bytes)).status).toBe(201);
  });
});

describe('GET /photos/:file', () => {
  it('should let any origin show a photo and keep it for a year', async () => {
    const { photo } = (await upload(smallJpeg())).body;
    expect((await api.anonymous.get(photo.url)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('should serve nothing but a photo at its own address', async () => {
    const name = (await upload(smallJpeg())).body.photo.url.replace('/photos/', '');
    const folder = name.slice(0, 2);
    for (const file of [`${randomUUID()}.jpg`, folder, `${folder}%2F${name}`, `${name}%00`]) {
      const { status, headers } = await api.anonymous.get(`/photos/${file}`);
      expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
    }
    expect((await (await api.account()).get('/photos')).status).toBe(404);
  });
});
