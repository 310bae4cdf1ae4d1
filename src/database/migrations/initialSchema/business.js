export const BUSINESS_SCHEMA = `
CREATE TABLE businessProfile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL CHECK (name <> ''),
  logoFileId TEXT REFERENCES files (id),
  address TEXT NOT NULL DEFAULT '',
  phone TEXT NOT NULL DEFAULT '',
  email TEXT NOT NULL DEFAULT '',
  licenseNumber TEXT NOT NULL DEFAULT '',
  insurer TEXT NOT NULL DEFAULT '',
  policyNumber TEXT NOT NULL DEFAULT '',
  taxNumber TEXT NOT NULL DEFAULT '',
  unitSystem TEXT NOT NULL CHECK (unitSystem IN ('imperial', 'metric')),
  currency TEXT NOT NULL CHECK (currency IN ('USD', 'CAD', 'AUD')),
  taxes TEXT NOT NULL CHECK (json_array_length(taxes) <= 2),
  depositPercent TEXT NOT NULL,
  paymentTerms TEXT NOT NULL DEFAULT '',
  warranty TEXT NOT NULL DEFAULT '',
  validDays INTEGER NOT NULL CHECK (validDays > 0),
  sodWastePercent TEXT NOT NULL,
  paverWastePercent TEXT NOT NULL,
  materialDefaults TEXT NOT NULL DEFAULT '{}',
  paymentInstructions TEXT NOT NULL DEFAULT '',
  dueDays INTEGER NOT NULL CHECK (dueDays >= 0),
  invoiceTitle TEXT NOT NULL,
  paperSize TEXT NOT NULL CHECK (paperSize IN ('letter', 'a4')),
  trades TEXT NOT NULL
) STRICT;

CREATE TABLE counters (
  name TEXT PRIMARY KEY,
  nextNumber INTEGER NOT NULL
) STRICT;
INSERT INTO counters VALUES ('quote', 1), ('invoice', 1);

CREATE TRIGGER rejectCounterDecrease BEFORE UPDATE ON counters WHEN NEW.nextNumber < OLD.nextNumber
BEGIN SELECT RAISE(ABORT, 'counters.nextNumber must not decrease'); END;

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE customers (
  -- Never reused, so that Undo can insert a deleted customer again.
  sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (name <> ''),
  phone TEXT NOT NULL DEFAULT '',
  email TEXT NOT NULL DEFAULT '',
  siteAddress TEXT NOT NULL DEFAULT '',
  notes TEXT NOT NULL DEFAULT '',
  isArchived INTEGER NOT NULL DEFAULT 0,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX customersByName ON customers (isArchived, searchText, id);
`;
