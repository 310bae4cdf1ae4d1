import { listHistoryItems } from "./historyItems";

const INVOICE = {
  invoiceNumber: 1,
  status: "open",
  currency: "CAD",
  totalCents: 100_00,
  receivedCents: 0,
  issueDate: "2027-05-01",
  dueDate: "2027-05-15",
};

function getInvoiceSummary(overridesList) {
  const invoices = overridesList.map((overrides) => ({ ...INVOICE, ...overrides }));
  return listHistoryItems({ contracts: [], estimates: [], invoices }, "2027-05-12")[0].summary;
}

test("the invoice heading sums the open balances", () => {
  expect(getInvoiceSummary([{}, { receivedCents: 40_00 }, { status: "void" }])).toBe("$160.00 owed");
});

test("balances in different currencies are not added", () => {
  expect(getInvoiceSummary([{}, { currency: "USD" }])).toBe("$100.00 CAD and $100.00 USD owed");
});
