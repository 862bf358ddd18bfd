import sql from 'sql-template-tag';

/** Erases the personal text of a deleted account. Titles and venues remain for past bookings. */
export default async function eraseGolferFromAcademy(tx, userId) {
  await tx.db.run(sql`DELETE FROM applications WHERE user_id = ${userId}`);
  await tx.db.run(sql`
    UPDATE offerings SET active = false, description = NULL, venue_address = NULL WHERE instructor_id = ${userId}`);
}
