import sql from 'sql-template-tag';
import { visibleTo } from '../people/visibility.js';

export const actorVisibleTo = (viewerId, actorId) => sql`(${actorId} IS NULL OR (
  SELECT ${visibleTo(viewerId, 'actor')} FROM users actor WHERE actor.id = ${actorId}))`;

export const notificationView = (row) => ({
  id: row.id,
  kind: row.kind,
  title: row.title,
  body: row.body,
  subject: row.subjectType && { type: row.subjectType, id: row.subjectId },
  read: row.readAt !== null,
  createdAt: row.createdAt,
});
