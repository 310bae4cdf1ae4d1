import { Notice } from "../../components";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { MeasurementsChangedNotice } from "../measure/MeasurementsChangedNotice";
import { LockedNotice } from "./LockedNotice";

/** Says what stands between an estimate and its next step, if anything does. */
export function EstimateNotice({ record, onOpenProblem }) {
  if (record.isLocked) return <LockedNotice record={record} />;
  const problem = findReadinessProblem(record);
  if (!problem) return <MeasurementsChangedNotice record={record} />;
  return (
    <Notice
      tone="amber"
      icon="alert-circle"
      message={`${problem.userMessage} Until then its PDF is marked Draft.`}
      action={{ title: problem.lineItemId ? "Add the price" : "Add lines", onPress: () => onOpenProblem(problem) }}
    />
  );
}
