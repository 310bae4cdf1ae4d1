import { getPresetDateRange } from "./dateRange";

test.each([
  ["thisMonth", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2027-01-31", "2026-12-01", "2026-12-31"],
  ["lastQuarter", "2027-03-31", "2026-10-01", "2026-12-31"],
  ["lastQuarter", "2027-04-01", "2027-01-01", "2027-03-31"],
  ["thisYear", "2027-05-12", "2027-01-01", "2027-12-31"],
  ["thisFinancialYear", "2027-06-30", "2026-07-01", "2027-06-30"],
  ["thisFinancialYear", "2027-07-01", "2027-07-01", "2028-06-30"],
  ["lastFinancialYear", "2027-10-04", "2026-07-01", "2027-06-30"],
  ["last12Months", "2027-05-12", "2026-06-01", "2027-05-31"],
  ["lastYear", "2027-05-12", "2026-01-01", "2026-12-31"],
])("%s on %s runs from %s to %s", (preset, currentDate, startDate, endDate) => {
  expect(getPresetDateRange(preset, currentDate)).toEqual({ startDate, endDate });
});
