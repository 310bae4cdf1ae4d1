import { invoicesTable, visitsTable } from "../../src/database/tables";
import { billContracts } from "../../src/services/contracts/billContracts";
import { createContract } from "../../src/services/contracts/saveContract";
import { createTestCustomer } from "./fixtures";

export function buildContractLines(unitPriceCents, description = "Mowing") {
  return [{ description, unitPriceCents, costClass: "labor", isTaxExempt: false }];
}

/** Weekly mowing on Tuesdays from May 2027, at $50 a visit, with no end date. */
export function buildContractTerms(overrides = {}) {
  return {
    title: "Lawn care",
    billing: "perVisit",
    lineItems: buildContractLines(50_00),
    taxes: [],
    schedule: { kind: "weekly", weekdays: [2], intervalWeeks: 1 },
    startDate: "2027-05-01",
    endDate: null,
    ...overrides,
  };
}

export async function createTestContract(context, { firstBillingMonth, ...overrides } = {}) {
  const customerId = await createTestCustomer(context);
  return createContract(context, { customerId, terms: buildContractTerms(overrides), firstBillingMonth });
}

/** Lists the invoices that are not void, oldest first. */
export function listCurrentInvoices({ database }) {
  return database.runQuery((handle) => invoicesTable.findAll(handle, "WHERE status <> 'void' ORDER BY invoiceNumber"));
}

export function listAllVisits({ database }) {
  return database.runQuery((handle) => visitsTable.findAll(handle, "ORDER BY date"));
}

export function billContractsOn(context, date) {
  context.device.controls.setDate(date);
  return billContracts(context);
}
