import { addMonthsToMonth, getLastDateOfMonth, toMonth } from "../../utils/dates";

const PRESET_LABELS = {
  thisYear: "This year",
  thisMonth: "This month",
  lastMonth: "Last month",
  lastQuarter: "Last quarter",
  thisFinancialYear: "This financial year",
  lastFinancialYear: "Last financial year",
  last12Months: "Last 12 months",
  lastYear: "Last year",
  allTime: "All time",
};

// The Australian financial year runs from July to June.
const AUSTRALIAN_PRESETS = ["thisFinancialYear", "lastFinancialYear"];

const ALL_TIME = { startDate: "0001-01-01", endDate: "9999-12-31" };

export function listDateRangePresets(currency) {
  return Object.entries(PRESET_LABELS)
    .filter(([value]) => currency === "AUD" || !AUSTRALIAN_PRESETS.includes(value))
    .map(([value, label]) => ({ value, label }));
}

function createMonthRange(firstMonth, monthCount) {
  return {
    startDate: `${firstMonth}-01`,
    endDate: getLastDateOfMonth(addMonthsToMonth(firstMonth, monthCount - 1)),
  };
}

/** Returns `{ startDate, endDate }`, both inclusive. */
export function getPresetDateRange(preset, currentDate) {
  const month = toMonth(currentDate);
  const monthIndex = Number(month.slice(5)) - 1;
  const latestJuly = addMonthsToMonth(month, -((monthIndex + 6) % 12));
  const ranges = {
    thisMonth: createMonthRange(month, 1),
    lastMonth: createMonthRange(addMonthsToMonth(month, -1), 1),
    lastQuarter: createMonthRange(addMonthsToMonth(month, -(monthIndex % 3) - 3), 3),
    thisYear: createMonthRange(addMonthsToMonth(month, -monthIndex), 12),
    thisFinancialYear: createMonthRange(latestJuly, 12),
    lastFinancialYear: createMonthRange(addMonthsToMonth(latestJuly, -12), 12),
    last12Months: createMonthRange(addMonthsToMonth(month, -11), 12),
    lastYear: createMonthRange(addMonthsToMonth(month, -monthIndex - 12), 12),
    allTime: ALL_TIME,
  };
  return ranges[preset];
}

export function isAllTime({ startDate, endDate }) {
  return startDate === ALL_TIME.startDate && endDate === ALL_TIME.endDate;
}
