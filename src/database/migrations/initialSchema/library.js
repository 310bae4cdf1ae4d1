export const LIBRARY_SCHEMA = `
CREATE TABLE libraryItems (
  sequenceNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  section TEXT NOT NULL,
  trade TEXT,
  name TEXT NOT NULL CHECK (name <> ''),
  pricingMode TEXT NOT NULL CHECK (pricingMode IN ('unit', 'hour', 'potSize')),
  unit TEXT NOT NULL,
  potSize TEXT,
  priceCents INTEGER CHECK (priceCents >= 0),
  costCents INTEGER CHECK (costCents >= 0),
  costClass TEXT NOT NULL CHECK (costClass IN ('materials', 'labor')),
  material TEXT,
  previousPriceCents INTEGER,
  searchText TEXT NOT NULL,
  sortKey TEXT NOT NULL
) STRICT;
CREATE INDEX libraryItemsInOrder ON libraryItems (sortKey, id, searchText);
CREATE INDEX libraryItemsBySection ON libraryItems (section, sortKey, id, searchText);
CREATE INDEX unpricedLibraryItems ON libraryItems (sortKey, id, searchText, section)
  WHERE priceCents IS NULL;
CREATE INDEX adjustedLibraryItems ON libraryItems (previousPriceCents) WHERE previousPriceCents IS NOT NULL;
CREATE INDEX libraryItemsByMaterial ON libraryItems (material, unit) WHERE material IS NOT NULL;

-- id is the trade, and unitSystem the one it was last seeded in.
CREATE TABLE seededTrades (
  id TEXT PRIMARY KEY,
  unitSystem TEXT NOT NULL CHECK (unitSystem IN ('imperial', 'metric'))
) STRICT;

CREATE TABLE jobTemplates (
  id TEXT PRIMARY KEY,
  seedKey TEXT,
  name TEXT NOT NULL CHECK (name <> ''),
  unitSystem TEXT NOT NULL CHECK (unitSystem IN ('imperial', 'metric')),
  lines TEXT NOT NULL,
  sortIndex INTEGER NOT NULL
) STRICT;
`;
