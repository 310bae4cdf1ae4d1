import { useNavigation } from "@react-navigation/native";

import { Notice } from "../../components";
import { hasLineWithBasis } from "../../domain/jobTemplates/templateLines";
import { hasArea } from "../../domain/measurement/measurementTotals";
import { MeasurementChips } from "../measure/MeasurementChips";

const BASIS_DETAILS = {
  area: { label: "Areas", noun: "an area", method: "rectangle" },
  length: { label: "Lengths, or the edges of areas", noun: "a length", method: "length" },
};

/** Chooses what a template's quantities come from, and offers to measure it when the job has nothing of that kind. */
export function MeasurementChoice({ lines, record: { estimate, measurements }, selectedIds, onChange }) {
  const navigation = useNavigation();
  const basis = Object.keys(BASIS_DETAILS).find((name) => hasLineWithBasis(lines, name));
  if (!basis) return null;

  const { label, noun, method } = BASIS_DETAILS[basis];
  const isMeasured = selectedIds.length > 0 || measurements.some((item) => hasArea(item) === (basis === "area"));
  const openForm = () => navigation.navigate("MeasurementForm", { estimateId: estimate.id, method });
  return (
    <>
      {isMeasured ? null : (
        <Notice
          icon="resize"
          message={`This template works out its quantities from ${noun}.`}
          action={{ title: `Add ${noun}`, onPress: openForm }}
        />
      )}
      {measurements.length > 0 ? (
        <MeasurementChips label={label} measurements={measurements} selectedIds={selectedIds} onChange={onChange} />
      ) : null}
    </>
  );
}
