export const ESTIMATES_SCHEMA = `
CREATE TABLE estimates (
  id TEXT PRIMARY KEY,
  quoteNumber INTEGER NOT NULL UNIQUE,
  customerId TEXT NOT NULL REFERENCES customers (id),
  measurementSetId TEXT NOT NULL REFERENCES measurementSets (id),
  parentEstimateId TEXT REFERENCES estimates (id) ON DELETE SET NULL,
  variantLabel TEXT NOT NULL DEFAULT '',
  title TEXT NOT NULL DEFAULT '',
  -- The normalized title.
  searchText TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'expired')),
  declineReason TEXT CHECK (declineReason IN ('customer', 'otherVariant', 'cancelled')),
  replacedByEstimateId TEXT REFERENCES estimates (id),
  unitSystem TEXT NOT NULL CHECK (unitSystem IN ('imperial', 'metric')),
  currency TEXT NOT NULL CHECK (currency IN ('USD', 'CAD', 'AUD')),
  taxes TEXT NOT NULL CHECK (json_array_length(taxes) <= 2),
  discount TEXT NOT NULL,
  discountOptionGroupId TEXT,
  fuel TEXT NOT NULL,
  deposit TEXT NOT NULL,
  scopeText TEXT NOT NULL DEFAULT '',
  isScopeEdited INTEGER NOT NULL DEFAULT 0,
  paymentTerms TEXT NOT NULL,
  warranty TEXT NOT NULL,
  priceDetail TEXT NOT NULL DEFAULT 'itemized' CHECK (priceDetail IN ('itemized', 'sections', 'single')),
  issueDate TEXT NOT NULL,
  validUntil TEXT NOT NULL,
  sentAt TEXT,
  sentTotalCents INTEGER,
  acceptedAt TEXT,
  decidedDate TEXT,
  signerName TEXT,
  acceptanceNote TEXT,
  signatureFileId TEXT REFERENCES files (id),
  snapshotId TEXT REFERENCES snapshots (id),
  subtotalCents INTEGER NOT NULL DEFAULT 0,
  taxCents INTEGER NOT NULL DEFAULT 0,
  totalCents INTEGER NOT NULL DEFAULT 0 CHECK (totalCents >= 0),
  lastActivityAt TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  CHECK (status <> 'accepted' OR snapshotId IS NOT NULL)
) STRICT;
CREATE INDEX estimatesByStatus ON estimates (status, quoteNumber, measurementSetId);
CREATE INDEX estimatesByStatusAndJob ON estimates (status, measurementSetId, quoteNumber);
CREATE INDEX estimatesForReports
  ON estimates (measurementSetId, status, replacedByEstimateId, decidedDate, currency, totalCents, id);
CREATE INDEX estimatesByCustomer ON estimates (customerId, quoteNumber);
CREATE INDEX estimatesByJob ON estimates (measurementSetId, quoteNumber);
CREATE INDEX estimatesByParent ON estimates (parentEstimateId) WHERE parentEstimateId IS NOT NULL;
CREATE INDEX estimatesBySignature ON estimates (signatureFileId) WHERE signatureFileId IS NOT NULL;
CREATE UNIQUE INDEX currentAcceptedEstimateByJob ON estimates (measurementSetId)
  WHERE status = 'accepted' AND replacedByEstimateId IS NULL;

CREATE TRIGGER rejectAcceptedEstimateUpdate
BEFORE UPDATE OF snapshotId, signatureFileId, signerName, acceptanceNote, acceptedAt, quoteNumber, variantLabel, title,
  unitSystem, currency, taxes, discount, discountOptionGroupId, fuel, deposit, scopeText, paymentTerms, warranty,
  priceDetail, issueDate, validUntil, subtotalCents, taxCents, totalCents ON estimates
WHEN OLD.snapshotId IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'an estimate with a snapshotId is immutable'); END;
CREATE TRIGGER rejectAcceptedEstimateDelete BEFORE DELETE ON estimates WHEN OLD.snapshotId IS NOT NULL
BEGIN SELECT RAISE(ABORT, 'an estimate with a snapshotId is immutable'); END;

CREATE TABLE optionGroups (
  id TEXT PRIMARY KEY,
  estimateId TEXT NOT NULL REFERENCES estimates (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  isAccepted INTEGER NOT NULL,
  sortIndex INTEGER NOT NULL
) STRICT;
CREATE INDEX optionGroupsByEstimate ON optionGroups (estimateId, sortIndex);

CREATE TABLE lineItems (
  id TEXT PRIMARY KEY,
  estimateId TEXT NOT NULL REFERENCES estimates (id) ON DELETE CASCADE,
  section TEXT NOT NULL
    CHECK (section IN ('bedPreparation', 'planting', 'hardscape', 'lawn', 'irrigation', 'maintenance', 'cleanup')),
  -- Not a foreign key: a line outlives the library row that it was copied from.
  libraryItemId TEXT,
  description TEXT NOT NULL CHECK (description <> ''),
  pricingMode TEXT NOT NULL CHECK (pricingMode IN ('unit', 'hour', 'potSize')),
  unit TEXT NOT NULL,
  potSize TEXT,
  quantity TEXT NOT NULL,
  unitPriceCents INTEGER CHECK (unitPriceCents >= 0),
  unitCostCents INTEGER CHECK (unitCostCents >= 0),
  costClass TEXT NOT NULL CHECK (costClass IN ('materials', 'labor')),
  isTaxExempt INTEGER NOT NULL,
  optionGroupId TEXT REFERENCES optionGroups (id) ON DELETE SET NULL,
  sortIndex INTEGER NOT NULL,
  quantityRule TEXT,
  formulaNote TEXT
) STRICT;
CREATE INDEX lineItemsByEstimate ON lineItems (estimateId, sortIndex);
CREATE INDEX lineItemsByOptionGroup ON lineItems (optionGroupId) WHERE optionGroupId IS NOT NULL;

CREATE TABLE extraFees (
  id TEXT PRIMARY KEY,
  estimateId TEXT NOT NULL REFERENCES estimates (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('dump', 'delivery', 'rental', 'permit')),
  description TEXT NOT NULL DEFAULT '',
  amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 0 AND 10000000000),
  optionGroupId TEXT REFERENCES optionGroups (id) ON DELETE SET NULL,
  sortIndex INTEGER NOT NULL
) STRICT;
CREATE INDEX extraFeesByEstimate ON extraFees (estimateId, sortIndex);
CREATE INDEX extraFeesByOptionGroup ON extraFees (optionGroupId) WHERE optionGroupId IS NOT NULL;
`;
