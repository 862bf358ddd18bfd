CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
COMMENT ON TABLE socket_io_attachments IS 'Socket events too large for NOTIFY, on their way to other nodes. The adapter clears it.';
