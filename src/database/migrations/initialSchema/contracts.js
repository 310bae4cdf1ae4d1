export const CONTRACTS_SCHEMA = `
CREATE TABLE contracts (
  id TEXT PRIMARY KEY,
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
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX contractsByCustomer ON contracts (customerId);
CREATE INDEX contractsInListOrder ON contracts (isActive, coalesce(endDate, '9999'));

CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  contractId TEXT NOT NULL REFERENCES contracts (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  -- The date that the schedule generated; null for a visit that the owner added.
  scheduledDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('planned', 'done', 'skipped')),
  -- The lines of a per-visit contract at the time that the visit was done.
  lineItems TEXT,
  invoiceId TEXT REFERENCES invoices (id),
  CHECK (invoiceId IS NULL OR status = 'done'),
  UNIQUE (contractId, scheduledDate)
) STRICT;
CREATE INDEX visitsByContract ON visits (contractId, date);
CREATE INDEX visitsByDate ON visits (date);
CREATE INDEX plannedVisitsByDate ON visits (date) WHERE status = 'planned';
CREATE INDEX visitsByInvoice ON visits (invoiceId) WHERE invoiceId IS NOT NULL;
`;
