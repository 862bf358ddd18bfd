CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  subject_type text,
  subject_id uuid,
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_list_idx ON notifications (user_id, position);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;
COMMENT ON COLUMN notifications.actor_id IS 'The golfer it names. It is hidden whenever they are.';
