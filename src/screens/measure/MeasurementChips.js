import { ChipGroup } from "../../components";

export function MeasurementChips({ label = "Areas", measurements, selectedIds, onChange, error }) {
  const options = measurements.map((measurement) => ({ value: measurement.id, label: measurement.label }));
  return <ChipGroup isMultiple label={label} options={options} value={selectedIds} onChange={onChange} error={error} />;
}
