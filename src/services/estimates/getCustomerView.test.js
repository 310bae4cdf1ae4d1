import { createTestContext } from "../../../dev/testing/createTestContext";
import { buildLineItem, createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { updateEstimateDetails } from "../editor/estimateDetails";
import { acceptEstimate } from "./acceptEstimate";
import { addLineItems } from "./addLineItems";
import { createVariant } from "./copyEstimate";
import { declineEstimate } from "./estimateStatus";
import { getCustomerView } from "./getCustomerView";

let context;
let estimateId;

const getView = () => getCustomerView(context, { estimateId });
const addLine = (id, line, optionGroupName) =>
  addLineItems(context, { estimateId: id, lineItems: [buildLineItem(line)], optionGroupName });

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createTestEstimate(context, {
    customerId: await createTestCustomer(context, { notes: "Slow payer" }),
    lineItems: [{ unitCostCents: 7319 }, { section: "planting", description: "Boxwood" }],
  });
});

test("no cost or private note reaches the customer", async () => {
  await addLine(estimateId, { unitCostCents: 7319 }, "Patio");
  await createVariant(context, { estimateId });
  expect(JSON.stringify(await getView())).not.toMatch(/cost|margin|:7319\b|Slow payer/i);
});

test.each([
  ["itemized", ["Bed Preparation", "Hardwood mulch", "Planting", "Boxwood"]],
  ["sections", ["Bed Preparation", "Planting"]],
  ["single", ["The complete job"]],
])("priceDetail %s lists %j", async (priceDetail, expectedLabels) => {
  await updateEstimateDetails(context, { estimateId, changes: { priceDetail } });
  expect((await getView()).workRows.map((row) => row.label)).toEqual(expectedLabels);
});

test("only variants that can be signed are offered", async () => {
  await createVariant(context, { estimateId, variantLabel: "Better" });
  await addLine(await createVariant(context, { estimateId }), { unitPriceCents: null });
  await declineEstimate(context, { estimateId: await createVariant(context, { estimateId }) });
  expect((await getView()).variants.map((variant) => variant.name)).toEqual(["Good", "Better"]);
});

test("the comparison lists only what differs between variants", async () => {
  await addLine(await createVariant(context, { estimateId }), { description: "Edging", quantity: "60", unit: "ft" });
  expect((await getView()).variantDifferences).toEqual([{ label: "Edging", cells: [null, "60 ft"] }]);
});

test("a revision states what it replaces and the difference", async () => {
  await acceptEstimate(context, { estimateId, acceptanceNote: "Said yes by phone" });
  const revisionId = await createVariant(context, { estimateId });
  await addLine(revisionId, { unitPriceCents: 45_50 });
  expect((await getCustomerView(context, { estimateId: revisionId })).revisionNote).toBe(
    "This replaces Q-0001, accepted at $200.00. It is $45.50 more.",
  );
});

test("a variant of an open estimate is not a revision", async () => {
  await createVariant(context, { estimateId });
  expect((await getView()).revisionNote).toBeNull();
});
