CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE RESTRICT,
  created_at timestamptz NOT NULL,
  maybe_unused boolean NOT NULL DEFAULT true,
  idle_since timestamptz
);
CREATE INDEX photos_owner_idx ON photos (owner_id);
CREATE INDEX photos_maybe_unused_idx ON photos (idle_since) WHERE maybe_unused;
COMMENT ON COLUMN photos.id IS 'Random and made by the server. It names the files, so their addresses cannot be guessed.';
COMMENT ON COLUMN photos.maybe_unused IS 'New, or taken off something since the sweep last found it shown. The sweep reads only these.';
COMMENT ON COLUMN photos.idle_since IS 'The upload, or the first sweep after the photo was last taken off something.';

CREATE TABLE photo_requests (
  owner_id uuid NOT NULL,
  client_id uuid NOT NULL,
  photo_id uuid NOT NULL UNIQUE REFERENCES photos ON DELETE CASCADE,
  PRIMARY KEY (owner_id, client_id)
);
COMMENT ON TABLE photo_requests IS 'Maps a client-made id to its first complete upload. That id could be guessable, so it never names the files.';

CREATE TABLE photo_uses (
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  PRIMARY KEY (subject_id, subject_type, photo_id)
);
CREATE INDEX photo_uses_photo_idx ON photo_uses (photo_id);
COMMENT ON COLUMN photo_uses.subject_id IS 'The profile, listing, order, dispute or message that shows the photo.';

-- A trigger, so that no way of dropping a use can leave a photo stored for ever.
CREATE FUNCTION flag_photo_maybe_unused() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photos SET maybe_unused = true, idle_since = NULL WHERE id = OLD.photo_id;
  RETURN NULL;
END $$;
CREATE TRIGGER photo_uses_dropped AFTER DELETE ON photo_uses
  FOR EACH ROW EXECUTE FUNCTION flag_photo_maybe_unused();
