CREATE TABLE offerings (
  id uuid PRIMARY KEY,
  instructor_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  kind text NOT NULL,
  title text NOT NULL,
  description text,
  price_minor bigint NOT NULL,
  currency text NOT NULL,
  venue_name text NOT NULL,
  venue_address text,
  city_label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT offerings_kind_check CHECK (kind IN ('lesson', 'clinic', 'coaching')),
  CONSTRAINT offerings_price_check CHECK (price_minor >= 0)
);
CREATE INDEX offerings_discover_idx ON offerings (created_at, id, lat, lng) WHERE active;
CREATE INDEX offerings_location_idx ON offerings (lat, lng) WHERE active;
CREATE INDEX offerings_instructor_idx ON offerings (instructor_id, created_at, id);
COMMENT ON COLUMN offerings.active IS 'False hides the offering and stops new bookings. Existing bookings stand.';

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  offering_id uuid NOT NULL REFERENCES offerings ON DELETE RESTRICT,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  seats integer NOT NULL,
  seats_taken integer NOT NULL DEFAULT 0,
  cancelled_at timestamptz,
  earnings_due_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT sessions_times_check CHECK (ends_at > starts_at),
  CONSTRAINT sessions_seats_check CHECK (seats > 0),
  CONSTRAINT sessions_seats_taken_check CHECK (seats_taken BETWEEN 0 AND seats)
);
CREATE INDEX sessions_offering_idx ON sessions (offering_id, ends_at) WHERE cancelled_at IS NULL;
CREATE INDEX sessions_earnings_due_idx ON sessions (earnings_due_at, id) WHERE earnings_due_at IS NOT NULL;
COMMENT ON TABLE sessions IS 'The lesson times of an offering.';
COMMENT ON COLUMN sessions.seats_taken IS 'The number of confirmed bookings. Holds are counted separately.';
COMMENT ON COLUMN sessions.earnings_due_at IS 'When held earnings become available. Null once released or cancelled.';

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE RESTRICT,
  user_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  state text NOT NULL DEFAULT 'pending_payment',
  payment_id uuid REFERENCES payments ON DELETE RESTRICT,
  expires_at timestamptz,
  confirmed_at timestamptz,
  free_cancel_until timestamptz,
  cancel_reason text,
  created_at timestamptz NOT NULL,
  CONSTRAINT bookings_state_check CHECK (state IN ('pending_payment', 'confirmed', 'cancelled', 'refunded'))
);
CREATE UNIQUE INDEX bookings_open_key ON bookings (session_id, user_id)
  WHERE state IN ('pending_payment', 'confirmed');
CREATE INDEX bookings_session_idx ON bookings (session_id, created_at, id);
CREATE INDEX bookings_user_idx ON bookings (user_id, session_id);
CREATE INDEX bookings_expiry_idx ON bookings (expires_at) WHERE state = 'pending_payment';
COMMENT ON TABLE bookings IS 'Written only under the session''s row lock.';
COMMENT ON COLUMN bookings.payment_id IS 'Null for a free booking. The payment holds the price as booked.';
COMMENT ON COLUMN bookings.expires_at IS 'When an unpaid booking is cancelled. Its seat hold can lapse earlier.';
COMMENT ON COLUMN bookings.free_cancel_until IS 'After a new time or venue, cancelling before this refunds in full.';

CREATE TABLE applications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  shop_name text,
  details text NOT NULL,
  state text NOT NULL DEFAULT 'pending',
  decision_note text,
  decided_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT applications_role_check CHECK (role IN ('instructor', 'shop')),
  CONSTRAINT applications_shop_name_check CHECK ((role = 'shop') = (shop_name IS NOT NULL)),
  CONSTRAINT applications_state_check CHECK (state IN ('pending', 'approved', 'rejected'))
);
CREATE UNIQUE INDEX applications_pending_key ON applications (user_id, role) WHERE state = 'pending';
CREATE INDEX applications_user_idx ON applications (user_id, role, created_at);
CREATE INDEX applications_review_idx ON applications (state, created_at, id);
