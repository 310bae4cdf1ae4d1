/**
 * Returns the statements that rewrite the `jobValues` of one job. Under each status, a job counts once, with its first
 * variant. A replaced estimate does not count, nor does a declined or expired variant of a job that was won.
 */
function buildJobRefresh(measurementSetId) {
  // With min(), SQLite takes the other columns of a group from the row that holds the minimum.
  return `
  DELETE FROM jobValues WHERE measurementSetId = ${measurementSetId};
  INSERT INTO jobValues
  SELECT measurementSetId, status, min(quoteNumber), currency, totalCents FROM estimates
  WHERE measurementSetId = ${measurementSetId} AND replacedByEstimateId IS NULL AND declineReason IS NOT 'otherVariant'
    AND NOT (status IN ('declined', 'expired') AND EXISTS (
      SELECT 1 FROM estimates
      WHERE measurementSetId = ${measurementSetId} AND status = 'accepted' AND replacedByEstimateId IS NULL))
  GROUP BY status;`;
}

// Triggers derive jobValues from estimates, and statusTotals from jobValues, so that a list need not sum every season.
export const STATUS_TOTALS_SCHEMA = `
CREATE TABLE jobValues (
  measurementSetId TEXT NOT NULL,
  status TEXT NOT NULL,
  quoteNumber INTEGER NOT NULL,
  currency TEXT NOT NULL,
  totalCents INTEGER NOT NULL,
  PRIMARY KEY (measurementSetId, status)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER refreshJobOnEstimateInsert AFTER INSERT ON estimates
BEGIN ${buildJobRefresh("NEW.measurementSetId")} END;
CREATE TRIGGER refreshJobOnEstimateUpdate
AFTER UPDATE OF status, declineReason, replacedByEstimateId, currency, totalCents ON estimates
BEGIN ${buildJobRefresh("NEW.measurementSetId")} END;
CREATE TRIGGER refreshJobOnEstimateDelete AFTER DELETE ON estimates
BEGIN ${buildJobRefresh("OLD.measurementSetId")} END;

CREATE TABLE statusTotals (
  status TEXT NOT NULL,
  currency TEXT NOT NULL,
  jobCount INTEGER NOT NULL,
  totalCents INTEGER NOT NULL,
  PRIMARY KEY (status, currency)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER addJobValue AFTER INSERT ON jobValues
BEGIN
  INSERT INTO statusTotals VALUES (NEW.status, NEW.currency, 1, NEW.totalCents)
  ON CONFLICT DO UPDATE SET jobCount = jobCount + 1, totalCents = totalCents + NEW.totalCents;
END;
CREATE TRIGGER subtractJobValue AFTER DELETE ON jobValues
BEGIN
  UPDATE statusTotals SET jobCount = jobCount - 1, totalCents = totalCents - OLD.totalCents
  WHERE status = OLD.status AND currency = OLD.currency;
END;
`;
