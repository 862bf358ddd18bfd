-- When statistics say that a partial index is nearly empty, the planner will scan all of it for any
-- query that implies its predicate. `<first column> IS NOT NULL` limits each of these indexes to
-- the queries that look that column up.
DROP INDEX orders_unpaid_key, orders_unpaid_buyer_idx, bookings_expiry_idx, conversation_members_unread_idx;
CREATE UNIQUE INDEX orders_unpaid_key ON orders (listing_id, buyer_id) WHERE status = 'pending_payment' AND listing_id IS NOT NULL;
CREATE INDEX orders_unpaid_buyer_idx ON orders (buyer_id) WHERE status = 'pending_payment' AND buyer_id IS NOT NULL;
CREATE INDEX bookings_expiry_idx ON bookings (expires_at) WHERE state = 'pending_payment' AND expires_at IS NOT NULL;
CREATE INDEX conversation_members_unread_idx ON conversation_members (user_id) WHERE unread_since IS NOT NULL AND user_id IS NOT NULL;

-- An expression that only the sweep uses, for the same reason: every lookup of a hold compares expires_at.
DROP INDEX holds_expiry_idx;
CREATE INDEX holds_event_expiry_idx ON holds ((CASE subject_type WHEN 'event' THEN expires_at END));

-- Partial, so that the list of all earnings cannot use it and sort afterwards.
DROP INDEX earnings_balance_idx;
CREATE INDEX earnings_balance_idx ON earnings (user_id) WHERE status IN ('held', 'available') AND user_id IS NOT NULL;

DROP INDEX orders_parties_idx;
CREATE INDEX orders_parties_idx ON orders (buyer_id, seller_id) WHERE seller_id IS NOT NULL;

CREATE INDEX event_invites_request_idx ON event_invites (request_id) WHERE request_id IS NOT NULL;
