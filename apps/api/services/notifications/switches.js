import sql from 'sql-template-tag';
import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';

const switchesOf = ({ mutedKinds }) => Object.fromEntries(
  Object.keys(NOTIFICATION_KINDS).map((kind) => [kind, !mutedKinds.includes(kind)]),
);

export const getSwitches = async (ctx, viewer) => (
  switchesOf(await ctx.db.row(sql`SELECT muted_kinds FROM users WHERE id = ${viewer.id}`))
);

export const setSwitches = async (ctx, viewer, changes) => {
  const turned = (on) => Object.keys(changes).filter((kind) => changes[kind] === on);
  return switchesOf(await ctx.db.row(sql`
    UPDATE users SET muted_kinds = ARRAY(
      SELECT unnest(muted_kinds || ${turned(false)}::text[]) EXCEPT SELECT unnest(${turned(true)}::text[]))
    WHERE id = ${viewer.id} RETURNING muted_kinds`));
};
