import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { visibleTo } from '../people/visibility.js';
import { selectConnections } from './connections.js';

const newestFirst = keyset('DESC', [['c.created_at', 'createdAt', 'timestamptz'], ['c.id', 'id', 'uuid']]);

export default async function listConnections(ctx, viewer, query) {
  const { rows, pagination } = await fetchPage(ctx, newestFirst, query, sql`
    ${selectConnections}
    WHERE c.user_id = ${viewer.id} AND ${visibleTo(viewer.id, 'u')}`);
  return { connections: rows, pagination };
}
