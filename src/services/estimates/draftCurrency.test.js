import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { createAcceptedJob } from "../../../dev/testing/invoiceFixtures";
import { BUSINESS_PROFILE_ID } from "../../database/repositories/businessProfileRepository";
import { businessProfileTable } from "../../database/tables/businessTables";
import { createVariant } from "./copyEstimate";
import { updateDraftCurrency } from "./draftCurrency";
import { getEstimateRecord } from "./getEstimateRecord";

async function getCurrencyAfterChange(context, estimateId) {
  await context.database.runTransaction((handle) =>
    businessProfileTable.update(handle, BUSINESS_PROFILE_ID, { currency: "AUD" }),
  );
  await updateDraftCurrency(context, { previousCurrency: "USD" });
  return (await getEstimateRecord(context, { estimateId })).estimate.currency;
}

test("a draft takes the profile's new currency", async () => {
  const context = await createTestContext();
  expect(await getCurrencyAfterChange(context, await createTestEstimate(context))).toBe("AUD");
});

test("a draft variant of an accepted job keeps the job's currency", async () => {
  const context = await createTestContext();
  const variantId = await createVariant(context, { estimateId: await createAcceptedJob(context, 100_00) });
  expect(await getCurrencyAfterChange(context, variantId)).toBe("USD");
});
