import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";

import { Notice } from "../../components";
import {
  formatMeasuredLength,
  getSelectionName,
  isLengthBased,
  listUsableMeasurements,
} from "../../domain/materials/calculatorForm";
import { MeasurementChips } from "../measure/MeasurementChips";

export function MeasurementSelector({ form, material, record }) {
  const navigation = useNavigation();
  const selectionName = getSelectionName(material);
  const { field, fieldState } = useController({ control: form.control, name: `${selectionName}.measurementIds` });
  const measurements = listUsableMeasurements(material, record.measurements);

  function selectMeasurements(measurementIds) {
    field.onChange(measurementIds);
    form.setValue(`${selectionName}.length`, formatMeasuredLength(measurementIds, record));
    form.clearErrors(`${selectionName}.length`);
  }

  if (measurements.length > 0) {
    return (
      <MeasurementChips
        label={isLengthBased(material) ? "Edges and lengths" : "Areas"}
        measurements={measurements}
        selectedIds={field.value}
        onChange={selectMeasurements}
        error={fieldState.error?.message}
      />
    );
  }
  if (isLengthBased(material)) return null;

  const openForm = () => navigation.replace("MeasurementForm", { estimateId: record.estimate.id, method: "rectangle" });
  return (
    <Notice
      tone={fieldState.error ? "red" : "blue"}
      icon="shapes-outline"
      message="This material needs an area, and the job has none yet."
      action={{ title: "Add an area", onPress: openForm }}
    />
  );
}
