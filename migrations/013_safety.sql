CREATE INDEX blocks_list_idx ON blocks (blocker_id, created_at, blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  snapshot jsonb NOT NULL,
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'open',
  created_at timestamptz NOT NULL,
  CONSTRAINT reports_target_type_check CHECK (target_type IN ('user', 'listing', 'event', 'message')),
  CONSTRAINT reports_state_check CHECK (state IN ('open', 'resolved'))
);
CREATE INDEX reports_review_idx ON reports (state, created_at, id);
CREATE INDEX reports_target_user_idx ON reports (target_user_id);
COMMENT ON COLUMN reports.target_user_id IS 'The reported user, or the seller, host or sender of the reported content.';
COMMENT ON COLUMN reports.snapshot IS 'The title, text and photos at the time of the report, so that a later edit cannot hide them.';
