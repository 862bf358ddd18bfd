-- Not partial on status: the planner would scan all of such an index to update one held entry.
CREATE INDEX earnings_balance_idx ON earnings (user_id, status);
CREATE INDEX payout_lines_user_idx ON payout_lines (user_id);

ALTER TABLE payout_batches
  ADD COLUMN line_count integer NOT NULL DEFAULT 0,
  ADD COLUMN totals jsonb[] NOT NULL DEFAULT '{}';
COMMENT ON COLUMN payout_batches.totals IS 'One { currency, netMinor } per currency of its lines, which never change.';

UPDATE payout_batches b SET line_count = (SELECT count(*) FROM payout_lines WHERE batch_id = b.id), totals = ARRAY(
  SELECT jsonb_build_object('currency', currency, 'netMinor', sum(net_minor))
  FROM payout_lines WHERE batch_id = b.id GROUP BY currency
);
