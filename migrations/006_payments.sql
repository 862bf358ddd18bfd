CREATE TABLE holds (
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  qty integer NOT NULL,
  reason text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_id, subject_type, user_id),
  CONSTRAINT holds_subject_type_check CHECK (subject_type IN ('event', 'session', 'listing')),
  CONSTRAINT holds_reason_check CHECK (reason IN ('payment', 'approval', 'waitlist')),
  CONSTRAINT holds_qty_check CHECK (qty > 0)
);
CREATE INDEX holds_expiry_idx ON holds (subject_type, expires_at);
COMMENT ON TABLE holds IS 'Seats or stock set aside for one golfer. Written only under the subject''s row lock.';

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL,
  subject_id uuid NOT NULL,
  payer_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  payee_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  description text NOT NULL,
  amount_minor bigint NOT NULL,
  fee_minor bigint NOT NULL,
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'created',
  provider_intent_id text,
  pay_url text,
  pending_since timestamptz,
  failure_message text,
  closed_at timestamptz,
  succeeded_at timestamptz,
  refusal_code text,
  refund_owed_at timestamptz,
  refund_reason text,
  refund_error text,
  refunded_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT payments_purpose_check CHECK (purpose IN ('event', 'booking', 'order')),
  CONSTRAINT payments_status_check CHECK (status IN ('created', 'succeeded', 'failed', 'refunded')),
  CONSTRAINT payments_amount_check CHECK (amount_minor > 0 AND fee_minor BETWEEN 0 AND amount_minor),
  CONSTRAINT payments_succeeded_check CHECK ((succeeded_at IS NOT NULL) = (status IN ('succeeded', 'refunded'))),
  CONSTRAINT payments_pending_check CHECK (pending_since IS NULL OR status = 'created'),
  CONSTRAINT payments_refund_check CHECK (refund_owed_at IS NULL OR succeeded_at IS NOT NULL)
);
CREATE UNIQUE INDEX payments_unsettled_key ON payments (subject_id, purpose, payer_id)
  WHERE succeeded_at IS NULL AND closed_at IS NULL;
CREATE INDEX payments_subject_idx ON payments (subject_id, payer_id);
CREATE INDEX payments_pending_idx ON payments (pending_since) WHERE pending_since IS NOT NULL;
CREATE INDEX payments_refund_owed_idx ON payments (refund_owed_at, id)
  WHERE refund_owed_at IS NOT NULL AND status = 'succeeded';
COMMENT ON COLUMN payments.subject_id IS 'The event, booking or order that is paid for.';
COMMENT ON COLUMN payments.provider_intent_id IS 'The gateway''s id for the latest attempt. Replaced only after that attempt has failed.';
COMMENT ON COLUMN payments.pending_since IS 'Set before the gateway is asked to charge, and cleared when its answer is recorded.';
COMMENT ON COLUMN payments.closed_at IS 'When the purchase was given up. No attempt starts afterwards, and a late success is refunded.';
COMMENT ON COLUMN payments.refusal_code IS 'Set when the charge succeeded but the seat or item was no longer to be had.';
COMMENT ON COLUMN payments.refund_error IS 'Why the gateway last turned the owed refund down.';

CREATE TABLE earnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments ON DELETE RESTRICT,
  user_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT,
  gross_minor bigint NOT NULL,
  fee_minor bigint NOT NULL,
  net_minor bigint GENERATED ALWAYS AS (gross_minor - fee_minor) STORED,
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'held',
  available_at timestamptz,
  paid_out_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT earnings_status_check CHECK (status IN ('held', 'available', 'paid_out', 'void'))
);
CREATE INDEX earnings_list_idx ON earnings (user_id, created_at, id);
