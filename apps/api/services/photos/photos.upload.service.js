import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { urlsOf, writePhotoFile } from './photoFiles.js';
import renderPhoto from './renderPhoto.js';

/**
 * Stores a JPEG, PNG or WebP and returns `{ url, thumbnailUrl }`. A repeated `clientId` returns the
 * first upload; the second copy is never used, so the sweep removes it.
 */
export default async function uploadPhoto(ctx, ownerId, bytes, clientId) {
  const { full, thumbnail } = await renderPhoto(bytes);
  const id = randomUUID();
  const now = ctx.clock.now();
  // The row comes first: it is how the sweep finds the files of an upload that was cut short.
  await ctx.db.run(sql`
    INSERT INTO photos (id, owner_id, created_at, idle_since) VALUES (${id}, ${ownerId}, ${now}, ${now})`);

  const photo = urlsOf(id);
  await Promise.all([
    writePhotoFile(ctx, photo.url, full), writePhotoFile(ctx, photo.thumbnailUrl, thumbnail),
  ]);
  if (!clientId) return photo;

  const { photoId } = await ctx.db.row(sql`
    INSERT INTO photo_requests (owner_id, client_id, photo_id) VALUES (${ownerId}, ${clientId}, ${id})
    ON CONFLICT (owner_id, client_id) DO UPDATE SET client_id = excluded.client_id
    RETURNING photo_id`);
  return urlsOf(photoId);
}
