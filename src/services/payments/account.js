import { findAcceptedEstimate } from "../../database/repositories/estimateRepository";
import { findInvoice, findJobInvoice } from "../../database/repositories/invoiceRepository";
import { findOwnerPayments } from "../../database/repositories/paymentRepository";
import { invoicesTable } from "../../database/tables";
import { calculateBalance, sumReceivedCents } from "../../domain/invoices/account";
import { getChargedCents, getSettlementStatus } from "../../domain/invoices/invoiceStatus";
import { loadEstimate } from "../estimates/getEstimateRecord";

async function buildAccount(handle, terms) {
  const payments = await findOwnerPayments(handle, terms.owner);
  const receivedCents = sumReceivedCents(payments);
  return { ...terms, payments, receivedCents, ...calculateBalance(terms.chargedCents, receivedCents) };
}

/** A job is charged its invoice's total, before that its accepted total, and nothing once it is cancelled. */
async function loadJobAccount(handle, measurementSetId) {
  const invoice = await findJobInvoice(handle, measurementSetId);
  const acceptedEstimate = await findAcceptedEstimate(handle, measurementSetId);
  const charge = invoice ?? acceptedEstimate;
  const account = await buildAccount(handle, {
    owner: { measurementSetId, invoiceId: null },
    invoice,
    acceptedEstimate,
    chargedCents: charge?.totalCents ?? 0,
  });
  return { ...account, currency: (account.payments[0] ?? charge)?.currency };
}

async function loadInvoiceAccount(handle, invoiceId) {
  const invoice = await findInvoice(handle, invoiceId);
  if (invoice.measurementSetId) return loadJobAccount(handle, invoice.measurementSetId);
  return buildAccount(handle, {
    owner: { measurementSetId: null, invoiceId },
    invoice,
    acceptedEstimate: null,
    chargedCents: getChargedCents(invoice),
    currency: invoice.currency,
  });
}

/**
 * An account is the payments of one job, or of one contract invoice, set against what is charged. Any one of the three
 * ids identifies it.
 */
export async function loadAccount(handle, { measurementSetId, estimateId, invoiceId }) {
  if (invoiceId) return loadInvoiceAccount(handle, invoiceId);
  if (measurementSetId) return loadJobAccount(handle, measurementSetId);
  const estimate = await loadEstimate(handle, estimateId);
  return loadJobAccount(handle, estimate.measurementSetId);
}

export function getAccount(context, params) {
  return context.database.runQuery((handle) => loadAccount(handle, params));
}

/** Must follow every change to an account's payments, in the same transaction. */
export async function updateInvoiceBalance(handle, owner) {
  const { invoice, receivedCents } = await loadAccount(handle, owner);
  if (!invoice) return;
  const status = invoice.status === "void" ? "void" : getSettlementStatus(invoice.totalCents, receivedCents);
  await invoicesTable.update(handle, invoice.id, { receivedCents, status });
}
