export const SYNC = `
CREATE TABLE sync_settings (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  backup_on INTEGER NOT NULL DEFAULT 0,
  last_backup_at TEXT,
  cursor TEXT
);
INSERT INTO sync_settings (only_row) VALUES (1);

-- An op names what to send, and the content is read when it goes. A newer change replaces the op
-- under a new id, so the answer to the old one cannot complete it.
CREATE TABLE pending_ops (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('create', 'update', 'delete', 'upload')),
  entity TEXT NOT NULL CHECK (entity IN ('image', 'label')),
  entity_id TEXT NOT NULL,
  lane TEXT NOT NULL GENERATED ALWAYS AS (iif(kind = 'upload', 'files', 'records')) STORED,
  urgent INTEGER NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  -- Null once the op has failed.
  next_at INTEGER DEFAULT 0,
  error TEXT,
  UNIQUE (entity_id, lane)
);
CREATE INDEX pending_ops_by_turn ON pending_ops (lane, urgent DESC, id, next_at)
  WHERE next_at IS NOT NULL;
CREATE INDEX pending_ops_by_time ON pending_ops (next_at);

-- What the server may hold. A row is written before its first request, whose answer can be lost.
CREATE TABLE server_images (
  id TEXT PRIMARY KEY,
  confirmed INTEGER NOT NULL DEFAULT 0,
  behind INTEGER NOT NULL DEFAULT 1,
  in_lab INTEGER NOT NULL DEFAULT 0,
  has_thumb INTEGER NOT NULL DEFAULT 0,
  deleted INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;
CREATE INDEX server_images_without_thumb ON server_images (id)
  WHERE confirmed AND NOT has_thumb AND NOT deleted;

CREATE TABLE server_labels (
  id TEXT PRIMARY KEY,
  behind INTEGER NOT NULL DEFAULT 1,
  -- The key of each name that it may have there.
  name_keys TEXT NOT NULL DEFAULT '[]'
) WITHOUT ROWID;

CREATE INDEX images_in_labs ON images (id) WHERE lab_id IS NOT NULL;
CREATE INDEX images_without_thumb ON images (seq) WHERE thumb_state IN ('remote', 'undecodable');
`;
