import { createEstimateSubject } from "../../../dev/testing/createEstimateSubject";
import { markEstimateSent } from "../estimates/estimateStatus";
import { expireEstimates } from "../estimates/expireEstimates";
import { generateScope, updateEstimateDetails } from "./estimateDetails";
import { saveLineItem } from "./lineItems";

test("typing in the scope marks it as edited", async () => {
  const { runEdit, getRecord } = await createEstimateSubject();
  await runEdit(updateEstimateDetails, { changes: { scopeText: "My words" } });
  expect((await getRecord()).estimate.isScopeEdited).toBe(true);
});

test("a cleared scope has no edit to protect", async () => {
  const { runEdit, getRecord } = await createEstimateSubject();
  await runEdit(generateScope);
  await runEdit(updateEstimateDetails, { changes: { scopeText: "" } });
  expect((await getRecord()).estimate.isScopeEdited).toBe(false);
});

test("generating the scope replaces an edit", async () => {
  const { runEdit, getRecord } = await createEstimateSubject([{ description: "Remove old fence" }]);
  await runEdit(updateEstimateDetails, { changes: { scopeText: "My words" } });
  await runEdit(generateScope);
  expect((await getRecord()).estimate).toMatchObject({
    scopeText: "We will remove the old fence.",
    isScopeEdited: false,
  });
});

test("a generated scope follows a changed quantity", async () => {
  const { runEdit, getRecord, lineItemIds } = await createEstimateSubject([{ description: "Stump grinding" }]);
  await runEdit(generateScope);
  await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { quantity: "3" } });
  expect((await getRecord()).estimate.scopeText).toBe("We will grind 3 stumps.");
});

test("an edited scope stays as it is when a line changes", async () => {
  const { runEdit, getRecord, lineItemIds } = await createEstimateSubject();
  await runEdit(updateEstimateDetails, { changes: { scopeText: "My words" } });
  await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { quantity: "3" } });
  expect((await getRecord()).estimate.scopeText).toBe("My words");
});

test("generating the scope is refused without a priced line", async () => {
  const { runEdit } = await createEstimateSubject([{ unitPriceCents: null }]);
  await expect(runEdit(generateScope)).rejects.toThrow("has no priced line");
});

test("a valid-until date in the past is refused", async () => {
  const { runEdit } = await createEstimateSubject();
  await expect(runEdit(updateEstimateDetails, { changes: { validUntil: "2027-05-11" } })).rejects.toThrow("is before");
});

test("the status cannot be changed as a detail", async () => {
  const { runEdit } = await createEstimateSubject();
  await expect(runEdit(updateEstimateDetails, { changes: { status: "sent" } })).rejects.toThrow("received status");
});

test("a new valid-until date extends an expired estimate", async () => {
  const { context, runEdit, getRecord } = await createEstimateSubject();
  await runEdit(markEstimateSent);
  context.device.controls.setDate("2027-08-01");
  await expireEstimates(context);
  await runEdit(updateEstimateDetails, { changes: { validUntil: "2027-08-31" } });
  expect((await getRecord()).estimate).toMatchObject({ status: "sent", decidedDate: null });
});
