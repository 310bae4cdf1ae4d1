import { useState } from "react";
import { getPresetDateRange, isAllTime } from "../../domain/reports/dateRange";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatDate } from "../../utils/dates";

export const CUSTOM_PRESET = "custom";

/** Holds the state of a DateRangePicker. `dateRange` is `{ startDate, endDate }`, and `label` describes it. */
export function useDateRangeSelection(initialPreset) {
  const currentDate = useCurrentDate();
  const { currency } = useBusinessProfile();
  const [preset, setPreset] = useState(initialPreset);
  const [customRange, setCustomRange] = useState(null);
  const dateRange = preset === CUSTOM_PRESET ? customRange : getPresetDateRange(preset, currentDate);

  function selectPreset(nextPreset) {
    setCustomRange(isAllTime(dateRange) ? getPresetDateRange("thisYear", currentDate) : dateRange);
    setPreset(nextPreset);
  }

  const label = isAllTime(dateRange)
    ? "All dates"
    : `${formatDate(dateRange.startDate, currency)} to ${formatDate(dateRange.endDate, currency)}`;
  return { preset, dateRange, label, selectPreset, setCustomRange };
}
