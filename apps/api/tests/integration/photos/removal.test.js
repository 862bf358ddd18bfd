import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '@teeward/rules/time';
import { inTransaction } from '../../../lib/transaction.js';
import attachPhotos from '../../../services/photos/photos.attach.service.js';
import erasePhotos from '../../../services/photos/photos.erase.service.js';
import uploadPhoto from '../../../services/photos/photos.upload.service.js';
import { plainPicture } from '../../support/pictures.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const SERVED = [200, 200];
const GONE = [404, 404];

const upload = async (owner) => (
  uploadPhoto(api.ctx, owner.id, await plainPicture(8, 8).png().toBuffer())
);
const subject = (type) => ({ type, id: randomUUID() });
const show = (on, owner, photos, ctx = api.ctx) => (
  attachPhotos(ctx, on, { ownerId: owner.id, urls: photos.map(({ url }) => url) })
);
const statusesOf = (photo) => Promise.all(
  Object.values(photo).map(async (url) => (await api.anonymous.get(url)).status),
);

describe('unused photos', () => {
  it('should go 30 days after an upload that nothing shows', async () => {
    const owner = await api.account();
    const [unused, shown] = [await upload(owner), await upload(owner)];
    await show(subject('listing'), owner, [shown]);

    await api.advance(30 * DAY - 1);
    expect(await statusesOf(unused)).toEqual(SERVED);
    await api.advance(1);
    expect(await statusesOf(unused)).toEqual(GONE);
    expect(await statusesOf(shown)).toEqual(SERVED);
  });

  it('should go 30 days after the last thing stops showing them', async () => {
    const owner = await api.account();
    const [replaced, sold] = [await upload(owner), await upload(owner)];
    const listing = subject('listing');
    await show(listing, owner, [replaced, sold]);
    await show(subject('order'), owner, [sold]);
    await api.advance(90 * DAY);

    await show(listing, owner, []);
    await api.advance();
    await api.advance(30 * DAY - 1);
    expect(await statusesOf(replaced)).toEqual(SERVED);
    await api.advance(1);
    expect(await statusesOf(replaced)).toEqual(GONE);
    expect(await statusesOf(sold)).toEqual(SERVED);
  });

  it('should stay when the sweep meets a save that is attaching them', async () => {
    const owner = await api.account();
    const photo = await upload(owner);
    await inTransaction(api.ctx, async (tx) => {
      await show(subject('listing'), owner, [photo], tx);
      await api.advance(30 * DAY);
    });
    await api.advance();
    expect(await statusesOf(photo)).toEqual(SERVED);
  });
});

describe("erasing a golfer's photos", () => {
  it.each([
    ['user', GONE], ['listing', GONE], ['message', GONE], ['order', SERVED], ['dispute', SERVED],
  ])('should leave one shown on a %s answering %j', async (type, statuses) => {
    const owner = await api.account();
    const [photo, anothers] = [await upload(owner), await upload(await api.account())];
    await show(subject(type), owner, [photo]);

    await inTransaction(api.ctx, (tx) => erasePhotos(tx, owner.id));
    await api.advance();
    expect(await statusesOf(photo)).toEqual(statuses);
    expect(await statusesOf(anothers)).toEqual(SERVED);
  });

  it('should keep the files when the transaction rolls back', async () => {
    const owner = await api.account();
    const photo = await upload(owner);
    await expect(inTransaction(api.ctx, async (tx) => {
      await erasePhotos(tx, owner.id);
      throw new Error('rolled back');
    })).rejects.toThrow('rolled back');
    await api.advance();
    expect(await statusesOf(photo)).toEqual(SERVED);
  });
});
