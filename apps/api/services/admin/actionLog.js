import sql from 'sql-template-tag';
import { insertValues } from '../../lib/columns.js';
import keyset from '../../lib/paging.js';
import fetchFilteredPage from './fetchFilteredPage.js';

const paging = keyset('DESC', [['l.position', 'position', 'bigint']]);

/** Inserts `entry` in the action's own transaction and returns its id. */
export const logAdminAction = async (tx, entry) => {
  const { id } = await tx.db.row(sql`
    INSERT INTO admin_actions ${insertValues({ ...entry, createdAt: tx.clock.now() })} RETURNING id`);
  return id;
};

export const findAdminAction = (ctx, id) => ctx.db.row(sql`SELECT * FROM admin_actions WHERE id = ${id}`);

export const listAdminActions = (ctx, query) => fetchFilteredPage(ctx, paging, query, {
  select: sql`
    SELECT l.*, a.email AS admin_email, u.display_name AS user_name
    FROM admin_actions l JOIN admins a ON a.id = l.admin_id LEFT JOIN users u ON u.id = l.user_id`,
});
