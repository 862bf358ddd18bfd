-- user_events gets a row per state, so that each of a golfer's lists is an index range of its own.
DROP TABLE user_events;
DROP FUNCTION insert_user_event, copy_event_start CASCADE;

CREATE VIEW user_event_sources AS
SELECT e.id AS event_id, related.user_id, related.state, e.host_id, e.starts_at, e.ends_at,
  e.cancelled_at IS NOT NULL AS is_cancelled
FROM events e, LATERAL (
  SELECT e.host_id, 'hosting'
  UNION ALL SELECT user_id, state FROM event_attendees WHERE event_id = e.id AND user_id <> e.host_id
  UNION ALL SELECT to_user_id, CASE state WHEN 'sent' THEN 'invited' ELSE 'invite_answered' END FROM event_invites WHERE event_id = e.id
  UNION ALL SELECT user_id, 'held' FROM holds WHERE subject_id = e.id AND subject_type = 'event'
) related (user_id, state);

CREATE TABLE user_events AS TABLE user_event_sources;
ALTER TABLE user_events
  ADD PRIMARY KEY (event_id, user_id, state),
  ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
-- Each predicate limits its index to the queries on that column. The planner expects one row per
-- golfer, so it would otherwise use either for any lookup by user_id.
CREATE INDEX user_events_list_idx ON user_events (user_id, state, is_cancelled, starts_at, event_id, ends_at) WHERE starts_at IS NOT NULL;
CREATE INDEX user_events_host_idx ON user_events (user_id, host_id, state, is_cancelled, starts_at, ends_at) WHERE host_id IS NOT NULL;
DROP INDEX events_host_idx;
CREATE INDEX events_host_idx ON events (host_id, visibility, ends_at);
COMMENT ON TABLE user_events IS 'An indexed copy of user_event_sources. Triggers maintain it, under the event''s row lock.';

-- The arguments name the changed row's event and user columns.
CREATE FUNCTION refresh_user_events() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(coalesce(NEW, OLD));
  changed_event_id uuid := changed_row ->> TG_ARGV[0];
  changed_user_id uuid := changed_row ->> TG_ARGV[1];
BEGIN
  DELETE FROM user_events WHERE event_id = changed_event_id AND user_id = changed_user_id;
  INSERT INTO user_events SELECT * FROM user_event_sources WHERE event_id = changed_event_id AND user_id = changed_user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER events_inserted AFTER INSERT ON events
  FOR EACH ROW EXECUTE FUNCTION refresh_user_events('id', 'host_id');
CREATE TRIGGER event_attendees_changed AFTER INSERT OR UPDATE OF state OR DELETE ON event_attendees
  FOR EACH ROW EXECUTE FUNCTION refresh_user_events('event_id', 'user_id');
CREATE TRIGGER event_invites_changed AFTER INSERT OR UPDATE OF state OR DELETE ON event_invites
  FOR EACH ROW EXECUTE FUNCTION refresh_user_events('event_id', 'to_user_id');
CREATE TRIGGER event_holds_inserted AFTER INSERT ON holds
  FOR EACH ROW WHEN (NEW.subject_type = 'event') EXECUTE FUNCTION refresh_user_events('subject_id', 'user_id');
CREATE TRIGGER event_holds_deleted AFTER DELETE ON holds
  FOR EACH ROW WHEN (OLD.subject_type = 'event') EXECUTE FUNCTION refresh_user_events('subject_id', 'user_id');

CREATE FUNCTION copy_event_schedule() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE user_events SET starts_at = NEW.starts_at, ends_at = NEW.ends_at, is_cancelled = NEW.cancelled_at IS NOT NULL
  WHERE event_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER events_rescheduled AFTER UPDATE OF starts_at, ends_at, cancelled_at ON events
  FOR EACH ROW WHEN ((NEW.starts_at, NEW.ends_at, NEW.cancelled_at) IS DISTINCT FROM (OLD.starts_at, OLD.ends_at, OLD.cancelled_at))
  EXECUTE FUNCTION copy_event_schedule();

ANALYZE user_events;
