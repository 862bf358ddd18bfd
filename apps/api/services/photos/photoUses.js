import sql from 'sql-template-tag';
import { photoIdOf } from '@teeward/rules/photos';

/** Makes a new `subject` show `urls`, which `attachPhotos` has accepted for another subject. */
export default function buildPhotoUsesInsert(subject, urls) {
  return sql`
    INSERT INTO photo_uses (subject_type, subject_id, photo_id)
    SELECT ${subject.type}, ${subject.id}, unnest(${urls.map(photoIdOf)}::uuid[]) ON CONFLICT DO NOTHING`;
}
