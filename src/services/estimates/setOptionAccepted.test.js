import { createTestContext } from "../../../dev/testing/createTestContext";
import { getTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestEstimate } from "../../../dev/testing/fixtures";
import { saveExtraFee } from "../editor/extraFees";
import { acceptEstimate } from "./acceptEstimate";
import { addLineItems } from "./addLineItems";
import { createVariant } from "./copyEstimate";
import { getEstimateRecord } from "./getEstimateRecord";
import { setOptionAccepted } from "./setOptionAccepted";

let context;
let originalId;

const addOption = (estimateId, optionGroupName) =>
  addLineItems(context, { estimateId, lineItems: [buildLineItem({ unitPriceCents: 5000_00 })], optionGroupName });
const getTotalCents = async (estimateId) => (await getTestEstimate(context, estimateId)).totalCents;

async function untickLastOption(estimateId) {
  const { optionGroups } = await getEstimateRecord(context, { estimateId });
  await setOptionAccepted(context, {
    estimateId,
    optionGroupId: optionGroups.at(-1).id,
    isAccepted: false,
    includesVariants: true,
  });
}

beforeEach(async () => {
  context = await createTestContext();
  originalId = await createTestEstimate(context);
  await addOption(originalId, "Patio");
});

test("unticks the option in every open variant", async () => {
  const variantId = await createVariant(context, { estimateId: originalId });
  await untickLastOption(variantId);
  expect([await getTotalCents(originalId), await getTotalCents(variantId)]).toEqual([100_00, 100_00]);
});

test("leaves an option of another name ticked", async () => {
  const variantId = await createVariant(context, { estimateId: originalId });
  await addOption(variantId, "Fire pit");
  await untickLastOption(variantId);
  expect(await getTotalCents(originalId)).toBe(5100_00);
});

test("leaves an accepted variant unchanged", async () => {
  await acceptEstimate(context, { estimateId: originalId, acceptanceNote: "Said yes by phone" });
  await untickLastOption(await createVariant(context, { estimateId: originalId }));
  expect(await getTotalCents(originalId)).toBe(5100_00);
});

test("unticks a lone optional fee in every open variant", async () => {
  const option = { id: null, name: "", isAccepted: true };
  await saveExtraFee(context, { estimateId: originalId, fields: { kind: "dump", amountCents: 75_00 }, option });
  await untickLastOption(await createVariant(context, { estimateId: originalId }));

  expect(await getTotalCents(originalId)).toBe(5100_00);
});
