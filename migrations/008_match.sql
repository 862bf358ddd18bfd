ALTER TABLE users
  ADD COLUMN home_band smallint GENERATED ALWAYS AS (floor(home_lat * 4)) STORED,
  ADD COLUMN home_x double precision GENERATED ALWAYS AS (cosd(home_lat) * cosd(home_lng)) STORED,
  ADD COLUMN home_y double precision GENERATED ALWAYS AS (cosd(home_lat) * sind(home_lng)) STORED,
  ADD COLUMN home_z double precision GENERATED ALWAYS AS (sind(home_lat)) STORED,
  ADD COLUMN radius_cosine double precision GENERATED ALWAYS AS (cos(radius_km / 6371::double precision)) STORED,
  ADD COLUMN handicap_tenths smallint GENERATED ALWAYS AS (handicap * 10) STORED;
COMMENT ON COLUMN users.home_band IS 'The quarter degree of latitude that the home lies in.';
COMMENT ON COLUMN users.home_x IS 'With home_y and home_z, the home as a unit vector.';
COMMENT ON COLUMN users.radius_cosine IS 'A point is within the travel radius when its dot product with the home is at least this.';

-- Holds everything that filters and scores a candidate, so that only the winners' rows are read.
CREATE INDEX users_match_idx ON users (home_band, home_lng)
  INCLUDE (home_x, home_y, home_z, radius_cosine, id, vibe_mask, availability_mask, own_gender_only,
    handicap_tenths, gender, level)
  WHERE status = 'active';

CREATE TABLE swipes (
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  action text NOT NULL,
  told_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_user_id, to_user_id),
  CONSTRAINT swipes_action_check CHECK (action IN ('pass', 'connect')),
  CONSTRAINT swipes_other_check CHECK (from_user_id <> to_user_id)
);
COMMENT ON TABLE swipes IS 'One golfer''s latest word on another.';
COMMENT ON COLUMN swipes.told_at IS 'When a Connect from a profile told the other golfer. It is never cleared, so they are told once.';
