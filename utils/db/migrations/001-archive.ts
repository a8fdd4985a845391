const REFUSE_CHANGE =
  "SELECT RAISE(ABORT, 'The time, hash, size and type of an original cannot be changed.')";

/** Unique, so that one value marks a place in the order. Equal keys go newest first. */
const orderBy = (key: string): string => `${key} || char(1) || (20000000000000000 - seq)`;

export const ARCHIVE = `
CREATE TABLE labels (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('category', 'tag', 'collection')),
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  description TEXT NOT NULL,
  stamps TEXT NOT NULL,
  created_at TEXT NOT NULL,
  deleted_at TEXT,
  merged_into TEXT
);
CREATE UNIQUE INDEX labels_by_name ON labels (kind, name_key) WHERE deleted_at IS NULL;

-- seq is the image's place in date order, so every table and index keyed by it is in that order too.
CREATE TABLE images (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,

  captured_at TEXT NOT NULL,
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
  title TEXT NOT NULL,
  title_key TEXT NOT NULL,
  title_order TEXT AS (${orderBy("title_key")}),
  specimen TEXT NOT NULL,
  specimen_key TEXT NOT NULL,
  specimen_order TEXT AS (${orderBy("specimen_key")}),
  stain TEXT,
  notes_editor_name TEXT,
  stamps TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- Set while a deletion can still be undone. A final one drops the row.
  deleted_at TEXT,
  notes TEXT NOT NULL
);
CREATE INDEX images_shown ON images (seq, category_id, magnification, lab_id)
  WHERE deleted_at IS NULL;
CREATE INDEX images_hidden ON images (seq) WHERE deleted_at IS NOT NULL;
CREATE INDEX images_by_title ON images (title_order) WHERE deleted_at IS NULL;
CREATE INDEX images_by_specimen ON images (specimen_order) WHERE deleted_at IS NULL;
CREATE INDEX images_by_category ON images (category_id) WHERE deleted_at IS NULL;
CREATE INDEX images_by_hash ON images (sha256);

CREATE TRIGGER images_facts_are_final
BEFORE UPDATE OF seq, rowid, id, captured_at, time_source, sha256, mime, bytes, width, height
ON images
BEGIN ${REFUSE_CHANGE}; END;

-- REPLACE would swap the row without firing the trigger above.
CREATE TRIGGER images_are_not_replaced
BEFORE INSERT ON images
WHEN EXISTS (SELECT 1 FROM images WHERE id = NEW.id OR seq = NEW.seq)
BEGIN ${REFUSE_CHANGE}; END;

-- Folded title, specimen and notes, apart from the wide rows so that a search reads nothing else.
CREATE TABLE image_text (
  seq INTEGER PRIMARY KEY REFERENCES images (seq) ON DELETE CASCADE,
  words TEXT NOT NULL
);

CREATE TABLE image_signatures (
  seq INTEGER PRIMARY KEY REFERENCES images (seq) ON DELETE CASCADE,
  bits0, bits1, bits2, bits3, bits4, bits5, bits6, bits7,
  bits8, bits9, bits10, bits11, bits12, bits13, bits14, bits15
);

CREATE TABLE image_labels (
  image_seq INTEGER NOT NULL REFERENCES images (seq) ON DELETE CASCADE,
  label_id TEXT NOT NULL REFERENCES labels (id),
  linked INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (image_seq, label_id)
) WITHOUT ROWID;
CREATE INDEX image_labels_by_label ON image_labels (label_id, linked, image_seq);

-- Files of deleted images, listed until they are known to be gone.
CREATE TABLE discarded_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
`;
