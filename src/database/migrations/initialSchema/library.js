export const LIBRARY_SCHEMA = `
CREATE TABLE libraryItems (
  id TEXT PRIMARY KEY,
  section TEXT NOT NULL,
  trade TEXT NOT NULL DEFAULT '',
  name TEXT NOT NULL CHECK (name <> ''),
  pricingMode TEXT NOT NULL CHECK (pricingMode IN ('unit', 'hour', 'potSize')),
  unit TEXT NOT NULL,
  potSize TEXT,
  priceCents INTEGER CHECK (priceCents >= 0),
  costCents INTEGER CHECK (costCents >= 0),
  costClass TEXT NOT NULL CHECK (costClass IN ('materials', 'labor')),
  material TEXT,
  previousPriceCents INTEGER,
  searchText TEXT NOT NULL
) STRICT;
`;
