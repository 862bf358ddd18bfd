CREATE INDEX email_codes_expiry_idx ON email_codes (expires_at);
CREATE INDEX attempt_counts_expiry_idx ON attempt_counts (expires_at);
CREATE INDEX swipes_told_idx ON swipes (from_user_id, told_at) WHERE told_at IS NOT NULL;

DROP INDEX notifications_unread_idx;
CREATE INDEX notifications_unread_idx ON notifications (user_id, position) WHERE read_at IS NULL;

DROP INDEX listings_seller_active_idx;
CREATE INDEX listings_seller_status_idx ON listings (seller_id, status, position);

CREATE INDEX users_instructor_search_idx ON users USING gin (to_search_vector(search_text)) WHERE is_instructor;
