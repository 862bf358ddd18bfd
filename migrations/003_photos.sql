CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE RESTRICT,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_owner_idx ON photos (owner_id);
COMMENT ON COLUMN photos.id IS 'Random and made by the server. It names the files, so their addresses cannot be guessed.';

CREATE TABLE photo_uses (
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  PRIMARY KEY (subject_id, subject_type, photo_id)
);
CREATE INDEX photo_uses_photo_idx ON photo_uses (photo_id);
COMMENT ON COLUMN photo_uses.subject_id IS 'The profile, listing, order, dispute or message that shows the photo.';
