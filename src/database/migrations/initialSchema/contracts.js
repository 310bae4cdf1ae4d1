export const CONTRACTS_SCHEMA = `
CREATE TABLE contracts (
  sequenceNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  customerId TEXT NOT NULL REFERENCES customers (id),
  -- The job from whose accepted estimate the contract was started, if any.
  measurementSetId TEXT REFERENCES measurementSets (id),
  title TEXT NOT NULL CHECK (title <> ''),
  billing TEXT NOT NULL CHECK (billing IN ('perVisit', 'monthly')),
  lineItems TEXT NOT NULL,
  amountCents INTEGER NOT NULL CHECK (amountCents >= 0),
  currency TEXT NOT NULL CHECK (currency IN ('USD', 'CAD', 'AUD')),
  taxes TEXT NOT NULL CHECK (json_array_length(taxes) <= 2),
  schedule TEXT NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT CHECK (endDate >= startDate),
  isActive INTEGER NOT NULL,
  lastBilledMonth TEXT NOT NULL,
  -- Months in which the contract was switched off. They are billed only on request.
  pausedMonths TEXT NOT NULL DEFAULT '[]',
  -- Months that the owner chose not to bill.
  waivedMonths TEXT NOT NULL DEFAULT '[]',
  -- The schedule has generated visits through this date.
  scheduledThroughDate TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  -- The customer's searchText, which the trigger below keeps current.
  searchText TEXT NOT NULL,
  -- Active contracts first, then the latest endDate, then the customer's name.
  sortKey TEXT GENERATED ALWAYS AS (
    format('%d %08d %s', NOT isActive, 99991231 - replace(coalesce(endDate, '9999-12-31'), '-', ''), searchText)
  ) STORED
) STRICT;
CREATE INDEX contractsByCustomer ON contracts (customerId);
CREATE INDEX contractsInListOrder ON contracts (sortKey);

CREATE TRIGGER updateContractSearchText AFTER UPDATE OF searchText ON customers
BEGIN UPDATE contracts SET searchText = NEW.searchText WHERE customerId = NEW.id; END;

CREATE TABLE visits (
  -- "<contractId>/<scheduledDate>" for a generated visit, so that the schedule cannot generate it twice.
  id TEXT PRIMARY KEY,
  contractId TEXT NOT NULL REFERENCES contracts (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  -- The date that the schedule generated; null for a visit that the owner added.
  scheduledDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('planned', 'done', 'skipped')),
  -- The lines of a per-visit contract at the time that the visit was done.
  lineItems TEXT,
  invoiceId TEXT REFERENCES invoices (id),
  CHECK (invoiceId IS NULL OR status = 'done')
) STRICT;
CREATE INDEX visitsByContract ON visits (contractId, date);
CREATE INDEX visitsByDate ON visits (date);
CREATE INDEX plannedVisitsByDate ON visits (date) WHERE status = 'planned';
CREATE INDEX neverInvoicedVisitsByContract ON visits (contractId, date) WHERE lineItems IS NOT NULL AND invoiceId IS NULL;
`;
