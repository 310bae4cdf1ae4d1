import { addBusiness } from "../../../dev/sampleData/business";
import { createSampleLineItem } from "../../../dev/sampleData/library";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildLineItem, createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { formatOrderList } from "../../domain/orderList/buildOrderList";
import { addLineItems } from "./addLineItems";
import { getEstimateRecord } from "./getEstimateRecord";
import { getOrderList } from "./getOrderList";
import { setOptionAccepted } from "./setOptionAccepted";

let context;

async function listItems(lineItems) {
  return (await getOrderList(context, { estimateId: await createTestEstimate(context, { lineItems }) })).items;
}

beforeEach(async () => {
  context = await createTestContext({ profile: null });
  await addBusiness(context);
});

test("labor is left out", async () => {
  expect(await listItems([{ costClass: "labor" }])).toEqual([]);
});

test("lines of one material are added up exactly", async () => {
  const items = await listItems([
    { quantity: "0.1", unit: "m³" },
    { quantity: "0.2", unit: "m³" },
  ]);
  expect(items).toMatchObject([{ quantityText: "0.3 m³" }]);
});

test("plants of different pot sizes stay apart", async () => {
  const items = await listItems(["#1", "#3"].map((potSize) => ({ description: "Boxwood", potSize })));
  expect(items.map((item) => item.name)).toEqual(["Boxwood, #1 pot", "Boxwood, #3 pot"]);
});

test("an option that is not ticked is left out", async () => {
  const estimateId = await createTestEstimate(context, { lineItems: [] });
  await addLineItems(context, { estimateId, lineItems: [buildLineItem()], optionGroupName: "Mulch" });
  const [option] = (await getEstimateRecord(context, { estimateId })).optionGroups;
  await setOptionAccepted(context, { estimateId, optionGroupId: option.id, isAccepted: false });
  expect((await getOrderList(context, { estimateId })).items).toEqual([]);
});

test("the shared text has the site, the quantities and their packaging, and no prices", async () => {
  const estimateId = await createTestEstimate(context, {
    customerId: await createTestCustomer(context, { siteAddress: "8 Shoreline Drive" }),
    lineItems: [createSampleLineItem("hardwood-mulch", "2")],
  });
  expect(formatOrderList(await getOrderList(context, { estimateId })).split("\n")).toEqual([
    "Materials for Lakeside Dental (Q-0001)",
    "Deliver to: 8 Shoreline Drive",
    "",
    "• Hardwood mulch: 2 cu yd (27 bags of 2 cu ft, about 1 ton)",
    "",
    "Evergreen Yard Co.",
    "(608) 555-0142",
  ]);
});
