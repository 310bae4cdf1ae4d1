// A job's payments reference the job, so they count before its invoice exists and toward a reissued one.
// A contract's payments reference their invoice. invoices.receivedCents is the net sum of those that apply.
export const INVOICES_SCHEMA = `
CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  invoiceNumber INTEGER NOT NULL UNIQUE,
  customerId TEXT NOT NULL REFERENCES customers (id),
  measurementSetId TEXT REFERENCES measurementSets (id),
  estimateId TEXT REFERENCES estimates (id),
  contractId TEXT REFERENCES contracts (id),
  periodMonth TEXT,
  isAutomatic INTEGER NOT NULL DEFAULT 0,
  title TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'paid', 'void')),
  currency TEXT NOT NULL,
  taxAmounts TEXT NOT NULL,
  totalCents INTEGER NOT NULL CHECK (totalCents >= 0),
  receivedCents INTEGER NOT NULL DEFAULT 0 CHECK (receivedCents >= 0),
  issueDate TEXT NOT NULL,
  dueDate TEXT NOT NULL,
  sentDate TEXT,
  snapshotId TEXT NOT NULL REFERENCES snapshots (id),
  -- The normalized invoice number, quote number and title.
  searchText TEXT NOT NULL,
  CHECK ((estimateId IS NULL) <> (contractId IS NULL)),
  CHECK ((estimateId IS NULL) = (measurementSetId IS NULL)),
  CHECK (NOT isAutomatic OR (contractId IS NOT NULL AND periodMonth IS NOT NULL)),
  CHECK (status = 'void' OR (status = 'paid') = (receivedCents >= totalCents))
) STRICT;
CREATE UNIQUE INDEX currentInvoiceByJob ON invoices (measurementSetId) WHERE status <> 'void';
CREATE UNIQUE INDEX automaticInvoiceByMonth ON invoices (contractId, periodMonth)
  WHERE isAutomatic AND status <> 'void';
CREATE INDEX invoicesByStatus ON invoices (status, invoiceNumber);
CREATE INDEX unsentInvoicesByNumber ON invoices (status, sentDate, invoiceNumber) WHERE sentDate IS NULL;
CREATE INDEX invoicesByCustomer ON invoices (customerId, invoiceNumber);
CREATE INDEX invoicesByContract ON invoices (contractId, invoiceNumber, periodMonth);
CREATE INDEX invoicesByEstimate ON invoices (estimateId) WHERE estimateId IS NOT NULL;
CREATE INDEX invoicesByIssueDate ON invoices (currency, issueDate, status, totalCents);

CREATE TRIGGER rejectInvoiceTermsUpdate
BEFORE UPDATE OF invoiceNumber, currency, totalCents, snapshotId ON invoices
BEGIN SELECT RAISE(ABORT, 'invoiceNumber, currency, totalCents and snapshotId are immutable'); END;

CREATE TRIGGER rejectVoidInvoiceReopen BEFORE UPDATE OF status ON invoices
WHEN OLD.status = 'void' AND NEW.status <> 'void'
BEGIN SELECT RAISE(ABORT, 'status of a void invoice is immutable'); END;

CREATE TRIGGER rejectInvoiceDelete BEFORE DELETE ON invoices
BEGIN SELECT RAISE(ABORT, 'invoices cannot be deleted; set status to void'); END;

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  measurementSetId TEXT REFERENCES measurementSets (id),
  invoiceId TEXT REFERENCES invoices (id),
  kind TEXT NOT NULL CHECK (kind IN ('deposit', 'payment', 'refund')),
  amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 10000000000),
  currency TEXT NOT NULL,
  date TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('cash', 'check', 'card', 'transfer', 'other')),
  note TEXT NOT NULL DEFAULT '',
  CHECK ((measurementSetId IS NULL) <> (invoiceId IS NULL))
) STRICT;
CREATE INDEX paymentsByJob ON payments (measurementSetId);
CREATE INDEX paymentsByInvoice ON payments (invoiceId);
CREATE INDEX paymentsByDate ON payments (currency, date, kind, amountCents);

CREATE TRIGGER rejectPaymentCurrencyMismatch BEFORE INSERT ON payments
WHEN EXISTS (SELECT 1 FROM payments WHERE measurementSetId = NEW.measurementSetId AND currency <> NEW.currency)
  OR EXISTS (SELECT 1 FROM invoices WHERE id = NEW.invoiceId AND currency <> NEW.currency)
BEGIN SELECT RAISE(ABORT, 'currency of a payment must match its job or invoice'); END;
`;
