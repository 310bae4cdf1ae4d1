import { getEstimateRecord } from "../../src/services/estimates/getEstimateRecord";
import { createTestContext } from "./createTestContext";
import { createTestEstimate } from "./fixtures";

/** A draft on a new database, with `runEdit(service, params)` and `getRecord()` bound to it. */
export async function createEstimateSubject(lineItems = [{}]) {
  const context = await createTestContext();
  const estimateId = await createTestEstimate(context, { lineItems });
  const runEdit = (service, params) => service(context, { estimateId, ...params });
  const getRecord = () => runEdit(getEstimateRecord);
  const lineItemIds = (await getRecord()).lineItems.map(({ id }) => id);
  return { context, runEdit, getRecord, lineItemIds };
}
