export const ARCHIVE = `
CREATE TABLE labels (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('category', 'tag', 'collection')),
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  description TEXT NOT NULL DEFAULT '',
  stamps TEXT NOT NULL DEFAULT '{}',
  created_at TEXT NOT NULL,
  deleted_at TEXT
);
CREATE UNIQUE INDEX labels_by_name ON labels (kind, name_key) WHERE deleted_at IS NULL;

CREATE TABLE images (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,

  captured_at TEXT NOT NULL,
  captured_ms INTEGER NOT NULL,
  time_source TEXT NOT NULL CHECK (time_source IN ('shutter', 'photo', 'import')),
  sha256 TEXT NOT NULL,
  mime TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,

  original_path TEXT,
  thumb_path TEXT,
  thumb_state TEXT NOT NULL CHECK (thumb_state IN ('due', 'made', 'undecodable', 'remote')),
  sync_state TEXT NOT NULL DEFAULT 'local'
    CHECK (sync_state IN ('local', 'uploading', 'synced', 'failed')),
  remote_key TEXT,

  category_id TEXT REFERENCES labels (id),
  lab_id TEXT,
  magnification INTEGER,
  title TEXT NOT NULL DEFAULT '',
  specimen TEXT NOT NULL DEFAULT '',
  stain TEXT,
  notes_editor_name TEXT,
  stamps TEXT NOT NULL DEFAULT '{}',
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  notes TEXT NOT NULL DEFAULT ''
);
CREATE INDEX images_by_time ON images (captured_ms) WHERE deleted_at IS NULL;
CREATE INDEX images_by_hash ON images (sha256);

CREATE TRIGGER images_facts_are_final
BEFORE UPDATE OF id, captured_at, captured_ms, time_source, sha256, mime, bytes, width, height
ON images
BEGIN
  SELECT RAISE(ABORT, 'The time, hash, size and type of an original cannot be changed.');
END;

CREATE TABLE image_labels (
  image_seq INTEGER NOT NULL REFERENCES images (seq) ON DELETE CASCADE,
  label_id TEXT NOT NULL REFERENCES labels (id),
  linked INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (image_seq, label_id)
) WITHOUT ROWID;
`;
