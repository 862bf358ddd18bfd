CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  user_b uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  last_seq integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  CONSTRAINT conversations_pair_key UNIQUE (user_a, user_b),
  CONSTRAINT conversations_pair_check CHECK (user_a < user_b)
);
COMMENT ON COLUMN conversations.last_seq IS 'Raised under the row lock, so messages commit in seq order with no gaps.';

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  other_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  read_seq integer NOT NULL DEFAULT 0,
  unread_since timestamptz,
  unread_mailed boolean NOT NULL DEFAULT false,
  active_at timestamptz NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_list_idx ON conversation_members (user_id, active_at, conversation_id);
CREATE INDEX conversation_members_unread_idx ON conversation_members (user_id) WHERE unread_since IS NOT NULL;
CREATE INDEX conversation_members_unmailed_idx ON conversation_members (unread_since)
  WHERE unread_since IS NOT NULL AND NOT unread_mailed;
COMMENT ON COLUMN conversation_members.unread_since IS 'When the oldest unread message came. Null when all are read.';

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  text text,
  image_url text,
  card_type text,
  card_id uuid,
  created_at timestamptz NOT NULL,
  CONSTRAINT messages_seq_key UNIQUE (conversation_id, seq),
  CONSTRAINT messages_card_type_check CHECK (card_type IN ('event', 'listing')),
  CONSTRAINT messages_card_check CHECK ((card_type IS NULL) = (card_id IS NULL))
);

CREATE TABLE connections (
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE RESTRICT,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, other_id),
  CONSTRAINT connections_other_check CHECK (user_id <> other_id)
);
CREATE INDEX connections_list_idx ON connections (user_id, created_at, id);
COMMENT ON TABLE connections IS 'A mutual match, stored once from each side under one id so that either list is one index range.';
