import { createTestContext } from "../../../dev/testing/createTestContext";
import { acceptTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, buildTax, createTestEstimate, updateTestProfile } from "../../../dev/testing/fixtures";
import { createJobInvoice, recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { customersTable } from "../../database/tables";
import { updateEstimateDetails } from "../editor/estimateDetails";
import { addLineItems } from "../estimates/addLineItems";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { setOptionAccepted } from "../estimates/setOptionAccepted";
import { buildInvoiceDocument } from "./buildInvoiceDocument";
import { convertEstimateToInvoice } from "./convertEstimateToInvoice";
import { markInvoiceSent } from "./invoiceSending";
import { voidInvoice } from "./voidInvoice";

const PROFILE = {
  taxes: [buildTax({ name: "GST", ratePercent: "10" })],
  taxNumber: "51 824 753 556",
  paymentInstructions: "Transfer to account 12345",
};
const LINE_ITEMS = [
  { description: "Beds <3 ft & edging", quantity: "2", unitPriceCents: 111_00, unitCostCents: 77_77 },
  { description: "Spread mulch", unitPriceCents: 300_00 },
  { section: "planting", description: "Boxwood", unitPriceCents: 478_00 },
];

let context;
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12", profile: PROFILE });
});

/** The invoice is for 1,000 plus tax. The customer declined a drip line. */
async function createInvoice(priceDetail = "itemized") {
  const estimateId = await createTestEstimate(context, { lineItems: LINE_ITEMS });
  await updateEstimateDetails(context, { estimateId, changes: { priceDetail } });
  await addLineItems(context, { estimateId, lineItems: [buildLineItem()], optionGroupName: "Drip line" });
  const { optionGroups } = await getEstimateRecord(context, { estimateId });
  await setOptionAccepted(context, { estimateId, optionGroupId: optionGroups[0].id, isAccepted: false });
  await acceptTestEstimate(context, estimateId);
  return convertEstimateToInvoice(context, { estimateId });
}

const buildDocument = (invoice) => buildInvoiceDocument(context, { invoiceId: invoice.id });

async function readText(invoice) {
  return (await buildDocument(invoice)).html.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
}

test.each([
  ["the tax by name", "GST 10% $100.00"],
  ["the tax number", "51 824 753 556"],
  ["the due date", "Due date May 26, 2027"],
  ["how to pay", "How to pay Transfer to account 12345"],
  ["typed text as text", "Beds &lt;3 ft &amp; edging"],
])("prints %s", async (_, expectedText) => {
  expect(await readText(await createInvoice())).toContain(expectedText);
});

test.each([
  ["a cost", "77.77"],
  ["a declined option", "Drip line"],
])("does not print %s", async (_, privateText) => {
  expect(await readText(await createInvoice())).not.toContain(privateText);
});

test.each([
  ["itemized", ["$111.00", "$478.00"]],
  ["sections", ["$522.00", "$478.00"]],
  ["single", []],
])("prints only the prices that %s detail allows", async (priceDetail, expectedPrices) => {
  const text = await readText(await createInvoice(priceDetail));
  expect(["$111.00", "$522.00", "$478.00"].filter((price) => text.includes(price))).toEqual(expectedPrices);
});

test("prints the full total, the deposit once, later payments and the balance", async () => {
  const invoice = await createInvoice();
  await recordTestPayment(context, { invoiceId: invoice.id, kind: "deposit", amountCents: 250_00 });
  await recordTestPayment(context, { invoiceId: invoice.id, amountCents: 50_00 });
  expect(await readText(invoice)).toContain(
    "Total (USD) $1,100.00 Deposit, May 12, 2027 (check) −$250.00 Payment, May 12, 2027 (check) −$50.00 Balance due $800.00",
  );
});

test("stamps a void invoice", async () => {
  const invoice = await createInvoice();
  await voidInvoice(context, { invoiceId: invoice.id });
  expect(await readText(invoice)).toContain("INV-0001 Void");
});

test("is unchanged by later changes to the profile", async () => {
  const invoice = await createInvoice();
  const textAtIssue = await readText(invoice);
  await updateTestProfile(context, { name: "Renamed", paymentInstructions: "Cash only" });
  expect(await readText(invoice)).toBe(textAtIssue);
});

test("addresses the email to the customer's current address", async () => {
  const invoice = await createInvoice();
  await context.database.runTransaction((handle) =>
    customersTable.update(handle, invoice.customerId, { email: "new@lakeside.example" }),
  );
  expect((await buildDocument(invoice)).email.recipient).toBe("new@lakeside.example");
});

test("says in the email that an overdue balance was due", async () => {
  const invoice = await createInvoice();
  context.device.controls.setDate("2027-05-27");
  expect((await buildDocument(invoice)).email.body).toContain("The balance of $1,100.00 was due on May 26, 2027.");
});

test("emailing a sent invoice after its due date is a reminder", async () => {
  const invoice = await createJobInvoice(context, 100_00);
  await markInvoiceSent(context, { invoiceId: invoice.id });
  context.device.controls.setDate("2027-07-01");
  expect((await buildDocument(invoice)).email.subject).toMatch(/^Reminder: /);
});
