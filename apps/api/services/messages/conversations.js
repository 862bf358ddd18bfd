import sql from 'sql-template-tag';

/** Gives the id of the pair's one conversation, opening it if they have none. */
export default async function openConversation(ctx, oneId, otherId) {
  const [userA, userB] = [oneId, otherId].sort();
  const { id } = await ctx.db.row(sql`
    WITH conversation AS (
      INSERT INTO conversations (user_a, user_b, created_at) VALUES (${userA}, ${userB}, ${ctx.clock.now()})
      ON CONFLICT (user_a, user_b) DO UPDATE SET last_seq = conversations.last_seq
      RETURNING id, user_a, user_b
    ), members AS (
      INSERT INTO conversation_members (conversation_id, user_id, other_id)
      SELECT id, side.user_id, side.other_id
      FROM conversation, LATERAL (VALUES (user_a, user_b), (user_b, user_a)) side (user_id, other_id)
      ON CONFLICT DO NOTHING
    )
    SELECT id FROM conversation`);
  return id;
}
