CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_ins_account_idx ON sign_ins (account_id);
CREATE INDEX sign_ins_expiry_idx ON sign_ins (expires_at);
COMMENT ON TABLE sign_ins IS 'One signed-in phone. Every request looks its row up, so deleting it signs out at once.';
COMMENT ON COLUMN sign_ins.last_used_hash IS 'The refresh token presented last. Only it and its successors are good.';

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  parent_hash bytea,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE
);
CREATE INDEX refresh_tokens_sign_in_idx ON refresh_tokens (sign_in_id);

CREATE TABLE email_codes (
  email text NOT NULL,
  purpose text NOT NULL,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose),
  CONSTRAINT email_codes_purpose_check CHECK (purpose IN ('sign_up', 'reset'))
);

CREATE TABLE attempt_counts (
  key text PRIMARY KEY,
  attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);
COMMENT ON TABLE attempt_counts IS 'Password guesses and code requests, counted here so that all nodes share one limit.';
