import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";

import { playHaptic, showToast } from "../../../components";
import { createMeasurementSchema, toMeasurementFormValues } from "../../../domain/measurement/measurementForm";
import { deleteMeasurement, restoreMeasurements } from "../../../services/measurements/deleteMeasurement";
import { saveMeasurement } from "../../../services/measurements/saveMeasurement";
import { useServiceRunner } from "../../../state/ServiceProvider";
import { formatCount } from "../../../utils/text";
import { useRecoverableForm } from "../../editor/useRecoverableForm";

/** `measurement` is a saved one, or { method, unitSystem } for a new one. */
export function useMeasurementForm(estimateId, measurement) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { form, allowLeaving } = useRecoverableForm({
    defaultValues: toMeasurementFormValues(measurement),
    resolver: (values, ...options) =>
      zodResolver(createMeasurementSchema(values.method, measurement.unitSystem))(values, ...options),
  });
  const params = { estimateId, measurementId: measurement.id };

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values) {
    try {
      await runService(saveMeasurement, { ...params, values: { ...measurement, ...values } });
    } catch (error) {
      if (error.code !== "noNetArea") throw error;
      form.setError("root", { message: error.userMessage });
      return;
    }
    playHaptic("save");
    closeForm();
  }

  async function deleteWithUndo() {
    const measurements = await runService(deleteMeasurement, params);
    const cutOuts = measurements.length > 1 ? ` and ${formatCount(measurements.length - 1, "cut-out")}` : "";
    closeForm();
    showToast({
      message: `${measurement.label}${cutOuts} deleted`,
      onUndo: () => runService(restoreMeasurements, { estimateId, measurements }),
    });
  }

  return { form, submitForm: form.handleSubmit(saveValues), deleteWithUndo };
}
