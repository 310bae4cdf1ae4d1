import { contractsTable, lineItemsTable } from "../../src/database/tables";
import { buildContractWork } from "../../src/domain/invoices/invoiceWork";
import { getCurrentDate } from "../../src/services/clock";
import { createVariant } from "../../src/services/estimates/copyEstimate";
import { editEstimate } from "../../src/services/estimates/editEstimate";
import { convertEstimateToInvoice } from "../../src/services/invoices/convertEstimateToInvoice";
import { insertInvoice } from "../../src/services/invoices/insertInvoice";
import { recordPayment } from "../../src/services/payments/savePayment";
import { createTestContract } from "./contractFixtures";
import { acceptTestEstimate } from "./estimateFixtures";
import { buildLineItem, createTestEstimate } from "./fixtures";

/** Returns the id of an accepted estimate with one line of `amountCents`. */
export async function createAcceptedJob(context, amountCents, { customerId } = {}) {
  const estimateId = await createTestEstimate(context, { customerId, lineItems: [{ unitPriceCents: amountCents }] });
  await acceptTestEstimate(context, estimateId);
  return estimateId;
}

/** Accepts a variant whose only line is `amountCents`, and returns its id. */
export async function acceptReplacement(context, replacedEstimateId, amountCents) {
  const estimateId = await createVariant(context, { estimateId: replacedEstimateId });
  await editEstimate(context, estimateId, (handle, { lineItems }) =>
    lineItemsTable.update(handle, lineItems[0].id, { unitPriceCents: amountCents }),
  );
  await acceptTestEstimate(context, estimateId);
  return estimateId;
}

export async function createJobInvoice(context, amountCents, options) {
  return convertEstimateToInvoice(context, { estimateId: await createAcceptedJob(context, amountCents, options) });
}

/** Issues the automatic April invoice of a new contract. `overrides` replace its terms. */
export async function createContractInvoice(context, amountCents, overrides = {}) {
  const contractId = overrides.contractId ?? (await createTestContract(context));
  return context.database.runTransaction(async (handle) => {
    const { customerId, title, currency, taxes } = await contractsTable.findById(handle, contractId);
    const lineItems = [buildLineItem({ section: "maintenance", description: "Mowing", unitPriceCents: amountCents })];
    const terms = { customerId, contractId, title, currency, taxes, periodMonth: "2027-04", isAutomatic: true };
    const draft = { ...terms, lineItems, ...overrides };
    return insertInvoice(handle, context, { ...draft, work: buildContractWork(draft) });
  });
}

export function buildPayment(context, overrides) {
  return { kind: "payment", date: getCurrentDate(context), method: "check", ...overrides };
}

/** `overrides` needs `amountCents`, and `estimateId` or `invoiceId`. */
export function recordTestPayment(context, overrides) {
  return recordPayment(context, buildPayment(context, overrides));
}
