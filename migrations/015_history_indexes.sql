-- A golfer's lists sort by a start time in another table. These copies put it in their own index,
-- so that a page costs the same however long their history is. Triggers maintain them, under the
-- row lock that every writer holds on the event or session.

CREATE TABLE user_events (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL,
  host_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
COMMENT ON TABLE user_events IS 'Every event that a golfer hosts, was invited to or has taken part in, whatever came of it.';

-- The arguments name the new row's event and user columns.
CREATE FUNCTION insert_user_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_row jsonb := to_jsonb(NEW);
BEGIN
  INSERT INTO user_events (event_id, user_id, host_id, starts_at)
  SELECT id, (new_row ->> TG_ARGV[1])::uuid, host_id, starts_at FROM events WHERE id = (new_row ->> TG_ARGV[0])::uuid
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER events_inserted AFTER INSERT ON events
  FOR EACH ROW EXECUTE FUNCTION insert_user_event('id', 'host_id');
CREATE TRIGGER event_attendees_inserted AFTER INSERT ON event_attendees
  FOR EACH ROW EXECUTE FUNCTION insert_user_event('event_id', 'user_id');
CREATE TRIGGER event_invites_inserted AFTER INSERT ON event_invites
  FOR EACH ROW EXECUTE FUNCTION insert_user_event('event_id', 'to_user_id');
CREATE TRIGGER event_holds_inserted AFTER INSERT ON holds
  FOR EACH ROW WHEN (NEW.subject_type = 'event') EXECUTE FUNCTION insert_user_event('subject_id', 'user_id');

CREATE FUNCTION copy_event_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE user_events SET starts_at = NEW.starts_at WHERE event_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER events_rescheduled AFTER UPDATE OF starts_at ON events
  FOR EACH ROW WHEN (NEW.starts_at <> OLD.starts_at) EXECUTE FUNCTION copy_event_start();

INSERT INTO user_events (event_id, user_id, host_id, starts_at)
SELECT e.id, related.user_id, e.host_id, e.starts_at FROM (
  SELECT id, host_id FROM events
  UNION SELECT event_id, user_id FROM event_attendees
  UNION SELECT event_id, to_user_id FROM event_invites
  UNION SELECT subject_id, user_id FROM holds WHERE subject_type = 'event'
) related (event_id, user_id) JOIN events e ON e.id = related.event_id;

CREATE INDEX user_events_list_idx ON user_events (user_id, starts_at, event_id);
CREATE INDEX user_events_host_idx ON user_events (user_id, host_id);
CREATE INDEX events_host_newest_idx ON events (host_id, created_at, id);
DROP INDEX event_attendees_user_idx, event_invites_user_idx, holds_event_user_idx;

ALTER TABLE bookings ADD COLUMN session_starts_at timestamptz, ADD COLUMN session_instructor_id uuid;

CREATE FUNCTION set_booking_session_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT s.starts_at, o.instructor_id INTO NEW.session_starts_at, NEW.session_instructor_id
  FROM sessions s JOIN offerings o ON o.id = s.offering_id WHERE s.id = NEW.session_id;
  RETURN NEW;
END $$;
CREATE TRIGGER bookings_inserted BEFORE INSERT ON bookings
  FOR EACH ROW EXECUTE FUNCTION set_booking_session_columns();

CREATE FUNCTION copy_session_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bookings SET session_starts_at = NEW.starts_at WHERE session_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER sessions_rescheduled AFTER UPDATE OF starts_at ON sessions
  FOR EACH ROW WHEN (NEW.starts_at <> OLD.starts_at) EXECUTE FUNCTION copy_session_start();

UPDATE bookings b SET session_starts_at = s.starts_at, session_instructor_id = o.instructor_id
FROM sessions s JOIN offerings o ON o.id = s.offering_id WHERE s.id = b.session_id;
ALTER TABLE bookings ALTER session_starts_at SET NOT NULL, ALTER session_instructor_id SET NOT NULL;

CREATE INDEX bookings_list_idx ON bookings (user_id, session_starts_at, id);
CREATE INDEX bookings_instructor_idx ON bookings (user_id, session_instructor_id);
DROP INDEX bookings_user_idx;

CREATE INDEX orders_parties_idx ON orders (buyer_id, seller_id);

ANALYZE user_events, bookings;
