import sql from 'sql-template-tag';
import keyset, { fetchPage } from '../../lib/paging.js';
import { publicGolfer } from '../people/golfers.js';

const paging = keyset('DESC', [['b.created_at', 'createdAt', 'timestamptz'], ['b.blocked_id', 'id', 'uuid']]);

export default async function listBlocks(ctx, viewer, query) {
  const { rows, pagination } = await fetchPage(ctx, paging, query, sql`
    SELECT b.blocked_id AS id, b.created_at, ${publicGolfer('u')} AS "user"
    FROM blocks b JOIN users u ON u.id = b.blocked_id AND u.status = 'active'
    WHERE b.blocker_id = ${viewer.id}`);
  return { blocks: rows, pagination };
}
