import { Notice } from "../../components";
import { isPastValidUntil } from "../../domain/estimates/estimateStatus";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { useCurrentDate } from "../../state/useCurrentDate";
import { MeasurementsChangedNotice } from "../measure/MeasurementsChangedNotice";
import { ChangedSinceSentNotice } from "./ChangedSinceSentNotice";
import { LockedNotice } from "./LockedNotice";

/** Says what blocks the next step of an estimate, if anything does. */
export function EstimateNotice({ record, actions }) {
  const currentDate = useCurrentDate();
  if (record.isLocked) return <LockedNotice record={record} />;

  const problem = findReadinessProblem(record);
  if (problem) {
    return (
      <Notice
        tone="amber"
        icon="alert-circle"
        message={`${problem.userMessage} Until then its PDF is marked Draft.`}
        action={{
          title: problem.lineItemId ? "Add the price" : "Add lines",
          onPress: () => actions.openProblem(problem),
        }}
      />
    );
  }
  if (record.estimate.status === "draft" && isPastValidUntil(record.estimate, currentDate)) {
    return (
      <Notice
        tone="amber"
        icon="hourglass"
        message="This draft’s valid-until date has passed. Extend it before you send it."
        action={{ title: "Extend", onPress: actions.extendValidity }}
      />
    );
  }
  return (
    <>
      <MeasurementsChangedNotice record={record} />
      <ChangedSinceSentNotice record={record} />
    </>
  );
}
