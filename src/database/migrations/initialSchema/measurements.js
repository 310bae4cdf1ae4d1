export const MEASUREMENTS_SCHEMA = `
CREATE TABLE measurementSets (
  id TEXT PRIMARY KEY,
  customerId TEXT NOT NULL REFERENCES customers (id),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX measurementSetsByCustomer ON measurementSets (customerId);

CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  measurementSetId TEXT NOT NULL REFERENCES measurementSets (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('rectangle', 'triangle', 'circle', 'trapezoid', 'direct', 'walk', 'length')),
  unitSystem TEXT NOT NULL CHECK (unitSystem IN ('imperial', 'metric')),
  dimensionA TEXT,
  dimensionB TEXT,
  dimensionC TEXT,
  area TEXT,
  perimeter TEXT,
  plusMinusArea TEXT,
  outline TEXT,
  parentMeasurementId TEXT REFERENCES measurements (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  sortIndex INTEGER NOT NULL
) STRICT;
CREATE INDEX measurementsBySet ON measurements (measurementSetId, sortIndex);
CREATE INDEX measurementsByParent ON measurements (parentMeasurementId) WHERE parentMeasurementId IS NOT NULL;
`;
