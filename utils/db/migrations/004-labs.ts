// A mirror of the user's labs. `record` is the server's JSON, and the other columns find or order it.
export const LABS = `
CREATE TABLE labs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  record TEXT NOT NULL,
  members TEXT NOT NULL DEFAULT '[]',
  feed_cursor TEXT,
  -- How many of the server's unread items were read here without the server hearing of it yet.
  read_here INTEGER NOT NULL DEFAULT 0
);

-- Each feed has its own cursor, so an image that moves can be in two of them for a moment.
CREATE TABLE lab_images (
  id TEXT NOT NULL,
  lab_id TEXT NOT NULL REFERENCES labs (id) ON DELETE CASCADE,
  posted_at TEXT NOT NULL,
  thumb_path TEXT,
  original_path TEXT,
  record TEXT NOT NULL,
  PRIMARY KEY (id, lab_id)
);
CREATE INDEX lab_images_by_time ON lab_images (lab_id, posted_at, id);

CREATE TRIGGER lab_images_discard_files AFTER DELETE ON lab_images
BEGIN
  INSERT OR IGNORE INTO discarded_files SELECT OLD.thumb_path WHERE OLD.thumb_path IS NOT NULL;
  INSERT OR IGNORE INTO discarded_files SELECT OLD.original_path WHERE OLD.original_path IS NOT NULL;
END;

CREATE TABLE lab_comments (
  id TEXT PRIMARY KEY,
  lab_id TEXT NOT NULL REFERENCES labs (id) ON DELETE CASCADE,
  image_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  record TEXT NOT NULL
);
CREATE INDEX lab_comments_by_image ON lab_comments (lab_id, image_id, created_at, id);

CREATE INDEX images_by_lab ON images (lab_id) WHERE lab_id IS NOT NULL AND deleted_at IS NULL;

CREATE TABLE lab_settings (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  notifications_on INTEGER NOT NULL DEFAULT 1
);
INSERT INTO lab_settings (only_row) VALUES (1);
`;
