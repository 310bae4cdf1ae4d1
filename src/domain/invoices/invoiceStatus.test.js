import { getInvoiceBadge } from "./invoiceStatus";

const INVOICE = { status: "open", totalCents: 100_00, receivedCents: 0, dueDate: "2027-06-15" };

test.each([
  ["2027-06-01", { label: "Due in 14 days", tone: "blue" }],
  ["2027-06-09", { label: "Due in 6 days", tone: "amber" }],
  ["2027-06-15", { label: "Due today", tone: "amber" }],
  ["2027-06-16", { label: "1 day overdue", tone: "red" }],
])("labels an open invoice on %s", (currentDate, expectedBadge) => {
  expect(getInvoiceBadge(INVOICE, currentDate)).toEqual(expectedBadge);
});

test.each([
  ["paid", 100_00, "Paid"],
  ["paid", 100_01, "Refund due"],
  ["void", 0, "Void"],
  ["void", 1, "Refund due"],
])("labels a %s invoice with %d cents received %j", (status, receivedCents, expectedLabel) => {
  expect(getInvoiceBadge({ ...INVOICE, status, receivedCents }, "2027-07-01").label).toBe(expectedLabel);
});
