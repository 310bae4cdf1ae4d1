import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildLineItem, buildTax, createTestEstimate, updateTestProfile } from "../../../dev/testing/fixtures";
import { estimatesTable, lineItemsTable } from "../../database/tables";
import { addLineItems } from "./addLineItems";
import { editEstimate } from "./editEstimate";
import { getEstimateRecord } from "./getEstimateRecord";
import { setOptionAccepted } from "./setOptionAccepted";

let context;
let estimateId;

const getRecord = () => getEstimateRecord(context, { estimateId });

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createTestEstimate(context, { lineItems: [{ unitPriceCents: 2000_00 }] });
});

test("an edit stores the new total for lists", async () => {
  await addLineItems(context, { estimateId, lineItems: [buildLineItem({ unitPriceCents: 500_00 })] });
  expect((await getRecord()).estimate.totalCents).toBe(2500_00);
});

test("an estimate keeps its taxes when the profile changes", async () => {
  await updateTestProfile(context, { taxes: [buildTax()] });
  expect((await getRecord()).totals.taxCents).toBe(0);
});

test("a line above the amount limit is refused", async () => {
  const lineItems = [buildLineItem({ quantity: "2", unitPriceCents: 60_000_000_00 })];
  await expect(addLineItems(context, { estimateId, lineItems })).rejects.toThrow(/exceeds/);
});

test("an addition past 1,000 lines adds nothing", async () => {
  const lineItems = Array.from({ length: 1000 }, () => buildLineItem());
  await expect(addLineItems(context, { estimateId, lineItems })).rejects.toThrow(/at most 1000/);
  expect((await getRecord()).lineItems).toHaveLength(1);
});

describe("with an option that carries a discount", () => {
  let optionGroupId;
  let optionLineId;

  beforeEach(async () => {
    const lineItems = [buildLineItem({ unitPriceCents: 5000_00 })];
    [optionLineId] = await addLineItems(context, { estimateId, lineItems, optionGroupName: "Patio" });
    optionGroupId = (await getRecord()).optionGroups[0].id;
    const changes = { discount: { mode: "fixed", amountCents: 300_00 }, discountOptionGroupId: optionGroupId };
    await editEstimate(context, estimateId, (handle) => estimatesTable.update(handle, estimateId, changes));
  });

  test("the option starts ticked", async () => {
    expect((await getRecord()).totals.totalCents).toBe(6700_00);
  });

  test("unticking the option drops its lines and the discount", async () => {
    await setOptionAccepted(context, { estimateId, optionGroupId, isAccepted: false });
    expect((await getRecord()).totals.totalCents).toBe(2000_00);
  });

  test("deleting the option's last line removes the group and the discount", async () => {
    await editEstimate(context, estimateId, (handle) => lineItemsTable.remove(handle, optionLineId));
    expect(await getRecord()).toMatchObject({ optionGroups: [], estimate: { discount: { mode: "none" } } });
  });
});
