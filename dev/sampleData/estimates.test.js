import { ESTIMATE_STATUS_LABELS } from "../../src/domain/estimates/estimateStatus";
import { listEstimates } from "../../src/services/estimates/listEstimates";
import { createTestContext } from "../testing/createTestContext";
import { addSampleBusiness } from "./business";
import { addSampleEstimates } from "./estimates";

let context;

beforeAll(async () => {
  context = await createTestContext({ profile: null });
  await addSampleBusiness(context);
  await addSampleEstimates(context, {});
});

test.each(Object.keys(ESTIMATE_STATUS_LABELS))("the sample season has an estimate with status %s", async (status) => {
  expect(await listEstimates(context, { status, limit: 1 })).toHaveLength(1);
});
