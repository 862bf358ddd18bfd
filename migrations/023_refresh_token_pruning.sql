ALTER TABLE refresh_tokens ADD COLUMN is_prunable boolean NOT NULL DEFAULT false;
COMMENT ON COLUMN refresh_tokens.is_prunable IS 'The token starts with an earlier one whose row is kept, so it is recognised without its own.';
