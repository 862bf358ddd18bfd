import sql from 'sql-template-tag';
import { photoIdOf } from '@teeward/rules/photos';
import { invalidField } from '../../lib/errors.js';

/**
 * Makes `urls` the photos that `subject` (`{ type, id }`) shows, refusing any that `ownerId` did
 * not upload. A photo that nothing shows is cleaned up later.
 */
export default async function attachPhotos(tx, subject, { ownerId, urls, field = 'photos' }) {
  const ids = [...new Set(urls.map(photoIdOf))];
  // IS TRUE keeps the lookup on the primary key, instead of the index of all the owner's photos.
  const owned = await tx.db.rows(sql`
    WITH owned AS (
      SELECT id FROM photos WHERE id = ANY(${ids}) AND (owner_id = ${ownerId}) IS TRUE FOR KEY SHARE
    ), dropped AS (
      DELETE FROM photo_uses
      WHERE subject_id = ${subject.id} AND subject_type = ${subject.type} AND photo_id <> ALL(${ids})
    ), added AS (
      INSERT INTO photo_uses (subject_type, subject_id, photo_id)
      SELECT ${subject.type}, ${subject.id}, id FROM owned ON CONFLICT DO NOTHING
    )
    SELECT id FROM owned`);
  if (owned.length < ids.length) throw invalidField(field, "That photo isn't one of your uploads. Add it again.");
}
