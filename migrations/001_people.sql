CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  password_hash text,
  created_at timestamptz NOT NULL
);
-- Partial, so that erasing an address does not take the lock that foreign keys wait on.
CREATE UNIQUE INDEX accounts_email_key ON accounts (email) WHERE email IS NOT NULL;
COMMENT ON COLUMN accounts.email IS 'Lower case. Null once the account is deleted, which frees the address.';

CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES accounts ON DELETE RESTRICT,
  display_name text NOT NULL,
  photo_url text,
  gender text NOT NULL,
  birth_year integer NOT NULL,
  handicap numeric(3, 1),
  level text NOT NULL,
  vibe_tags text[] NOT NULL,
  vibe_mask integer NOT NULL,
  availability_mask integer NOT NULL,
  home_lat double precision NOT NULL,
  home_lng double precision NOT NULL,
  home_label text NOT NULL,
  home_country text,
  radius_km integer NOT NULL,
  own_gender_only boolean NOT NULL DEFAULT false,
  is_instructor boolean NOT NULL DEFAULT false,
  is_shop boolean NOT NULL DEFAULT false,
  shop_name text,
  payout_account_id text,
  muted_kinds text[] NOT NULL,
  status text NOT NULL DEFAULT 'active',
  created_at timestamptz NOT NULL,
  CONSTRAINT users_gender_check CHECK (gender IN ('female', 'male', 'nonbinary', 'undisclosed')),
  CONSTRAINT users_level_check CHECK (level IN ('new', 'beginner', 'intermediate', 'advanced', 'expert')),
  CONSTRAINT users_status_check CHECK (status IN ('active', 'suspended', 'deleted')),
  CONSTRAINT users_handicap_check CHECK (handicap BETWEEN -10 AND 54),
  CONSTRAINT users_radius_check CHECK (radius_km BETWEEN 5 AND 100)
);
COMMENT ON TABLE users IS 'A golfer''s profile, made at onboarding. Keep often-written columns elsewhere: Match reads this table by index alone.';
COMMENT ON COLUMN users.id IS 'The account''s id, and the subject of its tokens.';
COMMENT ON COLUMN users.handicap IS 'Negative for a plus handicap. Null for none yet.';
COMMENT ON COLUMN users.vibe_mask IS 'vibe_tags as bits, for scoring.';
COMMENT ON COLUMN users.availability_mask IS 'Bit day * 4 + part of day, from Monday morning.';
COMMENT ON COLUMN users.home_lat IS 'Snapped to 0.01 degrees, like home_lng. Never sent to another golfer.';
COMMENT ON COLUMN users.muted_kinds IS 'Notification kinds that the golfer has off.';
COMMENT ON COLUMN users.created_at IS 'Also when the golfer confirmed their age and accepted the terms.';

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CONSTRAINT blocks_other_check CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);
