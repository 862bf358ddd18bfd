import sql from 'sql-template-tag';
import { queueFileRemoval } from './photoFiles.js';

/** Removes a golfer's photos, except those that are part of another golfer's record of a sale. */
export default async function erasePhotos(tx, ownerId) {
  // Locked first, so that the next statement sees an order that was attaching one just now.
  await tx.db.run(sql`SELECT FROM photos WHERE owner_id = ${ownerId} FOR UPDATE`);
  await queueFileRemoval(tx, await tx.db.rows(sql`
    DELETE FROM photos p
    WHERE owner_id = ${ownerId} AND NOT EXISTS (
      SELECT FROM photo_uses WHERE photo_id = p.id AND subject_type IN ('order', 'dispute', 'dispute_reply')
    )
    RETURNING id`));
}
