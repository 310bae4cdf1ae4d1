export const FILES_SCHEMA = `
CREATE TABLE files (
  id TEXT PRIMARY KEY,
  relativePath TEXT NOT NULL UNIQUE,
  mimeType TEXT NOT NULL,
  byteCount INTEGER NOT NULL CHECK (byteCount >= 0),
  crc32 INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE snapshots (
  id TEXT PRIMARY KEY,
  content TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE snapshotFiles (
  snapshotId TEXT NOT NULL REFERENCES snapshots (id),
  fileId TEXT NOT NULL REFERENCES files (id),
  PRIMARY KEY (snapshotId, fileId)
) STRICT;
CREATE INDEX snapshotFilesByFile ON snapshotFiles (fileId);

CREATE TRIGGER rejectSnapshotUpdate BEFORE UPDATE ON snapshots
BEGIN SELECT RAISE(ABORT, 'snapshots rows are immutable'); END;
CREATE TRIGGER rejectSnapshotDelete BEFORE DELETE ON snapshots
BEGIN SELECT RAISE(ABORT, 'snapshots rows are immutable'); END;
CREATE TRIGGER rejectSnapshotFileDelete BEFORE DELETE ON snapshotFiles
BEGIN SELECT RAISE(ABORT, 'snapshotFiles rows are immutable'); END;
`;
