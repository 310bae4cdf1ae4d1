export const MEDIA_SCHEMA = `
-- A past-work photo belongs to the business; picking it for an estimate copies its row and shares its files.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  estimateId TEXT REFERENCES estimates (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('site', 'sketch', 'pastWork')),
  fileId TEXT NOT NULL REFERENCES files (id),
  thumbnailFileId TEXT NOT NULL REFERENCES files (id),
  caption TEXT NOT NULL DEFAULT '',
  drawing TEXT,
  createdAt TEXT NOT NULL,
  CHECK (estimateId IS NOT NULL OR kind = 'pastWork')
) STRICT;
CREATE INDEX photosByEstimate ON photos (estimateId, createdAt);
CREATE INDEX photosByFile ON photos (fileId);
CREATE INDEX photosByThumbnail ON photos (thumbnailFileId);
`;
