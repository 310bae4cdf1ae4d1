import { createEstimateSubject } from "../../../dev/testing/createEstimateSubject";
import { buildLineItem } from "../../../dev/testing/fixtures";
import { deleteEstimateRows, restoreEstimateRows } from "./deleteEstimateRows";
import { setDiscount } from "./estimateDetails";
import { saveLineItem } from "./lineItems";

test("Undo puts a line back where it was", async () => {
  const { runEdit, getRecord, lineItemIds } = await createEstimateSubject([{}, {}, {}]);
  const expectedRecord = await getRecord();
  const deletion = await runEdit(deleteEstimateRows, { lineItemIds: [lineItemIds[1]] });
  await runEdit(restoreEstimateRows, { deletion });
  expect(await getRecord()).toEqual(expectedRecord);
});

test("Undo brings back the option and the discount that went with the line", async () => {
  const { runEdit, getRecord } = await createEstimateSubject();
  const option = { id: null, name: "Patio", isAccepted: true };
  const lineItemId = await runEdit(saveLineItem, { fields: buildLineItem(), option });
  const optionGroupId = (await getRecord()).optionGroups[0].id;
  await runEdit(setDiscount, { discount: { mode: "fixed", amountCents: 20_00 }, optionGroupId });
  const expectedRecord = await getRecord();
  const deletion = await runEdit(deleteEstimateRows, { lineItemIds: [lineItemId] });
  await runEdit(restoreEstimateRows, { deletion });
  expect(await getRecord()).toEqual(expectedRecord);
});

test("a second Undo adds nothing", async () => {
  const { runEdit, getRecord, lineItemIds } = await createEstimateSubject();
  const deletion = await runEdit(deleteEstimateRows, { lineItemIds });
  await runEdit(restoreEstimateRows, { deletion });
  await runEdit(restoreEstimateRows, { deletion });
  expect((await getRecord()).lineItems).toHaveLength(1);
});
