import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { Button, FormNumberField, FormTextField, IconButton, Notice, Screen } from "../../../components";
import { formatArea, WALK_DISCLAIMER } from "../../../domain/measurement/describeMeasurement";
import { createDefaultLabel } from "../../../domain/measurement/measurementRecord";
import { hasArea, listCutOutParents } from "../../../domain/measurement/measurementTotals";
import { hasTypedPerimeter } from "../../../domain/measurement/shapes";
import { UNITS } from "../../../domain/units";
import { getMeasurementColors } from "../../../theme";
import { EstimateRecordScreen } from "../../editor/EstimateRecordScreen";
import { CutOutFields } from "./CutOutFields";
import { DimensionFields } from "./DimensionFields";
import { MethodSelector } from "./MethodSelector";
import { ShapePreview } from "./ShapePreview";
import { useMeasurementForm } from "./useMeasurementForm";

function SaveBar({ form, title, onPress }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {errors.root ? <Notice tone="red" icon="alert-circle" message={errors.root.message} /> : null}
      <Button title={title} onPress={onPress} />
    </>
  );
}

function MeasurementForm({ record, params }) {
  // The form keeps the record it opened with, so that it does not change while it closes after a save or delete.
  const [{ estimate, measurements }] = useState(record);
  const index = measurements.findIndex(({ id }) => id === params.measurementId);
  const isSaved = index >= 0;
  const measurement = measurements[index] ?? { method: params.method ?? "rectangle", unitSystem: estimate.unitSystem };
  const { unitSystem } = measurement;

  const { form, submitForm, deleteWithUndo } = useMeasurementForm(estimate.id, measurement);
  const method = useWatch({ control: form.control, name: "method" });
  const noun = hasArea({ method }) ? "area" : "length";
  const parents = hasArea({ method }) ? listCutOutParents(measurement.id, measurements) : [];
  const palette = getMeasurementColors(isSaved ? index : measurements.length);

  return (
    <Screen
      header="close"
      title={`${isSaved ? "Edit" : "Add"} ${noun}`}
      headerRight={
        isSaved && <IconButton icon="trash-outline" color="red" label={`Delete ${noun}`} onPress={deleteWithUndo} />
      }
      bottomBar={<SaveBar form={form} title={`Save ${noun}`} onPress={submitForm} />}
    >
      <MethodSelector form={form} method={method} isSaved={isSaved} />
      <ShapePreview form={form} savedMeasurement={measurement} unitSystem={unitSystem} palette={palette} />
      {method === "walk" ? (
        <Notice
          icon="walk"
          title={`Walked, ± ${formatArea(measurement.plusMinusArea, unitSystem)}`}
          message={WALK_DISCLAIMER}
        />
      ) : (
        <DimensionFields key={method} form={form} method={method} unitSystem={unitSystem} autoFocus={!isSaved} />
      )}
      <FormTextField
        form={form}
        name="label"
        label="Name"
        placeholder={measurement.label ?? createDefaultLabel(method, measurements)}
      />
      {hasTypedPerimeter(method) ? (
        <FormNumberField
          form={form}
          name="perimeter"
          label="Distance around (optional)"
          hint="Used for edging"
          unit={UNITS[unitSystem].length}
          hasFeetAndInchKeys={unitSystem === "imperial"}
        />
      ) : null}
      {parents.length > 0 ? <CutOutFields form={form} parents={parents} /> : null}
    </Screen>
  );
}

export function MeasurementFormScreen({ route }) {
  return (
    <EstimateRecordScreen header="close">
      {(record) => <MeasurementForm record={record} params={route.params} />}
    </EstimateRecordScreen>
  );
}
