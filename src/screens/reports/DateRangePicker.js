import { useState } from "react";

import { ChipGroup, DateField, Stack } from "../../components";
import { getPresetDateRange, isAllTime, listDateRangePresets } from "../../domain/reports/dateRange";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatDate } from "../../utils/dates";

const CUSTOM_PRESET = "custom";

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

export function DateRangePicker({ selection }) {
  const { preset, dateRange, selectPreset, setCustomRange } = selection;
  const { startDate, endDate } = dateRange;
  const { currency } = useBusinessProfile();
  // Moving one end past the other takes the other with it, so the range is never inverted.
  const changeStartDate = (date) => setCustomRange({ startDate: date, endDate: date > endDate ? date : endDate });
  const changeEndDate = (date) => setCustomRange({ startDate: date < startDate ? date : startDate, endDate: date });

  return (
    <Stack>
      <ChipGroup
        label="Dates"
        isLabelHidden
        isScrollable
        options={[...listDateRangePresets(currency), { value: CUSTOM_PRESET, label: "Custom" }]}
        value={preset}
        onChange={selectPreset}
      />
      {preset === CUSTOM_PRESET && (
        <>
          <DateField label="From" value={startDate} onChange={changeStartDate} />
          <DateField label="To" value={endDate} onChange={changeEndDate} />
        </>
      )}
    </Stack>
  );
}
