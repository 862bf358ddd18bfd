CREATE TABLE admins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text
);
COMMENT ON COLUMN admins.password_hash IS 'Null for a disabled admin, whose row remains for the action log.';

CREATE TABLE admin_sessions (
  token_hash bytea PRIMARY KEY,
  admin_id uuid NOT NULL REFERENCES admins ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE admin_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  admin_id uuid NOT NULL REFERENCES admins ON DELETE RESTRICT,
  action text NOT NULL,
  target_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE RESTRICT,
  summary text NOT NULL,
  note text,
  created_at timestamptz NOT NULL
);
COMMENT ON COLUMN admin_actions.user_id IS 'The affected user. summary omits their name, so that account deletion erases it here too.';

CREATE TABLE payout_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  paid_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE payout_lines (
  batch_id uuid NOT NULL REFERENCES payout_batches ON DELETE RESTRICT,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  payout_account_id text NOT NULL,
  net_minor bigint NOT NULL,
  currency text NOT NULL,
  entry_count integer NOT NULL,
  PRIMARY KEY (batch_id, position)
);
COMMENT ON TABLE payout_lines IS 'One transfer per payee and currency, fixed when the batch is created so that every export is identical.';

ALTER TABLE earnings ADD COLUMN payout_batch_id uuid REFERENCES payout_batches ON DELETE RESTRICT;
CREATE INDEX earnings_due_idx ON earnings (user_id) WHERE status = 'available' AND payout_batch_id IS NULL;
CREATE INDEX earnings_batch_idx ON earnings (payout_batch_id) WHERE payout_batch_id IS NOT NULL;

CREATE FUNCTION to_search_vector(folded_text text) RETURNS tsvector LANGUAGE sql IMMUTABLE
  RETURN array_to_tsvector(string_to_array(folded_text, ' '));

ALTER TABLE users ADD COLUMN search_text text NOT NULL DEFAULT '';
COMMENT ON COLUMN users.search_text IS 'display_name in lower case and without accents.';
CREATE INDEX users_search_idx ON users USING gin (to_search_vector(search_text));
CREATE INDEX users_newest_idx ON users (created_at, id);
CREATE INDEX events_search_idx ON events USING gin (to_search_vector(search_text));
CREATE INDEX events_newest_idx ON events (created_at, id);
