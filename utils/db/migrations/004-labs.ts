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

CREATE TABLE lab_images (
  id TEXT PRIMARY KEY,
  lab_id TEXT NOT NULL REFERENCES labs (id) ON DELETE CASCADE,
  posted_at TEXT NOT NULL,
  thumb_path TEXT,
  original_path TEXT,
  record TEXT NOT NULL
);
CREATE INDEX lab_images_by_time ON lab_images (lab_id, posted_at, id);

CREATE TABLE lab_comments (
  id TEXT PRIMARY KEY,
  lab_id TEXT NOT NULL REFERENCES labs (id) ON DELETE CASCADE,
  image_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  record TEXT NOT NULL
);
CREATE INDEX lab_comments_by_image ON lab_comments (lab_id, image_id, created_at, id);

-- Files still to remove. They are listed in the transaction that drops their image, so that none
-- outlives a crash.
CREATE TABLE lab_litter (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TRIGGER lab_images_leave_litter AFTER DELETE ON lab_images
BEGIN
  INSERT OR IGNORE INTO lab_litter SELECT old.thumb_path WHERE old.thumb_path IS NOT NULL;
  INSERT OR IGNORE INTO lab_litter SELECT old.original_path WHERE old.original_path IS NOT NULL;
END;
`;
