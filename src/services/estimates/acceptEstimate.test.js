import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, getTestEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestEstimate, updateTestProfile } from "../../../dev/testing/fixtures";
import { estimatesTable, snapshotsTable } from "../../database/tables";
import { updateCustomer } from "../customers/editCustomer";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { acceptEstimate } from "./acceptEstimate";
import { addLineItems } from "./addLineItems";
import { createVariant } from "./copyEstimate";
import { getEstimateRecord } from "./getEstimateRecord";
import { setOptionAccepted } from "./setOptionAccepted";

let context;
let estimateId;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-21" });
  estimateId = await createSentEstimate(context);
});

test("a signature accepts and locks the estimate", async () => {
  await signTestEstimate(context, estimateId);
  expect(await getEstimateRecord(context, { estimateId })).toMatchObject({
    isLocked: true,
    estimate: { status: "accepted", signerName: "Pat Rivera", decidedDate: "2027-05-21" },
  });
});

test("the snapshot holds the local date of an acceptance just before midnight", async () => {
  context.device.controls.setDate(new Date(2027, 4, 21, 23, 59));
  await signTestEstimate(context, estimateId);
  expect((await getEstimateRecord(context, { estimateId })).acceptedDate).toBe("2027-05-21");
});

test("the signature is stored in the document directory", async () => {
  await signTestEstimate(context, estimateId);
  const { signatureFile } = await getEstimateRecord(context, { estimateId });
  const { files } = context.device;
  expect(await files.exists(files.getDocumentUri(signatureFile.relativePath))).toBe(true);
});

test("a note accepts the estimate without a signature", async () => {
  await acceptEstimate(context, { estimateId, acceptanceNote: "Yes by phone" });
  expect(await getTestEstimate(context, estimateId)).toMatchObject({
    status: "accepted",
    acceptanceNote: "Yes by phone",
    signatureFileId: null,
  });
});

test("a signature with a blank name is refused", async () => {
  await expect(signTestEstimate(context, estimateId, " ")).rejects.toThrow("signerName");
});

test("an acceptance with neither signature nor note is refused", async () => {
  await expect(acceptEstimate(context, { estimateId })).rejects.toThrow("acceptanceNote");
});

test.each([
  ["noLines", []],
  ["unpricedLine", [{ unitPriceCents: null }]],
])("an estimate with the problem %s is refused", async (code, lineItems) => {
  const draftId = await createTestEstimate(context, { lineItems });
  await expect(signTestEstimate(context, draftId)).rejects.toMatchObject({ code });
});

test("a second acceptance is refused", async () => {
  await signTestEstimate(context, estimateId);
  await expect(signTestEstimate(context, estimateId)).rejects.toMatchObject({ code: "invalidStatus" });
});

test("a failed write leaves the estimate sent", async () => {
  context.device.controls.failNext("database.runAsync", { skipCount: 2 });
  await expect(signTestEstimate(context, estimateId)).rejects.toThrow();
  expect(await getTestEstimate(context, estimateId)).toMatchObject({ status: "sent", snapshotId: null });
});

test("an accepted estimate refuses edits", async () => {
  await signTestEstimate(context, estimateId);
  const addition = addLineItems(context, { estimateId, lineItems: [buildLineItem()] });
  await expect(addition).rejects.toMatchObject({ code: "locked" });
});

test("later changes to the business, the customer and the measurements leave the record unchanged", async () => {
  const values = { method: "rectangle", dimensionA: "20", dimensionB: "10" };
  const measurementId = await saveMeasurement(context, { estimateId, values });
  await signTestEstimate(context, estimateId);
  const signedRecord = await getEstimateRecord(context, { estimateId });

  const variantId = await createVariant(context, { estimateId });
  await saveMeasurement(context, { estimateId: variantId, measurementId, values: { ...values, dimensionA: "99" } });
  await updateTestProfile(context, { name: "Renamed Co." });
  await updateCustomer(context, { customerId: signedRecord.customer.id, values: { name: "New owner" } });

  expect(await getEstimateRecord(context, { estimateId })).toEqual(signedRecord);
});

test.each([
  ["snapshot", (handle, estimate) => snapshotsTable.update(handle, estimate.snapshotId, { content: {} })],
  ["total", (handle, estimate) => estimatesTable.update(handle, estimate.id, { totalCents: 1 })],
  ["terms", (handle, estimate) => estimatesTable.update(handle, estimate.id, { paymentTerms: "Changed" })],
])("a trigger protects the %s of an accepted estimate", async (name, applyUpdate) => {
  await signTestEstimate(context, estimateId);
  const estimate = await getTestEstimate(context, estimateId);
  await expect(context.database.runTransaction((handle) => applyUpdate(handle, estimate))).rejects.toThrow("immutable");
});

test("accepting one variant declines the job's other open variants", async () => {
  await signTestEstimate(context, await createVariant(context, { estimateId }));
  expect(await getTestEstimate(context, estimateId)).toMatchObject({
    status: "declined",
    declineReason: "otherVariant",
  });
});

test("accepting a variant of an accepted estimate replaces it", async () => {
  await signTestEstimate(context, estimateId);
  const variantId = await createVariant(context, { estimateId });
  await signTestEstimate(context, variantId);
  expect(await getTestEstimate(context, estimateId)).toMatchObject({
    status: "accepted",
    replacedByEstimateId: variantId,
  });
});

test("an estimate whose every line is unticked cannot be accepted", async () => {
  const params = { estimateId: await createTestEstimate(context, { lineItems: [] }) };
  await addLineItems(context, { ...params, lineItems: [buildLineItem()], optionGroupName: "Patio" });
  const [{ id: optionGroupId }] = (await getEstimateRecord(context, params)).optionGroups;
  await setOptionAccepted(context, { ...params, optionGroupId, isAccepted: false });
  await expect(signTestEstimate(context, params.estimateId)).rejects.toThrow("declined option");
});
