import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { photoUrlOf, thumbnailUrlOf } from '@teeward/rules/photos';

/** Where an address's file lies in the photo folder, which is split 256 ways to stay listable. */
export const storedPathOf = (url) => {
  const name = path.basename(url);
  return path.join(name.slice(0, 2), name);
};

export const urlsOf = (id) => ({
  url: photoUrlOf(id), thumbnailUrl: thumbnailUrlOf(photoUrlOf(id)),
});

const fileOf = (ctx, url) => path.join(ctx.config.photoDir, storedPathOf(url));

export const writePhotoFile = async (ctx, url, bytes) => {
  const file = fileOf(ctx, url);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, bytes, { flush: true });
};

export const removePhotoFiles = (ctx, id) => Promise.all(
  Object.values(urlsOf(id)).map((url) => rm(fileOf(ctx, url), { force: true })),
);

/** A job, so that files go only if the transaction commits, and still go if the node then dies. */
export const queueFileRemoval = (tx, photos) => (
  tx.jobs.enqueue(tx, 'photoRemoval', photos.map(({ id }) => ({ photoId: id })))
);
