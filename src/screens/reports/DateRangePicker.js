import { ChipGroup, DateField, Stack } from "../../components";
import { listDateRangePresets } from "../../domain/reports/dateRange";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { CUSTOM_PRESET } from "./useDateRangeSelection";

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
