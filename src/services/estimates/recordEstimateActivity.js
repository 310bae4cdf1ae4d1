import { estimatesTable } from "../../database/tables";
import { getTimestamp } from "../clock";

/** Records a share or a presentation, which postpones the quiet reminder. */
export async function recordEstimateActivity(context, { estimateId }) {
  await context.database.runTransaction((handle) =>
    estimatesTable.update(handle, estimateId, { lastActivityAt: getTimestamp(context) }),
  );
}
