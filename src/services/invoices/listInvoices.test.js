import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer } from "../../../dev/testing/fixtures";
import { createContractInvoice, createJobInvoice, recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { advanceCounter } from "../../database/repositories/counterRepository";
import { updateCustomer } from "../customers/editCustomer";
import { getUnsentInvoiceCount, markInvoiceSent } from "./invoiceSending";
import { getInvoiceSummary, listInvoices } from "./listInvoices";
import { voidInvoice } from "./voidInvoice";

let context, customerId, contractInvoice;

// On 27 May: 1 is overdue by a day, 2 is paid, 3 is void, and 4 is due that day.
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
  customerId = await createTestCustomer(context, { name: "Jardín Núñez" });
  const overdueInvoice = await createJobInvoice(context, 1000_00, { customerId });
  await recordTestPayment(context, { invoiceId: overdueInvoice.id, amountCents: 400_00 });
  await recordTestPayment(context, { invoiceId: (await createJobInvoice(context, 50_00)).id, amountCents: 50_00 });
  await voidInvoice(context, { invoiceId: (await createJobInvoice(context, 70_00)).id });
  context.device.controls.setDate("2027-05-13");
  contractInvoice = await createContractInvoice(context, 300_00, { title: "Hedge care" });
  context.device.controls.setDate("2027-05-27");
});

async function listNumbers(criteria) {
  const invoices = await listInvoices(context, { limit: 10, ...criteria });
  return invoices.map((invoice) => invoice.invoiceNumber);
}

test.each([
  ["open", [4, 1]],
  ["overdue", [1]],
  ["paid", [2]],
  ["void", [3]],
])("lists %s invoices", async (filter, expectedNumbers) => {
  expect(await listNumbers({ filter })).toEqual(expectedNumbers);
});

test.each([
  ["nunez", [1]],
  ["INV-0003", [3]],
  ["q-0002", [2]],
  ["hedge", [4]],
  ["%", []],
])("searches for %j", async (searchText, expectedNumbers) => {
  expect(await listNumbers({ searchText })).toEqual(expectedNumbers);
});

test("finds a renamed customer's invoice by its number and the new name", async () => {
  await updateCustomer(context, { customerId, values: { name: "Rosa" } });
  expect(await listNumbers({ searchText: "Q-0001 Rosa" })).toEqual([1]);
});

test("filters by contract", async () => {
  expect(await listNumbers({ contractId: contractInvoice.contractId })).toEqual([4]);
});

test("lists only the open invoices that were not sent as unsent", async () => {
  await markInvoiceSent(context, { invoiceId: contractInvoice.id });
  expect(await listNumbers({ filter: "unsent" })).toEqual([1]);
});

test("counts the unsent invoices", async () => {
  expect(await getUnsentInvoiceCount(context)).toBe(2);
});

test("a page starts after the given row", async () => {
  expect(await listNumbers({ afterRow: { invoiceNumber: 4 }, limit: 2 })).toEqual([3, 2]);
});

test("sorts numerically past 9999", async () => {
  await context.database.runTransaction((handle) => advanceCounter(handle, "invoice", 9999));
  await createJobInvoice(context, 1_00);
  await createJobInvoice(context, 1_00);
  expect(await listNumbers({ limit: 3 })).toEqual([10000, 9999, 4]);
});

test("totals what is owed in each currency separately", async () => {
  await createContractInvoice(context, 80_00, { currency: "CAD" });
  expect((await getInvoiceSummary(context)).receivables).toEqual([
    { currency: "USD", openCount: 2, owedCents: 900_00, overdueCount: 1, overdueCents: 600_00 },
    { currency: "CAD", openCount: 1, owedCents: 80_00, overdueCount: 0, overdueCents: 0 },
  ]);
});
