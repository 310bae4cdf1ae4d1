import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, getTestEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import {
  buildLineItem,
  buildTax,
  createTestCustomer,
  createTestEstimate,
  updateTestProfile,
} from "../../../dev/testing/fixtures";
import { setDiscount } from "../editor/estimateDetails";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { addLineItems } from "./addLineItems";
import { createVariant, duplicateEstimate } from "./copyEstimate";
import { deleteDraftEstimate } from "./deleteDraftEstimate";
import { getEstimateRecord } from "./getEstimateRecord";
import { setOptionAccepted } from "./setOptionAccepted";

const BED = { method: "rectangle", dimensionA: "20", dimensionB: "10" };

let context;
let estimateId;
let measurementId;

const getRecord = (id) => getEstimateRecord(context, { estimateId: id });

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createTestEstimate(context, { lineItems: [] });
  measurementId = await saveMeasurement(context, { estimateId, values: BED });
  const quantityRule = { kind: "area", measurementIds: [measurementId] };
  const lineItems = [buildLineItem({ quantity: "200", unit: "sq ft", unitPriceCents: 1_00, quantityRule })];
  await addLineItems(context, { estimateId, lineItems });
});

describe("createVariant", () => {
  test("gives a signed estimate's copy a new quote number and the same measurements", async () => {
    await signTestEstimate(context, estimateId);
    const variant = await getRecord(await createVariant(context, { estimateId, variantLabel: "Better" }));
    expect(variant).toMatchObject({
      isLocked: false,
      estimate: { quoteNumber: 2, status: "draft", variantLabel: "Better", totalCents: 200_00, signerName: null },
      measurements: [{ id: measurementId }],
    });
  });

  test("uses the measurements as they are now, not as they were signed", async () => {
    await signTestEstimate(context, estimateId);
    const firstVariantId = await createVariant(context, { estimateId });
    await saveMeasurement(context, { estimateId: firstVariantId, measurementId, values: { ...BED, dimensionA: "30" } });
    const { lineItems } = await getRecord(await createVariant(context, { estimateId }));
    expect(lineItems[0].quantity).toBe("300");
  });

  test("ties a conditional discount to the copy of its option", async () => {
    await addLineItems(context, { estimateId, lineItems: [buildLineItem()], optionGroupName: "Patio" });
    const [option] = (await getRecord(estimateId)).optionGroups;
    await setDiscount(context, {
      estimateId,
      discount: { mode: "fixed", amountCents: 50_00 },
      optionGroupId: option.id,
    });
    const variantId = await createVariant(context, { estimateId });
    const [copiedOption] = (await getRecord(variantId)).optionGroups;
    await setOptionAccepted(context, { estimateId: variantId, optionGroupId: copiedOption.id, isAccepted: false });
    expect((await getRecord(variantId)).totals).toMatchObject({ discountCents: 0, totalCents: 200_00 });
  });
});

describe("duplicateEstimate", () => {
  let customerId;
  let copyId;

  beforeEach(async () => {
    await saveMeasurement(context, {
      estimateId,
      values: { method: "direct", dimensionA: "50", parentMeasurementId: measurementId },
    });
    customerId = await createTestCustomer(context, { name: "Maple Court" });
    copyId = await duplicateEstimate(context, { estimateId, customerId });
  });

  test("creates a draft for the chosen customer with the same total", async () => {
    expect(await getTestEstimate(context, copyId)).toMatchObject({ customerId, status: "draft", totalCents: 150_00 });
  });

  test.each([
    ["takes the current tax", "USD", 12_00],
    ["keeps its own tax if the currency has changed", "CAD", 0],
  ])("%s", async (_description, currency, expectedTaxCents) => {
    await updateTestProfile(context, { currency, taxes: [buildTax()] });
    const nextJobId = await duplicateEstimate(context, { estimateId, customerId });
    expect((await getTestEstimate(context, nextJobId)).taxCents).toBe(expectedTaxCents);
  });

  test("makes the copy's lines and cut-outs follow its own measurements only", async () => {
    const [bed] = (await getRecord(copyId)).measurements;
    await saveMeasurement(context, { estimateId: copyId, measurementId: bed.id, values: { ...BED, dimensionA: "30" } });
    const records = [await getRecord(estimateId), await getRecord(copyId)];
    expect(records.map((record) => record.lineItems[0].quantity)).toEqual(["150", "250"]);
  });
});

describe("deleteDraftEstimate", () => {
  test("keeps the measurements that a variant shares", async () => {
    const variantId = await createVariant(context, { estimateId });
    await deleteDraftEstimate(context, { estimateId });
    expect((await getRecord(variantId)).measurements).toHaveLength(1);
  });

  test("does not free the quote number", async () => {
    await deleteDraftEstimate(context, { estimateId });
    expect((await getTestEstimate(context, await createTestEstimate(context))).quoteNumber).toBe(2);
  });

  test("refuses a sent estimate", async () => {
    const deletion = deleteDraftEstimate(context, { estimateId: await createSentEstimate(context) });
    await expect(deletion).rejects.toMatchObject({ code: "invalidStatus" });
  });
});

test("deleting the only variant takes the Good label off the original", async () => {
  const originalId = await createTestEstimate(context);
  const variantId = await createVariant(context, { estimateId: originalId, variantLabel: "Better" });
  await deleteDraftEstimate(context, { estimateId: variantId });
  expect((await getEstimateRecord(context, { estimateId: originalId })).estimate.variantLabel).toBe("");
});
